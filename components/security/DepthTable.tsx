import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { formatCompact, formatQuotedPrice } from '@/domain/money/format';
import type { Listing } from '@/domain/schemas/security';
import { useQuote } from '@/hooks/useQuotes';
import { Card, Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Caption, Text } from '../ui/Text';

const LEVEL_COUNT = 5;
const SIDES = [
  { side: 'bids', label: 'bid', tone: 'gain' },
  { side: 'asks', label: 'ask', tone: 'loss' },
] as const;

export function DepthTable({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const depth = useQuote(listing.id)?.depth ?? { bids: [], asks: [] };
  const largestSize = Math.max(1, ...[...depth.bids, ...depth.asks].map(({ size }) => size));
  return (
    <Section title={t('security.depth')}>
      <Card style={styles.table}>
        {SIDES.map(({ side, label, tone }) => (
          <View key={side} style={[layout.fill, layout.stack]}>
            <View style={layout.spread}>
              <Caption>{t(`security.${label}`)}</Caption>
              <Caption>{t('common.quantity')}</Caption>
            </View>
            {range(LEVEL_COUNT).map((index) => {
              const level = depth[side][index];
              return (
                <View key={index} accessible style={layout.tight}>
                  <View style={layout.spread}>
                    <Text variant="value" tone={tone}>
                      {formatQuotedPrice(level?.price, listing)}
                    </Text>
                    <Text variant="chip">{formatCompact(level?.size)}</Text>
                  </View>
                  <ProgressBar fraction={(level?.size ?? 0) / largestSize} tone={tone} />
                </View>
              );
            })}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ table: { flexDirection: 'row', gap: SPACE.gutter } });
