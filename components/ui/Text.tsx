import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextVariant } from '@/constants/theme';
import { useTextStyles, type TextAlignment, type TextTone } from '@/hooks/useTextStyle';
import { useDirection } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: TextAlignment;
}

/** Headings and large figures are already legible, and at 200% they would not fit on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1,
  figure: 1.2,
  title: 1.4,
  section: 1.5,
  header: 1.3,
};
const DEFAULT_MAX_FONT_SCALE = 2;
const RIGHT_TO_LEFT_MARK = '\u200f';

export function Text({
  variant = 'body',
  tone,
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const textStyles = useTextStyles(variant, tone, align);
  // Android ignores writingDirection and takes the direction from the first strong character.
  const needsDirectionMark = useDirection() === 'rtl' && Platform.OS === 'android';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...props}
      style={[textStyles, style]}
    >
      {needsDirectionMark && RIGHT_TO_LEFT_MARK}
      {children}
    </NativeText>
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" tone="muted" {...props} />;
}
