import { expect } from '@playwright/test';
import { createScenario, getTicketPath, runControl, test } from './support/fixtures';

const NAMES = {
  en: { leumi: 'Leumi', category: 'Foreign Shares' },
  he: { leumi: 'לאומי', category: 'מניות בחו״ל' },
};

for (const [locale, names] of Object.entries(NAMES)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('acceptance 1: five failed sign-ins show a lockout notice', async ({
      app,
      app: { t, page },
    }) => {
      const { loginId } = await createScenario();
      await page.goto('/');
      for (let attempt = 1; attempt < 5; attempt += 1) {
        await Promise.all([
          page.waitForResponse('**/session'),
          app.submitCredentials({ loginId, password: `wrong-${attempt}` }),
        ]);
        await app.expectText(t('signIn.incorrect'));
      }
      await app.submitCredentials({ loginId, password: 'wrong-5' });
      await app.expectText(t('signIn.locked').split('{{')[0]);
    });

    test('acceptance 2: an empty portfolio offers Search', async ({ app, app: { t } }) => {
      await app.signIn({ loginId: 'empty' });
      await app.expectText(t('portfolio.empty'));
      await app.pressButton(t('tabs.search'));
      await expect(app.getField(t('search.placeholder'))).toBeVisible();
    });

    test('acceptance 3: an Iceberg cannot show its whole quantity', async ({ app, app: { t } }) => {
      await app.signIn({ loginId: 'investor' }, getTicketPath('604611'));
      await app.fillTicket('iceberg', { 'common.quantity': '100', 'ticket.visibleQty': '100' });
      await app.expectText(t('orderIssue.visibleOutOfRange'));
      await expect(app.getButton(t('ticket.confirm'))).toBeDisabled();
    });

    test('acceptance 4: a sell Stop Loss cannot trigger above the last price', async ({
      app,
      app: { t },
    }) => {
      const scenario = await createScenario({ holding: { quantity: '100' } });
      await app.signIn(scenario, getTicketPath(scenario.securityId, 'sell'));
      await app.fillTicket('stopLoss', { 'common.quantity': '100', 'ticket.triggerPrice': '5100' });
      await app.expectText(
        t('orderIssue.triggerNotBelowLast', { value: t('priceIn.agorot', { price: '5,000' }) }),
      );
      await expect(app.getButton(t('ticket.confirm'))).toBeDisabled();
    });

    test('acceptance 5: a US stock offers only Market and Limit', async ({ app, app: { t } }) => {
      await app.signIn({ loginId: 'investor' }, getTicketPath('US-AAPL'));
      await expect(app.getControl('radiogroup', t('ticket.type')).getByRole('radio')).toHaveText([
        t('orderType.market'),
        t('orderType.limit'),
      ]);
    });

    test('acceptance 6: a buy beyond the buying power shows the shortfall', async ({
      app,
      app: { t },
    }) => {
      const { securityId } = await createScenario();
      await app.signIn({ loginId: 'lowcash' }, getTicketPath(securityId));
      await app.fillTicket('market', { 'common.quantity': '100' });
      await app.expectText(t('orderIssue.insufficientFunds', { value: '₪4,020.00' }));
      await expect(app.getButton(t('ticket.confirm'))).toBeDisabled();
    });

    test('acceptance 7: a cancelled order moves to the Cancelled filter', async ({
      app,
      app: { t },
    }) => {
      const scenario = await createScenario();
      await scenario.placeBranchOrder();
      await app.signIn(scenario);
      await app.openTab('orders');
      await app.getRow(names.leumi).click();
      await app.pressButton(t('orders.cancel'));
      await app.pressButton(t('orders.cancelConfirm'));
      await app.expectText(t('timeline.cancelled'));
      await app.pressButton(t('common.back'));
      await app.expectText(t('orders.empty'));
      await app.selectChip(t('orders.filters.cancelled'));
      await expect(app.getRow(names.leumi)).toContainText(t('orderStatus.cancelled'));
    });

    test('acceptance 8: a partial fill shows 40/100 and one fill row', async ({
      app,
      app: { t },
    }) => {
      const scenario = await createScenario({ isPaused: true });
      await app.signIn(scenario, getTicketPath(scenario.securityId));
      await app.fillTicket('limit', { 'common.quantity': '100', 'ticket.limitPrice': '5000' });
      await app.sendOrder();
      await app.pressButton(t('result.viewOrders'));
      await app.getRow(names.leumi).click();
      await app.expectText(t('orders.noFills'));
      await runControl('fillOrder', {
        orderNumber: (await scenario.listOrders())[0].orderNumber,
        quantity: '40',
      });
      await app.expectText(t('orders.progress', { progress: '40/100' }), '40 × 5,000');
      await expect(app.getRow(names.leumi)).toContainText(t('orderStatus.partiallyFilled'));
      expect((await app.readText()).match(/×/g)).toHaveLength(1);
    });

    test('acceptance 9: a virtual buy of 10 at 50 leaves 99,500 and no P&L', async ({
      app,
      app: { t, page },
    }) => {
      const scenario = await createScenario();
      await app.signIn(scenario);
      await app.openTab('virtual');
      await app.createVirtualPortfolio('Test');
      await expect(app.getRow('Test')).toBeVisible();
      await page.goto(`/security/${scenario.securityId}`);
      await app.pressButton(t('security.addToVirtual'));
      await app.getField(t('common.quantity')).fill('10');
      await app.pressButton(t('virtual.trade.buy'));
      await app.getRow(t('virtual.traded.buy')).click();
      await app.expectText(`${t('virtual.cash')} ₪99,500.00`, `${t('virtual.pnl')} ₪0.00`);
    });

    test('acceptance 10: offline keeps the holdings and disables Buy', async ({
      app,
      app: { t },
      context,
    }) => {
      await app.signIn(await createScenario({ holding: { quantity: '100' } }));
      await context.setOffline(true);
      await app.expectText(
        t('connection.offline'),
        new RegExp(`${t('connection.lastUpdated', { time: '' })}.*\\d\\d:\\d\\d`),
        '₪5,000.00',
      );
      await app.getRow(names.leumi).click();
      await expect(app.getButton(t('side.buy'))).toBeDisabled();
    });

    test('acceptance 11: a fund category leads to a Security screen', async ({
      app,
      app: { t, page },
    }) => {
      await app.signIn({ loginId: 'empty' });
      await app.openTab('search');
      await app.getRow(t('funds.title')).click();
      await app.getRow(names.category).click();
      await page
        .getByRole('button')
        .filter({ hasText: t('keyData.managementFeePct') })
        .first()
        .click();
      await app.expectText(t('security.lastPriceIn.agorot'), t('keyData.cutOffAt'));
    });

    test('acceptance 12: a deleted virtual portfolio is gone after a restart', async ({
      app,
      app: { t, page },
    }) => {
      await app.signIn(await createScenario());
      await app.openTab('virtual');
      await app.createVirtualPortfolio('Disposable');
      await app.getRow('Disposable').click();
      await app.pressButton(t('common.manage'));
      await app.chooseOption(t('common.delete'));
      await app.pressButton(t('common.delete'));
      await app.expectText(t('virtual.createFirst'));
      // The browser updates its history after the screen changes.
      await page.waitForURL('/virtual');
      await page.reload();
      await app.expectText(t('virtual.createFirst'));
      expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Disposable');
    });
  });
}
