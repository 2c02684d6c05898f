import { chromium } from '@playwright/test';
import { MARK_PATHS } from '@/constants/brand';
import { BRAND_COLORS } from '@/constants/theme';
import { getChromiumOptions } from '../chromium';

const ICON_SIZE = 1024;
const ICONS = [
  { path: 'assets/icon.png', background: BRAND_COLORS.background, viewBox: '0 0 100 100' },
  // Android crops an adaptive icon to its central two thirds.
  { path: 'assets/mark.png', background: 'transparent', viewBox: '-25 -25 150 150' },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { path, background, viewBox } of ICONS) {
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${viewBox}" fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
          <path d="${MARK_PATHS.gate}" stroke="${BRAND_COLORS.gate}" />
          <path d="${MARK_PATHS.line}" stroke="${BRAND_COLORS.line}" />
        </svg>
      </body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
