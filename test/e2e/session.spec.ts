import { expect } from '@playwright/test';
import { createScenario, getTicketPath, runControl, test } from './support/fixtures';

async function enableBiometrics(app) {
  await app.signIn(await createScenario(), '/settings');
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.getControl('switch', 'Biometric unlock').click();
  await expect(app.getControl('switch', 'Biometric unlock')).toBeChecked();
}

async function reopenAfter(page, minutes) {
  await page.goto('about:blank');
  await page.clock.install({ time: Date.now() + minutes * 60_000 });
  await page.goto('/');
}

test('a pasted message with the one-time code completes sign-in', async ({ app, page }) => {
  const scenario = await createScenario({ requiresCode: true });
  await page.goto('/');
  await app.submitCredentials(scenario);
  await app.expectText('Enter the code we sent you');
  const [{ text }] = await runControl('listMessages', scenario);
  await app.getField('One-time code').fill(text);
  await app.pressButton('Continue');
  await app.expectText('Total value');
});

test('after idling out and signing in, the user is back at their draft', async ({ app, page }) => {
  const scenario = await createScenario();
  await page.clock.install();
  await app.signIn(scenario, getTicketPath(scenario.securityId));
  await app.getField('Quantity').fill('77');
  await page.clock.fastForward('15:01');
  await app.expectText('Your session has ended');
  await app.submitCredentials(scenario);
  await expect(app.getField('Quantity')).toHaveValue('77');
});

test('a touch restarts the idle time', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn(await createScenario());
  await page.clock.fastForward('10:00');
  await app.openTab('orders');
  await page.clock.fastForward('10:00');
  await app.openTab('virtual');
  await app.expectText('Practice only');
});

test('reopening after 5 minutes asks for biometrics, which unlock the session', async ({
  app,
  page,
}) => {
  await enableBiometrics(app);
  await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
    reopenAfter(page, 5),
  ]);
  await app.expectText('Shaar is locked');
  page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Unlock');
  await app.expectText('Sign out');
});

test('reopening after 16 minutes requires sign-in despite biometrics', async ({ app, page }) => {
  await enableBiometrics(app);
  await reopenAfter(page, 16);
  await app.expectText('Your session has ended');
});

for (const [ending, endSession] of [
  ['signs out', (app) => app.pressButton('Sign out')],
  ['idles out', (app) => app.page.clock.fastForward('15:01')],
]) {
  test(`a second user sees nothing of a first who ${ending}`, async ({ app, page }) => {
    const first = await createScenario({ holding: { quantity: '100' } });
    await page.clock.install();
    await app.signIn(first, getTicketPath(first.securityId));
    await app.getField('Quantity').fill('77');
    await app.pressButton('Back');
    await app.pressButton('Settings');
    await endSession(app);
    await app.submitCredentials(await createScenario());
    await app.expectText('No holdings yet');
    expect(
      await page.evaluate(() => JSON.stringify(localStorage) + document.body.innerHTML),
    ).not.toMatch(new RegExp(`${first.customerId}|${first.securityId}|5,000`));
  });
}

test('choosing Hebrew mirrors the layout and survives a restart', async ({ app, page }) => {
  await app.signIn(await createScenario(), '/settings');
  await app.getRow('Language').click();
  await app.chooseOption('עברית');
  await app.expectText('הגדרות');
  await page.reload();
  expect((await app.getButton('חזרה').boundingBox()).x).toBeGreaterThan(300);
});

test('choosing the dark appearance darkens the page', async ({ app, page }) => {
  await app.signIn(await createScenario(), '/settings');
  await app.getRow('Appearance').click();
  await app.chooseOption('Dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(31, 41, 55)');
});
