import { chromium } from '@playwright/test';
import { getChromiumOptions } from '@/dev/chromium';
import { runWithProcessGroup } from '@/dev/launcher/process-group';
import { AppDriver, PHONE_CONTEXT } from './support/app-driver';
import { startWebStack } from './support/web-stack';

const SETTLE_MS = 1500;
const SCREENSHOTS = [
  { name: 'portfolio', path: '/', locale: 'he', colorScheme: 'light' },
  { name: 'markets', path: '/markets', locale: 'en', colorScheme: 'light' },
  { name: 'security', path: '/security/629014', locale: 'en', colorScheme: 'dark' },
  { name: 'orders', path: '/orders?filter=executed', locale: 'he', colorScheme: 'dark' },
];

runWithProcessGroup(async (group) => {
  await startWebStack(group);
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, path, locale, colorScheme } of SCREENSHOTS) {
    const page = await browser.newPage({
      ...PHONE_CONTEXT,
      locale,
      colorScheme,
      deviceScaleFactor: 2,
    });
    await new AppDriver(page, locale).signIn({ loginId: 'investor' }, path);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await browser.close();
});
