import { expect } from '@playwright/test';
import { createScenario, getTicketPath, runControl } from './fixtures';

const HOLDINGS = [
  ['629014', '600'],
  ['1143718', '1800'],
  ['1202332', '60000'],
  ['US-AAPL', '45'],
  ['5300000', '18000'],
].map(([securityId, quantity]) => ({ securityId, quantity }));

/** Screens that a path opens, each with the key of a text that shows it has loaded. */
const LINKED_SCREENS = [
  ['/search', 'funds.subtitle'],
  ['/funds', 'funds.title'],
  ['/funds/foreign-shares', 'keyData.managementFeePct'],
  ['/derivatives', 'derivatives.underlying'],
  ['/recommendations', 'recommendations.note'],
  ['/security/629014', 'security.yourHolding'],
  ['/security/85000015', 'derivatives.breakEven'],
  ['/insights/performance', 'performance.yourReturn'],
  ['/insights/change', 'attribution.priceEffect'],
  ['/insights/year', 'year.dividends'],
  ['/insights/allocation', 'allocation.region'],
  ['/inbox', 'inbox.new'],
  ['/no-such-screen', 'common.notFound'],
];

/** Opens every screen as a new customer, and calls `inspectScreen(name)` on each. */
export async function tourScreens(app, inspectScreen) {
  const { t, page } = app;
  const scenario = await createScenario({ isPaused: true, requiresCode: true, holdings: HOLDINGS });

  async function inspectWhenShown(name, textKey) {
    await app.expectText(t(textKey));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await inspectScreen(name);
  }

  await page.goto('/');
  await inspectWhenShown('sign-in', 'signIn.title');
  await app.submitCredentials(scenario);
  await inspectWhenShown('one-time-code', 'signIn.codeTitle');
  await app.getField(t('signIn.code')).fill((await runControl('listMessages', scenario))[0].text);
  await app.pressButton(t('signIn.verify'));
  await inspectWhenShown('portfolio', 'portfolio.holdings');

  await page.goto(getTicketPath(scenario.securityId));
  await app.fillTicket('limit', { 'common.quantity': '100', 'ticket.limitPrice': '5000' });
  await app.expectText('₪5,020.00');
  await inspectScreen('ticket');
  await app.selectChip(t('ticket.untilDate'));
  await inspectWhenShown('calendar', 'ticket.validUntil');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('ticket.confirm'));
  await inspectWhenShown('summary', 'ticket.summary');
  await app.pressButton(t('ticket.send'));
  await inspectWhenShown('result', 'result.sent');

  const [order] = await scenario.listOrders();
  await app.pressButton(t('result.viewOrders'));
  await runControl('fillOrder', { orderNumber: order.orderNumber, quantity: '40' });
  await inspectWhenShown('orders', 'orderStatus.partiallyFilled');
  await page.goto(`/order/${order.id}`);
  await inspectWhenShown('order', 'orders.timeline');
  await app.pressButton(t('orders.cancel'));
  await inspectWhenShown('confirmation', 'orders.cancelMessage');
  await app.pressButton(t('orders.keep'));
  await app.pressButton(t('orders.modify'));
  await inspectWhenShown('modify', 'ticket.priorityLost');

  for (const [path, textKey] of LINKED_SCREENS) {
    await page.goto(path);
    await inspectWhenShown(path.slice(1).replace('/', '-'), textKey);
  }

  await page.goto('/security/US-SPX');
  await app.pressButton(t('watchlists.star', { name: 'S&P 500' }));
  await app.pressButton(t('alerts.create'));
  await page.getByRole('textbox').fill('20000');
  await inspectWhenShown('new-alert', 'alerts.save');
  await app.pressButton(t('alerts.save'));
  await app.getRow(t('alerts.created')).click();
  await inspectWhenShown('alerts', 'alerts.active');
  await page.goto('/markets');
  await app.expectText('S&P 500');
  await inspectScreen('markets');
  await app.pressButton(t('watchlists.edit'));
  await inspectWhenShown('watchlist', 'watchlists.defaultName');

  await page.goto('/virtual');
  await inspectWhenShown('virtual-empty', 'virtual.createFirst');
  await app.pressButton(t('virtual.createFirst'));
  await app.getField(t('common.name')).fill(t('virtual.portfolio'));
  await app.getControl('switch', t('virtual.copyHoldings')).click();
  await inspectScreen('virtual-create');
  await app.pressButton(t('virtual.submitCreation'));
  await inspectWhenShown('virtual-list', 'virtual.pnl');
  await app.getRow(t('virtual.portfolio')).click();
  await inspectWhenShown('virtual-detail', 'virtual.startValue');
  await app.pressButton(t('virtual.newTrade'));
  await page.getByRole('textbox').fill('teva');
  await app.expectText('TEVA');
  await inspectScreen('virtual-pick');
  await page.getByRole('button').filter({ hasText: /TEVA/ }).click();
  await inspectWhenShown('virtual-trade', 'virtual.pricingNote');

  await page.goto('/settings');
  page.once('dialog', (dialog) => dialog.accept());
  await app.getControl('switch', t('settings.biometrics')).click();
  await inspectWhenShown('settings', 'settings.signOut');
  await page.reload();
  await inspectWhenShown('unlock', 'unlock.title');
}
