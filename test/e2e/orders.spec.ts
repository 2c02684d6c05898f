import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { createScenario, runControl, test } from './support/fixtures';

test('a list keeps its row positions while another screen covers it', async ({ app, page }) => {
  const scenario = await createScenario({ isPaused: true });
  await scenario.placeBranchOrder({ quantity: '70' });
  const { orderNumber } = await scenario.placeBranchOrder();
  await app.signIn(scenario, '/orders');
  await app.expectText('0/70 filled');
  await app.getRow('Leumi').click();
  await runControl('fillOrder', { orderNumber, quantity: '20' });
  await app.expectText('20/100 filled');
  const secondRow = page.locator('[style*="top:"]', { hasText: /\/\u206670/ }).last();
  await expect(secondRow).not.toHaveCSS('top', '0px');
});

test('an order that has just filled is under Executed without a connection', async ({
  app,
  context,
}) => {
  const scenario = await createScenario({ isPaused: true });
  const { orderNumber } = await scenario.placeBranchOrder();
  await app.signIn(scenario, '/orders');
  await app.expectText('0/100 filled');
  await runControl('fillOrder', { orderNumber, quantity: '100' });
  await app.expectText('No orders');
  await context.setOffline(true);
  await app.selectChip('Executed');
  await app.expectText('100/100 filled');
});

test('an order stays live after newer orders have displaced it from the recent ones', async ({
  app,
}) => {
  const scenario = await createScenario({ isPaused: true });
  const { id, orderNumber } = await scenario.placeBranchOrder();
  await app.signIn(scenario, `/order/${id}`);
  await app.expectText('0/100 filled');
  await Promise.all(range(12).map(() => scenario.placeBranchOrder()));
  await runControl('fillOrder', { orderNumber, quantity: '40' });
  await app.expectText('40/100 filled', '40 × 4,900');
});

test('every fill of an order with more than a page of them can be shown', async ({ app, page }) => {
  const scenario = await createScenario({ isPaused: true });
  const { id, orderNumber } = await scenario.placeBranchOrder();
  await Promise.all(range(25).map(() => runControl('fillOrder', { orderNumber, quantity: '1' })));
  await app.signIn(scenario, `/order/${id}`);
  await app.pressButton('Show more fills');
  await expect(page.getByText(/×.*4,900/).filter({ visible: true })).toHaveCount(25);
  await expect(app.getButton('Show more fills')).toBeHidden();
});

test('orders placed while another tab was open are under Open without a connection', async ({
  app,
  context,
  page,
}) => {
  const scenario = await createScenario({ isPaused: true });
  await app.signIn(scenario);
  for (const quantity of ['60', '20', '30', '40', '50'])
    await scenario.placeBranchOrder({ quantity });
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, json]) => key.includes('"open"') && JSON.parse(json).state.data.length === 5,
    ),
  );
  await context.setOffline(true);
  await app.openTab('orders');
  await app.expectText('0/50 filled', '0/60 filled');
});
