import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

/** Above this length a figure no longer fits a 320-point screen at the largest size. */
const MAX_HERO_LENGTH = 14;

/** A screen's one large figure. */
export function Headline({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={layout.tight}>
      <View accessible>
        <Text tone="muted">{label}</Text>
        <Text variant={value.length > MAX_HERO_LENGTH ? 'figure' : 'hero'}>{value}</Text>
      </View>
      {children}
    </View>
  );
}
