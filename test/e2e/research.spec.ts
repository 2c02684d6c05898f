import { expect } from '@playwright/test';
import { createScenario, runControl, test } from './support/fixtures';

const LOGIN = { loginId: 'empty' };

test("Markets shows a region's indices, and an index cannot be traded", async ({ app }) => {
  await app.signIn(LOGIN);
  await app.openTab('markets');
  await app.expectText(/US dollar ₪\d\.\d+/, /Tel Aviv Closes \w+ 00:00 Trading/);
  await app.selectChip('US');
  await app.getRow('S&P 500').click();
  await app.expectText('Key data');
  await expect(app.getButton('Buy')).toHaveCount(0);
});

test('search forgives the wrong keyboard layout and remembers the choice', async ({ app }) => {
  await app.signIn(LOGIN);
  await app.openTab('search');
  await app.getField('Name').fill('ktunh');
  await app.getRow('Leumi LUMI').click();
  await app.pressButton('Back');
  await app.pressButton('Clear search');
  await app.expectText('Recent searches Clear Leumi LUMI');
});

test('funds are sorted by the return of the chosen period', async ({ app }) => {
  await app.signIn(LOGIN, '/funds/foreign-shares');
  await app.selectChip('1M');
  await app.expectText(/[+−]\d+\.\d\d%/);
  const returns = (await app.readText())
    .match(/[+−]\d+\.\d\d(?=%)/g)
    .map((text) => Number(text.replace('−', '-')));
  expect(returns).toEqual([...returns].sort((a, b) => b - a));
});

test('the option chain opens at the money and leads to the Greeks', async ({ app }) => {
  await app.signIn(LOGIN, '/derivatives');
  await app.selectChip('Put');
  await expect(app.getRow('At the money')).toBeInViewport();
  await app.getRow('At the money').click();
  await app.expectText(/Implied volatility 1\d\.\d\d% Delta −0\.[3-6]/, 'Break-even');
  await expect(app.getControl('img', 'Payoff chart:')).toBeVisible();
});

test('recommendations can be filtered, and Security shows the consensus', async ({ app, page }) => {
  await app.signIn(LOGIN, '/recommendations');
  const rows = page.getByRole('button').filter({ hasText: 'Target' });
  await expect(rows.first()).toBeVisible();
  await app.selectChip('Sell');
  await expect(rows.filter({ hasNotText: /Sell$/ })).toHaveCount(0);
  await rows.first().click();
  await app.expectText(/Consensus \d buy · \d hold · [1-4] sell/);
});

test('scrubbing the chart shows the price and date under the finger', async ({ app, page }) => {
  await app.signIn(LOGIN, '/security/629014');
  await app.selectChip('1Y');
  const chart = app.getControl('img', 'Price chart, 1Y:');
  await chart.hover();
  await page.mouse.down();
  await expect(chart).toContainText(/ag\d+ \w+ \d{4}/);
  const firstText = await chart.textContent();
  await chart.hover({ position: { x: 100, y: 100 } });
  await chart.hover({ position: { x: 80, y: 100 } });
  await expect(chart).not.toHaveText(firstText);
});

test('an unknown security gets a not-found screen', async ({ app }) => {
  await app.signIn(LOGIN, '/security/no%2Fsuch');
  await app.expectText('We couldn’t find that');
});

test('a withdrawn entitlement switches an open screen to delayed prices', async ({ app }) => {
  const scenario = await createScenario();
  await app.signIn(scenario, `/security/${scenario.securityId}`);
  await runControl('setPrice', { ...scenario, price: '55' });
  await app.expectText('in agorot 5,500');
  await runControl('setEntitlement', { ...scenario, realtimeQuotes: false });
  await app.expectText('Delayed', 'in agorot 5,000');
});

test('a slow call shows a spinner, then a retry prompt', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn(LOGIN);
  await page.route('**/me-west1/market', () => undefined);
  await app.openTab('markets');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(10_000);
  await app.expectText('This is taking longer than usual.');
  await page.unrouteAll();
  await app.pressButton('Try again');
  await app.expectText('TA-35');
});
