import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Decimal } from '@/domain/money/decimal';
import type { Sparklines } from '@/domain/schemas/quote';
import type { Listing } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useQuote } from '@/hooks/useQuotes';
import { Sparkline } from '../charts/Sparkline';
import { openSecurity } from '../security/SecurityRow';
import { Card } from '../ui/Card';
import { getChangeTone, PercentChange } from '../ui/Change';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function QuoteCard({ listing, closes }: { listing: Listing; closes?: Decimal[] }): ReactNode {
  const { getName, formatPrice } = useFormat();
  const quote = useQuote(listing.id);
  return (
    <Touchable onPress={() => openSecurity(listing.id)}>
      <Card style={styles.card}>
        <View style={layout.tight}>
          <Text variant="chip" tone="muted">
            {getName(listing)}
          </Text>
          <Text variant="section">{formatPrice(quote?.lastPrice, listing)}</Text>
          <PercentChange variant="chip" value={quote?.changePct} />
        </View>
        {closes && (
          <Sparkline
            closes={closes}
            width={116}
            height={40}
            tone={getChangeTone(quote?.changePct)}
          />
        )}
      </Card>
    </Touchable>
  );
}

export function QuoteCarousel({
  listings,
  sparklines,
}: {
  listings: readonly Listing[];
  sparklines?: Sparklines;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={[layout.gutter, styles.cards]}
    >
      {listings.map((listing) => (
        <QuoteCard key={listing.id} listing={listing} closes={sparklines?.[listing.id]} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACE.gutter },
  cards: { flexGrow: 1, gap: SPACE.md },
  card: { minWidth: 128, padding: 14, gap: SPACE.sm },
});
