import { mapValues, memoize } from 'es-toolkit';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { getFontFamily } from '@/constants/fonts';
import { TYPE_SCALE, type TextVariant, type Tone } from '@/constants/theme';
import type { Language } from '@/domain/schemas/primitives';
import { useLanguage, usePalette } from './useTheme';

export type TextTone = Tone | 'onPrimary';
export type TextAlignment = 'start' | 'center' | 'end';

/** On phones "left" and "right" follow the layout direction; CSS calls them "start" and "end". */
const NATIVE_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
const LINE_HEIGHT_RATIO = 1.35;

const alignmentStyles = StyleSheet.create(
  mapValues(NATIVE_ALIGNMENTS, (nativeAlignment, align) => ({
    textAlign: Platform.OS === 'web' ? (align as TextStyle['textAlign']) : nativeAlignment,
  })),
);

function createVariantStyles(language: Language): Record<TextVariant, TextStyle> {
  return StyleSheet.create(
    mapValues(TYPE_SCALE, ({ size, weight }, variant): TextStyle => ({
      fontFamily: getFontFamily(language, weight),
      fontSize: size,
      lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
      fontVariant: ['tabular-nums'],
      letterSpacing: variant === 'hero' ? -1 : undefined,
      writingDirection: language === 'he' ? 'rtl' : 'ltr',
    })),
  );
}

// Every text uses these, so they are built once for each language.
const getVariantStyles = memoize(createVariantStyles);

export function useTextStyles(
  variant: TextVariant,
  tone: TextTone = 'text',
  align: TextAlignment = 'start',
): TextStyle[] {
  const variantStyles = getVariantStyles(useLanguage());
  return [variantStyles[variant], alignmentStyles[align], { color: usePalette()[tone] }];
}

/** For libraries and inputs that take one flat style. */
export function useTextStyle(variant: TextVariant): TextStyle {
  return StyleSheet.flatten(useTextStyles(variant));
}
