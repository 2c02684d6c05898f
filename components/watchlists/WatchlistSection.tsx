import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Decimal } from '@/domain/money/decimal';
import type { Listing } from '@/domain/schemas/security';
import { useIsOnline } from '@/hooks/useConnection';
import { orderListings, useListings } from '@/hooks/useListings';
import { useQuote, useQuoteFeed } from '@/hooks/useQuotes';
import { useWatchlistCommands, useWatchlists, type Watchlist } from '@/hooks/useWatchlists';
import { Sparkline } from '../charts/Sparkline';
import { LivePrice, SecurityRow } from '../security/SecurityRow';
import { IconButton } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { getChangeTone } from '../ui/Change';
import { ChipGroup } from '../ui/Chips';
import { layout } from '../ui/layout';
import { LinkRow } from '../ui/ListRow';
import { NameDialog } from '../ui/NameDialog';
import { InlineResource } from '../ui/ResourceView';

function WatchedRow({ listing, closes = [] }: { listing: Listing; closes?: Decimal[] }): ReactNode {
  const tone = getChangeTone(useQuote(listing.id)?.changePct);
  const trailing = (
    <View style={layout.row}>
      <Sparkline closes={closes} width={48} height={26} tone={tone} />
      <LivePrice listing={listing} />
    </View>
  );
  return <SecurityRow listing={listing} trailing={trailing} />;
}

function WatchedRows({ watchlist: { id, securityIds } }: { watchlist: Watchlist }): ReactNode {
  const details = useListings(id, securityIds);
  useQuoteFeed(securityIds, 'list');
  return (
    <InlineResource resource={details}>
      {({ listings, sparklines }) => (
        <View>
          {orderListings(securityIds, listings).map((listing) => (
            <WatchedRow key={listing.id} listing={listing} closes={sparklines[listing.id]} />
          ))}
        </View>
      )}
    </InlineResource>
  );
}

export function WatchlistSection(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const watchlists = useWatchlists().data ?? [];
  const { createWatchlist } = useWatchlistCommands();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const selected = watchlists.find(({ id }) => id === selectedId) ?? watchlists[0];

  const actions = (
    <View style={layout.row}>
      {selected && (
        <IconButton
          icon="create-outline"
          tone="primary"
          label={t('watchlists.edit')}
          onPress={() => router.navigate(`/watchlist/${selected.id}`)}
        />
      )}
      <IconButton
        icon="add"
        tone="primary"
        label={t('watchlists.create')}
        disabled={!isOnline}
        onPress={() => setIsCreating(true)}
      />
    </View>
  );
  return (
    <Section title={t('watchlists.title')} action={actions}>
      {selected && (
        <ChipGroup
          isScrollable
          label={t('watchlists.title')}
          options={watchlists.map(({ id }) => id)}
          selected={selected.id}
          onSelect={setSelectedId}
          getLabel={(optionId) => watchlists.find(({ id }) => id === optionId)?.name ?? ''}
        />
      )}
      {selected?.securityIds.length ? (
        <WatchedRows watchlist={selected} />
      ) : (
        <Card holdsRows>
          <LinkRow
            icon="star-outline"
            title={t('watchlists.empty')}
            subtitle={t('watchlists.emptyMessage')}
            onPress={() => router.navigate('/search')}
          />
        </Card>
      )}
      {isCreating && (
        <NameDialog
          title={t('watchlists.create')}
          onSave={(name) => createWatchlist(name, [])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Section>
  );
}
