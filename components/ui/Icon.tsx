import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { TextTone } from '@/hooks/useTextStyle';
import { useDirection, usePalette } from '@/hooks/useTheme';
import { layout } from './layout';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED_ICONS: Partial<Record<IconName, IconName>> = {
  'chevron-back': 'chevron-forward',
  'chevron-forward': 'chevron-back',
};

export function Icon({
  name,
  size = 22,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: TextTone;
}): ReactNode {
  const palette = usePalette();
  const direction = useDirection();
  const glyph = (direction === 'rtl' && MIRRORED_ICONS[name]) || name;
  return <Ionicons name={glyph} size={size} color={palette[tone]} aria-hidden />;
}

export function IconTile({
  name,
  size = 40,
  tone = 'primary',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
