import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManageButton } from '@/components/ui/ManageButton';
import { MessageState } from '@/components/ui/MessageState';
import { InlineResource } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { WatchlistEditor } from '@/components/watchlists/WatchlistEditor';
import { useWatchlistCommands, useWatchlists } from '@/hooks/useWatchlists';

export default function WatchlistScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const watchlists = useWatchlists();
  const { renameWatchlist, deleteWatchlist } = useWatchlistCommands();
  const watchlist = watchlists.data?.find((candidate) => candidate.id === id);
  const actions = watchlist && (
    <ManageButton
      name={watchlist.name}
      deleteMessage={t('watchlists.deleteMessage')}
      onRename={(name) => renameWatchlist(id, name)}
      onDelete={() => deleteWatchlist(id)}
    />
  );
  return (
    <Screen title={watchlist?.name ?? t('watchlists.title')} actions={actions}>
      <InlineResource resource={watchlists}>
        {() =>
          watchlist ? (
            <WatchlistEditor watchlist={watchlist} />
          ) : (
            <MessageState icon="trash-outline" title={t('watchlists.deleted')} />
          )
        }
      </InlineResource>
    </Screen>
  );
}
