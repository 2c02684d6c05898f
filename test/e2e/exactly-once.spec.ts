import { expect } from '@playwright/test';
import { createScenario, getTicketPath, runControl, test } from './support/fixtures';

const SUBMIT_URL = '**/submitOrder';

async function openSummary(app) {
  const scenario = await createScenario({ isPaused: true });
  await app.signIn(scenario, getTicketPath(scenario.securityId));
  await app.fillTicket('market', { 'common.quantity': '100' });
  await app.pressButton('Confirm');
  await expect(app.getButton('Send order')).toBeEnabled();
  return scenario;
}

test('a double tap sends one order', async ({ app }) => {
  const scenario = await openSummary(app);
  await app.getButton('Send order').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.expectText('Order sent');
  expect(await scenario.listOrders()).toHaveLength(1);
});

test('going back from the result offers nothing to send again', async ({ app, page }) => {
  await openSummary(app);
  await app.pressButton('Send order');
  await app.expectText('Order sent');
  await page.goBack();
  await expect.poll(() => app.readText()).not.toContain('Order sent');
  await expect(
    page.getByRole('button', { name: /Send order|Confirm/, disabled: false }),
  ).toHaveCount(0);
});

test('a send that times out is checked, not sent again', async ({ app, page }) => {
  const scenario = await openSummary(app);
  let sendCount = 0;
  await page.route(SUBMIT_URL, async (route) => {
    sendCount += 1;
    await route.fetch();
  });
  await app.pressButton('Send order');
  await expect(page.getByText('Status unknown, checking').last()).toBeVisible();
  await app.expectText('Order sent');
  expect([sendCount, (await scenario.listOrders()).length]).toEqual([1, 1]);
});

test('a refusal that arrives after the user has left the result is still shown', async ({
  app,
  page,
}) => {
  const scenario = await openSummary(app);
  const heldRequest = new Promise((resolve) => void page.route(SUBMIT_URL, resolve));
  await app.pressButton('Send order');
  await app.expectText('Sending your order');
  await app.pressButton('Back');
  await runControl('depositCash', { ...scenario, amount: '-99000' });
  await (await heldRequest).continue();
  await app.expectText('The order was not placed', '₪4,020.00 short');
});

test('a lost request ends as not placed, and keeps the draft', async ({ app, page }) => {
  const scenario = await openSummary(app);
  await page.route(SUBMIT_URL, (route) => route.abort());
  await app.pressButton('Send order');
  await app.expectText('The order was not placed');
  await page.goto(getTicketPath(scenario.securityId));
  await expect(app.getField('Quantity')).toHaveValue('100');
});

test('an unknown order survives a restart and a new sign-in', async ({ app, page }) => {
  const scenario = await openSummary(app);
  await runControl('addFault', {
    operation: 'placeOrder',
    mode: 'dropReply',
    customerId: scenario.customerId,
  });
  await page.route('**/me-west1/ticket', (route) =>
    route.request().postData().includes('resolveOrder') ? route.abort() : route.continue(),
  );
  await app.pressButton('Send order');
  await app.expectText('Status unknown, checking');
  await page.goto('/settings');
  await app.expectText('Status unknown, checking');
  await app.pressButton('Sign out');
  await page.unrouteAll();
  await app.submitCredentials(scenario);
  await app.expectText('Order sent');
  expect(await scenario.listOrders()).toHaveLength(1);
});
