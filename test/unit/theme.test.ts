import { describe, expect, test } from 'vitest';
import { PALETTES } from '@/constants/theme';

function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const [darker, lighter] = colors.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(Object.keys(palette.tints))('%s has 4.5:1 contrast on its surfaces', (tone) => {
    const contrasts = [palette.page, palette.card, palette.tints[tone], palette.onPrimary].map(
      (surface) => computeContrast(palette[tone], surface),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
