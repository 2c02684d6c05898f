import { Platform, type TextStyle } from 'react-native';
import { getFontFamily } from '@/constants/fonts';
import { TYPE_SCALE, type TextVariant, type Tone } from '@/constants/theme';
import { useDirection, useLanguage, usePalette } from './useTheme';

export type TextTone = Tone | 'onPrimary';
export type TextAlignment = 'start' | 'center' | 'end';

/** On phones "left" and "right" follow the layout direction; CSS calls them "start" and "end". */
const NATIVE_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
const LINE_HEIGHT_RATIO = 1.35;

export function useTextStyle(
  variant: TextVariant,
  tone: TextTone = 'text',
  align: TextAlignment = 'start',
): TextStyle {
  const { size, weight } = TYPE_SCALE[variant];
  return {
    color: usePalette()[tone],
    fontFamily: getFontFamily(useLanguage(), weight),
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
    fontVariant: ['tabular-nums'],
    letterSpacing: variant === 'hero' ? -1 : undefined,
    textAlign: Platform.OS === 'web' ? (align as TextStyle['textAlign']) : NATIVE_ALIGNMENTS[align],
    writingDirection: useDirection(),
  };
}
