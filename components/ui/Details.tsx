import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { layout } from './layout';
import { Caption, Text } from './Text';

export interface Detail {
  label: string;
  value: string;
  tone?: Tone;
}

export function DetailRow({
  label,
  value,
  tone,
  isTotal = false,
}: Detail & { isTotal?: boolean }): ReactNode {
  return (
    <View accessible style={layout.spread}>
      <Text variant={isTotal ? 'label' : 'body'} tone={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'button' : 'value'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

type Stat = Detail & { note?: string };

/** A card of statistics in two columns. Falsy items are skipped. */
export function StatGrid({
  stats,
}: {
  stats: readonly (Stat | false | null | undefined)[];
}): ReactNode {
  return (
    <Card style={styles.grid}>
      {stats.map((stat) =>
        stat ? (
          <View key={stat.label} accessible style={styles.cell}>
            <Caption>{stat.label}</Caption>
            <Text variant="label" tone={stat.tone}>
              {stat.value}
            </Text>
            {stat.note ? <Caption tone={stat.tone ?? 'muted'}>{stat.note}</Caption> : null}
          </View>
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: SPACE.md },
  cell: { minWidth: '50%', maxWidth: '100%', paddingEnd: SPACE.xs, gap: SPACE.xxs },
});
