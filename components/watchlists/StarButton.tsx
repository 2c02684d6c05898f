import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateText } from '@/domain/money/format';
import type { Listing } from '@/domain/schemas/security';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useWatchlistCommands, type Watchlist } from '@/hooks/useWatchlists';
import { IconButton } from '../ui/Button';

/** With no list it creates one, with one it toggles, and with several it asks which. */
export function StarButton({
  listing,
  watchlists,
}: {
  listing: Listing;
  watchlists: Watchlist[] | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const isOnline = useIsOnline();
  const showOptions = useOptionSheet();
  const { createWatchlist, addSecurity, removeSecurity } = useWatchlistCommands();
  const containsListing = ({ securityIds }: Watchlist): boolean => securityIds.includes(listing.id);
  const toggle = useCommand((watchlist: Watchlist | undefined) => {
    if (!watchlist) return createWatchlist(t('watchlists.defaultName'), [listing.id]);
    return (containsListing(watchlist) ? removeSecurity : addSecurity)(watchlist.id, listing.id);
  });

  function chooseWatchlist(): void {
    if (!watchlists || watchlists.length < 2) return toggle.mutate(watchlists?.[0]);
    const options = watchlists.map((watchlist) => ({
      label: t(containsListing(watchlist) ? 'watchlists.removeFrom' : 'watchlists.addTo', {
        name: isolateText(watchlist.name),
      }),
      onSelect: () => toggle.mutate(watchlist),
    }));
    showOptions(t('watchlists.title'), options);
  }

  const isStarred = watchlists?.some(containsListing);
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      tone={isStarred ? 'pending' : 'muted'}
      label={t(isStarred ? 'watchlists.unstar' : 'watchlists.star', { name: getName(listing) })}
      disabled={!isOnline || !watchlists || toggle.isPending}
      onPress={chooseWatchlist}
    />
  );
}
