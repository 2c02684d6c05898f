import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from '../../support/app-driver';
import { connectBankControls } from '../../support/bank-controls';
import { buildTerms, LEUMI_ID } from '../../support/builders';
import { BROWSER_PORTS } from '../../support/ports';

export const runControl = connectBankControls(BROWSER_PORTS);

export const test = baseTest.extend({
  app: async ({ page, locale }, runTest) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await runTest(new AppDriver(page, locale));
    expect(uncaughtErrors).toEqual([]);
  },
});

export function getTicketPath(securityId, side = 'buy') {
  return `/trade/ticket?securityId=${securityId}&side=${side}`;
}

/** Gives a test its own customer and its own copy of a security, by default Leumi at ₪50. */
export async function createScenario({
  sourceId = LEUMI_ID,
  price = '50',
  isPaused = false,
  holding,
  ...customerOptions
} = {}) {
  const { id: securityId } = await runControl('copySecurity', {
    securityId: sourceId,
    price,
    isPaused,
  });
  const customer = await runControl('createCustomer', {
    holdings: holding ? [{ securityId, ...holding }] : [],
    ...customerOptions,
  });
  return {
    ...customer,
    securityId,
    listOrders: () => runControl('listOrders', customer),
    placeBranchOrder: (terms) =>
      runControl(
        'placeBranchOrder',
        buildTerms({ ...customer, securityId, limitPrice: '49', ...terms }),
      ),
  };
}

/** Exchange rates are shared by all tests, so every test that fixes them uses these values. */
export async function fixExchangeRates() {
  for (const [currency, price] of Object.entries({
    USD: '3.4',
    EUR: '4',
    GBP: '4.6',
    CHF: '4.2',
  })) {
    await runControl('setPrice', { securityId: `FX-${currency}`, price, isRetroactive: true });
  }
}
