import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_WATCHLIST_SIZE } from '@/domain/limits';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { orderListings, useListings } from '@/hooks/useListings';
import { useWatchlistCommands, type Watchlist } from '@/hooks/useWatchlists';
import { IconButton } from '../ui/Button';
import { ListBody } from '../ui/ListBody';
import { ListRow } from '../ui/ListRow';
import { MessageState } from '../ui/MessageState';
import { ResourceView } from '../ui/ResourceView';
import { Caption } from '../ui/Text';

export function WatchlistEditor({
  watchlist: { id, securityIds },
}: {
  watchlist: Watchlist;
}): ReactNode {
  const { t } = useTranslation();
  const { getName, describeListing } = useFormat();
  const isOnline = useIsOnline();
  const details = useListings(id, securityIds);
  const { moveSecurity, removeSecurity } = useWatchlistCommands();
  const { mutate: runEdit } = useCommand((edit: () => Promise<unknown>) => edit());
  return (
    <ResourceView resource={details}>
      {({ listings }) => (
        <ListBody
          data={orderListings(securityIds, listings)}
          keyExtractor={(listing) => listing.id}
          ListHeaderComponent={
            <Caption>
              {t('watchlists.usage', { used: securityIds.length, max: MAX_WATCHLIST_SIZE })}
            </Caption>
          }
          ListEmptyComponent={
            <MessageState
              icon="star-outline"
              title={t('watchlists.empty')}
              message={t('watchlists.emptyMessage')}
            />
          }
          renderItem={({ item, index }) => {
            const name = getName(item);
            const controls = (
              <>
                <IconButton
                  icon="arrow-up"
                  label={t('watchlists.moveUp', { name })}
                  disabled={!isOnline || index === 0}
                  onPress={() => runEdit(() => moveSecurity(id, item.id, -1))}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('watchlists.moveDown', { name })}
                  disabled={!isOnline || index === securityIds.length - 1}
                  onPress={() => runEdit(() => moveSecurity(id, item.id, 1))}
                />
                <IconButton
                  icon="remove-circle-outline"
                  tone="loss"
                  label={t('watchlists.unstar', { name })}
                  disabled={!isOnline}
                  onPress={() => runEdit(() => removeSecurity(id, item.id))}
                />
              </>
            );
            return <ListRow title={name} subtitle={describeListing(item)} accessory={controls} />;
          }}
        />
      )}
    </ResourceView>
  );
}
