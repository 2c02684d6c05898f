import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createScenario, fixExchangeRates, runControl, test } from './support/fixtures';

const HOLDING = { quantity: '100', price: '40' };

test('a tick updates the row and the totals', async ({ app }) => {
  const scenario = await createScenario({ holding: HOLDING });
  await app.signIn(scenario);
  await runControl('setPrice', { ...scenario, price: '51' });
  await app.expectText(
    'Total value ₪5,100.00 +₪100.00 +2.00% Today Unrealised P&L +₪1,100.00 +27.50%',
    '100 × 5,100 ag ₪5,100.00',
  );
});

test('refreshing reloads the account', async ({ app }) => {
  const scenario = await createScenario();
  await app.signIn(scenario);
  await runControl('depositCash', { ...scenario, amount: '500' });
  await app.pressButton('Refresh');
  await app.expectText('Buying power ₪100,500.00');
});

test("the second account's holdings can be sorted by name", async ({ app }) => {
  await app.signIn({ loginId: 'investor' });
  await app.getRow('Account').click();
  await app.expectText('Choose an account');
  await app.chooseOption('Account');
  await app.pressButton('By value');
  await app.chooseOption('By name');
  await app.expectText(/Government CPI 0529.*iShares.*Makam.*Nestlé/);
});

test('the eye button hides every balance', async ({ app }) => {
  await app.signIn(await createScenario({ holding: HOLDING }));
  await app.pressButton('Hide balances');
  await expect.poll(() => app.readText()).not.toContain('₪');
});

test('a deposit does not appear as a return', async ({ app }) => {
  const scenario = await createScenario();
  await runControl('depositCash', { ...scenario, amount: '50000' });
  await app.signIn(scenario);
  await app.pressButton('Performance');
  await app.selectChip('1M');
  await app.selectChip('S&P 500');
  await app.expectText(
    'Your return 0.00%',
    /S&P 500 \(dashed\) [+−]\d/,
    'Gain or loss ₪0.00 Net deposits ₪50,000.00 Value with cash ₪150,000.00',
  );
});

test("today's change is split into price and currency", async ({ app }) => {
  await fixExchangeRates();
  const scenario = await createScenario({
    sourceId: 'US-AAPL',
    price: '100',
    holding: { quantity: '10' },
  });
  await runControl('setPrice', { ...scenario, price: '105' });
  await app.signIn(scenario);
  await app.pressButton('What moved');
  await app.expectText('Today’s change +₪170.00', 'Apple Price +₪170.00 Currency ₪0.00');
});

test('allocation is shown by asset class, currency and region', async ({ app, page }) => {
  await app.signIn(await createScenario({ sourceId: 'US-AAPL', holding: HOLDING }));
  await app.pressButton('More');
  await expect(page.getByRole('img', { name: /^By / })).toHaveText([
    /Stocks.*100/,
    /US dollar.*100/,
    /US.*100/,
  ]);
});

test("this year's screen shows a realised gain and its tax", async ({ app }) => {
  const scenario = await createScenario({ holding: HOLDING });
  await runControl(
    'fillOrder',
    await scenario.placeBranchOrder({ side: 'sell', limitPrice: '52' }),
  );
  await app.signIn(scenario);
  await app.pressButton('This year');
  await app.expectText(/Realised gains in \d{4} \+₪1,200.00/, 'Tax withheld ₪300.00');
});

test('a long order history is paged in as it scrolls', async ({ app, page }) => {
  const scenario = await createScenario({
    sourceId: 'US-NKE',
    holding: HOLDING,
    generatedHoldingCount: 3,
    generatedOrderCount: 45,
  });
  await app.signIn(scenario, '/orders?filter=executed');
  await app.getRow('Teva').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getRow('Nike')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test.describe('in Hebrew', () => {
  test.use({ locale: 'he' });

  for (const [kind, expectedRow] of [
    ['holdings', 'לאומי,LUMI,604611,ILS,100,60,50,6000,5000,-1000'],
    ['executions', 'לאומי,LUMI,604611,ILS,קנייה,100,60,6000,24,1'],
  ]) {
    test(`${kind} export as CSV that Excel reads as UTF-8`, async ({ app, app: { t, page } }) => {
      await app.signIn(await createScenario({ holding: { quantity: '100', price: '60' } }));
      await app.pressButton(t('export.link'));
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.chooseOption(t(`export.${kind}`)),
      ]);
      expect(await readFile(await download.path(), 'utf8')).toMatch(
        new RegExp(`^\ufeff.*שם הנייר.*${expectedRow}$`, 's'),
      );
    });
  }
});
