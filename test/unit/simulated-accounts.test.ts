import Big from 'big.js';
import { expect, test } from 'vitest';
import { seedCustomers } from '@/dev/bank/seed-customers';
import { TEST_PASSWORD } from '@/dev/test-logins';
import { indexQuotes } from '@/domain/market/quotes';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { createTotalsSelector } from '@/domain/portfolio/totals';
import { LEUMI_ID } from '../support/builders';
import { createLocalBank } from '../support/local-bank';

test('an open buy reserves its value and fee', () => {
  const { placeOrder, getAccount } = createLocalBank();
  placeOrder({ limitPrice: '49' });
  expect(getAccount()).toMatchObject({ cash: '100000', buyingPower: '95080.4' });
});

test('an open sale reserves its units', () => {
  const { placeOrder, quoteOrder } = createLocalBank({
    holdings: [{ securityId: LEUMI_ID, quantity: '100' }],
  });
  placeOrder({ side: 'sell', quantity: '70', limitPrice: '52' });
  expect(quoteOrder({ side: 'sell', quantity: '40' }).availableQuantity).toBe('30');
});

test('many small fills pay one minimum fee', () => {
  const { placeOrder, runControl, getAccount } = createLocalBank();
  const order = placeOrder({ quantity: '20', limitPrice: '49' });
  for (const quantity of ['1', '2', '17']) runControl('fillOrder', { ...order, quantity });
  expect(getAccount().cash).toBe('99015');
});

test('a sale after an earlier loss is taxed on the net gain', () => {
  const holdings = [
    { securityId: LEUMI_ID, quantity: '100', price: '54' },
    { securityId: '629014', quantity: '100', price: '70' },
  ];
  const { placeOrder, runControl, quoteOrder } = createLocalBank({ holdings });
  runControl('fillOrder', { ...placeOrder({ side: 'sell' }), quantity: '100' });
  expect(quoteOrder({ securityId: '629014', side: 'sell', limitPrice: '80' }).taxEstimate).toEqual({
    gain: '1000',
    tax: '150',
    netProceeds: '7818',
  });
});

test.each([
  ['call', 'sell'],
  ['future', 'buy'],
])('a %s %s needs 12% of the underlying as margin', (kind, side) => {
  const { runControl, quoteOrder, findContract } = createLocalBank({ tradesDerivatives: true });
  runControl('setPrice', { securityId: '142', price: '3000', isRetroactive: true });
  expect(
    quoteOrder({ securityId: findContract(kind).listing.id, side, quantity: '2' }).margin,
  ).toBe('36000');
});

test('an option that expires ten points in the money settles for cash', () => {
  const { placeOrder, runControl, getAccount, findContract } = createLocalBank();
  const { listing, contract } = findContract('call');
  runControl('fillOrder', {
    ...placeOrder({ securityId: listing.id, quantity: '1', limitPrice: '100' }),
    quantity: '1',
  });
  runControl('setPrice', { securityId: '142', price: String(Number(contract.strike) + 10) });
  runControl('advanceClock', { minutes: 20 * 24 * 60 });
  // 100,000 − 100 premium − 2.50 fee + 500 settlement − 100 tax.
  expect(getAccount().cash).toBe('100297.5');
});

test("the value history ends at the portfolio's total plus cash", () => {
  const { bank, gateway } = createLocalBank();
  seedCustomers(bank);
  const { customerId, accountIds } = gateway.verifyPassword({
    loginId: 'investor',
    password: TEST_PASSWORD,
  });
  const owner = { customerId, accountId: accountIds[0], delayed: false };
  const positions = gateway.getPositions(owner);
  const quotes = gateway.getQuotes({
    ...owner,
    securityIds: listValuationIds(positions.map(({ security }) => security)),
  });
  const expectedValue = Big(createTotalsSelector(positions)(indexQuotes(quotes)).marketValue).plus(
    gateway.getAccounts(owner)[0].cash,
  );
  expect(gateway.getValueHistory({ ...owner, period: '1Y' }).at(-1).value).toBe(
    expectedValue.toFixed(),
  );
});
