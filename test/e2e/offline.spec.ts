import { expect } from '@playwright/test';
import { BROWSER_PORTS } from '../support/ports';
import { createScenario, runControl, test } from './support/fixtures';

const HOLDING = { holding: { quantity: '100' } };

test('a cold start without the server shows cached data, and search works', async ({
  app,
  page,
}) => {
  const scenario = await createScenario(HOLDING);
  await scenario.placeBranchOrder();
  await app.signIn(scenario);
  await app.openTab('virtual');
  await app.createVirtualPortfolio('Cached');
  await expect(app.getRow('Cached')).toBeVisible();

  async function expectEveryTab() {
    for (const [tab, text] of [
      ['portfolio', '100 × 5,000 ag'],
      ['orders', '0/100 filled'],
      ['virtual', 'Cached ₪100,000.00'],
    ]) {
      await app.openTab(tab);
      await app.expectText(text);
    }
    await app.openTab('search');
    await app.getField('Name').fill('629014');
    await app.expectText('Teva TEVA');
  }
  await expectEveryTab();

  // A phone has its bundle installed, so only the app's own port stays reachable.
  await page.route(
    ({ port }) => port !== String(BROWSER_PORTS.app),
    (route) => route.abort(),
  );
  await page.goto('/');
  await app.expectText('No connection', 'Last updated');
  await expectEveryTab();
});

test('prices resume after the connection returns', async ({ app, context }) => {
  const scenario = await createScenario();
  await app.signIn(scenario, `/security/${scenario.securityId}`);
  await app.expectText('in agorot 5,000');
  await context.setOffline(true);
  await expect(app.getButton('Add to virtual')).toBeDisabled();
  await context.setOffline(false);
  await expect(app.getButton('Buy')).toBeEnabled();
  await runControl('setPrice', { ...scenario, price: '52' });
  await app.expectText('in agorot 5,200');
});

test('a silent feed is shown as stale', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn(await createScenario(HOLDING));
  await expect(async () => {
    await page.clock.fastForward(31_000);
    expect(await app.readText()).toMatch(/Prices are not updating.*Last updated/);
  }).toPass();
});

test('a failing quote lease is shown as stale until it recovers', async ({ app, page }) => {
  await page.route('**/me-west1/market', (route) => route.abort());
  await app.signIn(await createScenario(HOLDING));
  await app.expectText('Prices are not updating');
  await page.unrouteAll();
  await expect.poll(() => app.readText()).not.toContain('Prices are not updating');
});

test('a failed refresh shows the error and keeps the cached data', async ({ app }) => {
  const scenario = await createScenario(HOLDING);
  await app.signIn(scenario);
  await runControl('addFault', {
    operation: 'getPositions',
    mode: 'error',
    customerId: scenario.customerId,
    count: 100,
  });
  await app.pressButton('Refresh');
  await app.expectText('The bank’s systems are not responding.', 'Total value ₪5,000.00');
});

for (const damagedValue of [
  '{"trunc',
  'null',
  '{"version":1,"state":{"quotes":7,"drafts":null,"recentSearches":3}}',
]) {
  test(`a cache damaged to ${damagedValue} is dropped and fetched again`, async ({ app, page }) => {
    await app.signIn(await createScenario(HOLDING));
    await page.addInitScript((value) => {
      for (const key of Object.keys(localStorage).filter((name) => name.startsWith('shaar.user.')))
        localStorage.setItem(key, value);
    }, damagedValue);
    await page.reload();
    await app.expectText('Total value ₪5,000.00');
  });
}
