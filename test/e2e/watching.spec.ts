import { expect } from '@playwright/test';
import { AppDriver, PHONE_CONTEXT } from '../support/app-driver';
import { createScenario, runControl, test } from './support/fixtures';

async function starSecurities(app, names) {
  await app.openTab('search');
  for (const name of names) {
    await app.getField('Name').fill(name);
    await app.pressButton(`Watch ${name}`);
    await expect(app.getButton(`Stop watching ${name}`)).toBeVisible();
  }
  await app.openTab('markets');
}

test('a reordered watchlist syncs to a second device and stays readable offline', async ({
  app,
  browser,
}) => {
  const scenario = await createScenario();
  const secondContext = await browser.newContext(PHONE_CONTEXT);
  const secondDevice = new AppDriver(await secondContext.newPage(), 'en');
  await Promise.all([app.signIn(scenario), secondDevice.signIn(scenario)]);
  await secondDevice.openTab('markets');
  await starSecurities(app, ['Nike', 'Airbus']);
  await app.pressButton('Edit watchlist');
  await app.pressButton('Move Airbus up');
  await secondDevice.expectText(/My watchlist Airbus .*€\d+.* Nike .*\$\d+/);
  await secondContext.setOffline(true);
  await secondDevice.expectText('No connection', /Airbus .*€\d+/);
  await secondContext.close();
});

test('with several watchlists, the star asks which one', async ({ app, page }) => {
  await app.signIn(await createScenario());
  await starSecurities(app, ['Nike']);
  await app.pressButton('New watchlist');
  await app.getField('Name').fill('<b>Chips</b>');
  await app.pressButton('Save');
  await expect(app.getControl('radio', '<b>Chips</b>')).toBeVisible();
  await page.goto('/security/US-INTC');
  await app.pressButton('Watch Intel');
  await app.chooseOption('Add to <b>Chips</b>');
  await expect(app.getButton('Stop watching Intel')).toBeVisible();
});

test("an alert fires while the app is closed, and reaches the inbox and the bank's messages", async ({
  app,
  page,
}) => {
  const scenario = await createScenario();
  // Not by a reload: while listeners are starting, the emulator can report a new document out of order.
  await app.signIn(scenario);
  await app.pressButton('Settings');
  await app.getControl('switch', 'Messages from the bank').click();
  await expect(app.getControl('switch', 'Messages from the bank')).toBeChecked();
  await page.goto(`/security/${scenario.securityId}`);
  await app.pressButton('New alert');
  await app.getField('Price').fill('5,200');
  await app.pressButton('Set alert');
  await app.expectText('Alert set');

  await page.goto('about:blank');
  await runControl('setPrice', { ...scenario, price: '53' });
  await expect
    .poll(() => runControl('listMessages', scenario))
    .toMatchObject([{ text: 'Shaar alert: Leumi' }]);

  await page.goto('/');
  await app.getRow('Inbox, 1 unread').click();
  await app.expectText('Alert: At or above 5,200 ag. The price was 5,300 ag.');
  await app.pressButton('Price alerts');
  await app.expectText('Fired');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getButton('Inbox')).toBeVisible();
});
