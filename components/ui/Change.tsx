import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type TextVariant, type Tone } from '@/constants/theme';
import type { Decimal } from '@/domain/money/decimal';
import { formatPercent } from '@/domain/money/format';
import { usePalette } from '@/hooks/useTheme';
import { layout } from './layout';
import { Text } from './Text';

type Figure = Decimal | null | undefined;

export function getChangeTone(change: Figure): Tone {
  if (Number(change) > 0) return 'gain';
  return Number(change) < 0 ? 'loss' : 'muted';
}

export function PercentChange({
  value,
  variant = 'caption',
}: {
  value: Figure;
  variant?: TextVariant;
}): ReactNode {
  return (
    <Text variant={variant} tone={getChangeTone(value)}>
      {formatPercent(value, { signed: true })}
    </Text>
  );
}

interface ChangePillProps {
  label: string;
  amountText: string;
  amount: Figure;
  percent: Figure;
}

export function ChangePill({ label, amountText, amount, percent }: ChangePillProps): ReactNode {
  const tone = getChangeTone(amount);
  const backgroundColor = usePalette().tints[tone];
  return (
    <View accessible style={layout.wrap}>
      <View style={[layout.wrap, styles.pill, { backgroundColor }]}>
        <Text variant="chip" tone={tone}>
          {amountText}
        </Text>
        {percent ? (
          <Text variant="chip" tone={tone}>
            {formatPercent(percent, { signed: true })}
          </Text>
        ) : null}
      </View>
      <Text variant="chip" tone="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADIUS.chip,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    maxWidth: '100%',
  },
});
