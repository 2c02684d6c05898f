import { expect } from '@playwright/test';
import { createScenario, runControl, test } from './support/fixtures';

async function openCopiedPortfolio(app) {
  const scenario = await createScenario({ price: '400', holding: { quantity: '6' } });
  await app.signIn(scenario);
  await app.openTab('virtual');
  await app.pressButton('Create your first virtual portfolio');
  await app.getField('Name').fill('Mirror');
  await app.getControl('switch', 'Copy my real holdings').click();
  await app.pressButton('Create');
  await app.getRow('Mirror').click();
  await app.expectText('Virtual value ₪102,400.00 P&L ₪0.00', /TA-125 since then [+−]?0\.\d\d%/);
  return scenario;
}

test('a split changes the units of a copied holding and not its P&L', async ({ app, page }) => {
  const scenario = await openCopiedPortfolio(app);
  await runControl('splitSecurity', { ...scenario, ratio: '4' });
  await page.reload();
  await app.expectText('24 at an average of 10,000 ag ₪2,400.00', 'P&L ₪0.00');
});

test('a virtual position opens a prefilled real ticket', async ({ app }) => {
  await openCopiedPortfolio(app);
  await app.getRow('Leumi').click();
  await app.chooseOption('Open a real buy order');
  await app.expectText('Buy order');
  await expect(app.getField('Quantity')).toHaveValue('6');
});

test('a virtual sale cannot exceed the position', async ({ app }) => {
  await openCopiedPortfolio(app);
  await app.getRow('Leumi').click();
  await app.chooseOption('Virtual sell');
  await app.getField('Quantity').fill('7');
  await app.expectText('That is more than this portfolio holds.');
  await expect(app.getButton('Virtual sell')).toBeDisabled();
});

test('a trade made from Virtual appears in its history', async ({ app }) => {
  await openCopiedPortfolio(app);
  await app.pressButton('Virtual trade');
  await app.getField('Name').fill('nike');
  await app.getRow('Nike').click();
  await app.getField('Quantity').fill('3');
  await app.pressButton('Virtual buy');
  await app.selectChip('History');
  await app.expectText(/Nike 3 × \$[\d.]+ Buy .* Leumi 6 × 40,000 ag Copied/);
});

test('a virtual portfolio can be renamed', async ({ app }) => {
  await openCopiedPortfolio(app);
  await app.pressButton('Rename or delete');
  await app.chooseOption('Rename');
  await app.getField('Name').fill('  תיק ניסיון ');
  await app.pressButton('Save');
  await expect(app.getControl('heading', 'תיק ניסיון')).toBeVisible();
});
