import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { Listing, SecurityType } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useQuote } from '@/hooks/useQuotes';
import { usePalette } from '@/hooks/useTheme';
import { PercentChange } from '../ui/Change';
import { layout } from '../ui/layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';

const TYPE_TONES: Record<SecurityType, Tone> = {
  stock: 'primary',
  etf: 'gain',
  fund: 'gain',
  bond: 'pending',
  option: 'muted',
  future: 'muted',
  index: 'muted',
  currency: 'muted',
};

export function openSecurity(securityId: string): void {
  router.navigate({ pathname: '/security/[id]', params: { id: securityId } });
}

function Monogram({ listing }: { listing: Listing }): ReactNode {
  const tone = TYPE_TONES[listing.type];
  const backgroundColor = usePalette().tints[tone];
  const [initial] = useFormat().getName(listing);
  return (
    <View aria-hidden style={[layout.centre, styles.monogram, { backgroundColor }]}>
      <Text variant="header" tone={tone} allowFontScaling={false}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

/** Subscribes to one quote, so that a tick re-renders only this cell. */
export function LivePrice({ listing }: { listing: Listing }): ReactNode {
  const quote = useQuote(listing.id);
  const { formatPrice } = useFormat();
  return (
    <View style={layout.trailing}>
      <Text variant="label">{formatPrice(quote?.lastPrice, listing)}</Text>
      <PercentChange value={quote?.changePct} />
    </View>
  );
}

export function SecurityRow({
  listing,
  ...overrides
}: Partial<ListRowProps> & { listing: Listing }): ReactNode {
  const { getName, describeListing } = useFormat();
  return (
    <ListRow
      leading={<Monogram listing={listing} />}
      title={getName(listing)}
      subtitle={describeListing(listing)}
      trailing={<LivePrice listing={listing} />}
      onPress={() => openSecurity(listing.id)}
      {...overrides}
    />
  );
}

const styles = StyleSheet.create({ monogram: { width: 44, height: 44, borderRadius: 22 } });
