export const TEST_PASSWORD = 'shaar-demo';

export const TEST_LOGINS = {
  investor: 'two accounts, a varied portfolio, real-time quotes',
  delayed: 'quotes delayed by 15 minutes',
  empty: 'no holdings',
  lowcash: '₪1,000 of buying power',
  otp: 'needs a one-time code, shown on the control page',
};
export type TestLoginId = keyof typeof TEST_LOGINS;
