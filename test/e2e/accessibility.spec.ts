import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { enlargeText, listClippedText, listSmallTargets } from './support/layout-checks';
import { tourScreens } from './support/screen-tour';

async function listSeriousViolations(page) {
  // Contrast is misread while a dialog is fading in.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { locale, colorScheme, width, hasLargeText } of [
  { locale: 'en', colorScheme: 'light', width: 320, hasLargeText: true },
  { locale: 'he', colorScheme: 'dark', width: 430, hasLargeText: false },
]) {
  test.describe(`${locale}, ${colorScheme}, ${width} points wide`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 800 } });

    test('every screen passes axe, has 44-point targets and clips no text', async ({
      app,
      page,
    }) => {
      test.slow();
      await tourScreens(app, async (name) => {
        const violations = await listSeriousViolations(page);
        const smallTargets = await page.evaluate(listSmallTargets);
        if (hasLargeText) await page.evaluate(enlargeText);
        expect
          .soft([...violations, ...smallTargets, ...(await page.evaluate(listClippedText))], name)
          .toEqual([]);
      });
    });
  });
}

test('a wide window keeps a phone-width column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await app.signIn({ loginId: 'empty' });
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 460, width: 480 });
});
