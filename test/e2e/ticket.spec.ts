import { expect } from '@playwright/test';
import {
  createScenario,
  fixExchangeRates,
  getTicketPath,
  runControl,
  test,
} from './support/fixtures';

async function openTicket(app, { side, ...options } = {}) {
  const scenario = await createScenario(options);
  await app.signIn(scenario, getTicketPath(scenario.securityId, side));
  return scenario;
}

test('a price in shekels is questioned and corrected with one tap', async ({ app }) => {
  await openTicket(app, { price: '46.45' });
  await app.fillTicket('limit', { 'ticket.limitPrice': '46.45' });
  await app.getRow('Did you mean 4,645?').click();
  await app.expectText('₪46.45 per unit');
});

test('an off-tick price offers the nearest two', async ({ app }) => {
  await openTicket(app);
  await app.fillTicket('limit', { 'common.quantity': '100', 'ticket.limitPrice': '4990.5' });
  await app.expectText('does not accept this price step. Use 4,990 Use 4,991');
});

test('the bid and the stepper set valid prices', async ({ app }) => {
  await openTicket(app, { price: '100' });
  await app.getRow('Bid 9,999').click();
  await app.pressButton('Increase: Limit price');
  await app.pressButton('Increase: Limit price');
  await expect(app.getField('Limit price')).toHaveValue('10010');
});

test('unreadable input names its cause and survives a restart', async ({ app, page }) => {
  await openTicket(app);
  await app.fillTicket('market', { 'common.quantity': '1,2,3' });
  await page.reload();
  await app.expectText('The commas or points are unclear');
  await expect(app.getField('Quantity')).toHaveValue('1,2,3');
});

test('a fee for earlier input is not shown against later input', async ({ app, page }) => {
  await openTicket(app);
  await app.fillTicket('market', { 'common.quantity': '100' });
  await app.expectText('Fee ₪20.00 Buying power left ₪94,980.00');
  await page.route('**/me-west1/ticket', () => undefined);
  await app.getField('Quantity').fill('200');
  expect(await app.readText()).toContain('Fee —');
  await expect(app.getButton('Confirm')).toBeDisabled();
});

test('an order by amount includes the fee', async ({ app }) => {
  await openTicket(app);
  await app.pressButton('By amount');
  await app.fillTicket('market', { 'ticket.budget': '₪5,000' });
  await app.expectText('Estimated quantity: 99', 'Estimated cost ₪4,969.80');
});

test('a fund order by amount waits for the cut-off', async ({ app }) => {
  await openTicket(app, { sourceId: '5300000', price: '1.6' });
  await app.pressButton('By amount');
  await app.fillTicket(null, { 'ticket.fundAmount': '1,000' });
  await app.sendOrder();
  await app.expectText(
    'Buy ₪1,000.00 worth of',
    '0/625 filled',
    'will be priced after the cut-off',
  );
});

test('selling half shows the gain, tax and net proceeds as an estimate', async ({ app }) => {
  await openTicket(app, { side: 'sell', holding: { quantity: '101', price: '40' } });
  await app.selectChip('Market');
  await app.getRow('50%').click();
  await app.expectText(
    'Estimated gain +₪500.00 Estimated tax ₪125.00 Proceeds after tax ₪2,365.00',
  );
});

test('a foreign order shows its rate and its cost in shekels', async ({ app }) => {
  await fixExchangeRates();
  await openTicket(app, { sourceId: 'US-AAPL', price: '100' });
  await app.fillTicket('market', { 'common.quantity': '10' });
  await app.expectText('Fee $15.00 Exchange rate 3.4000 Total in shekels ₪3,451.00');
});

test('a dated Stop Loss is read back in one sentence, and waits for its trigger', async ({
  app,
}) => {
  await openTicket(app, { side: 'sell', holding: { quantity: '100' } });
  await app.fillTicket('stopLoss', { 'common.quantity': '100', 'ticket.triggerPrice': '4800' });
  await app.selectChip('Until a date');
  await app.pressButton('Next month');
  await app.getRow('15').click();
  await app.sendOrder();
  await app.expectText(
    /Sell 100 of Leumi at the market price, once the price falls to 4,800 ag, valid until 15 \w+ \d{4}\./,
    'Waiting for trigger',
  );
});

test('a price far from the market asks first, and a rejection gives its reason', async ({
  app,
}) => {
  await openTicket(app);
  await app.fillTicket('limit', { 'common.quantity': '100', 'ticket.limitPrice': '3000' });
  await app.pressButton('Confirm');
  await app.expectText('Limit price is −40.00% from the last price.');
  await app.pressButton('Continue');
  await app.pressButton('Send order');
  await app.expectText('Order rejected', 'outside the range that the exchange allows');
});

test('a repeat of an order just sent asks first', async ({ app }) => {
  const scenario = await createScenario();
  const { orderNumber } = await scenario.placeBranchOrder();
  await app.signIn(scenario, `/security/${scenario.securityId}`);
  await app.expectText('0/100');
  await runControl('fillOrder', { orderNumber, quantity: '10' });
  await app.expectText('Order partly filled Leumi: bought 10 of 100');
  await app.pressButton('Buy');
  await app.fillTicket('limit', { 'common.quantity': '100', 'ticket.limitPrice': '4900' });
  await app.pressButton('Confirm');
  await app.expectText(`You just sent the same order, number ${orderNumber}.`);
});

test('an order outside trading hours is pending with its note', async ({ app }) => {
  const { securityId } = await openTicket(app);
  await runControl('setMarketOpen', { target: securityId, isOpen: false });
  await app.fillTicket('market', { 'common.quantity': '100' });
  await app.sendOrder();
  await app.expectText('Order received', 'Pending', 'The order waits until pre-open');
});

test('modifying an order changes its price and total', async ({ app }) => {
  const scenario = await createScenario();
  const { id, orderNumber } = await scenario.placeBranchOrder();
  await runControl('fillOrder', { orderNumber, quantity: '16' });
  await app.signIn(scenario, `/order/${id}`);
  await app.pressButton('Modify');
  await app.expectText('loses its place in the queue');
  await app.fillTicket(null, { 'common.quantity': '80', 'ticket.limitPrice': '4950' });
  await app.pressButton('Confirm');
  await app.pressButton('Send changes');
  await app.expectText('Partially filled 16/80 filled', 'Limit price 4,950 ag');
});
