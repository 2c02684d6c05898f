import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRADABLE_TYPES, type Listing, type SecurityType } from '@/domain/schemas/security';
import { MAX_QUERY_LENGTH } from '@/domain/search/security-search';
import { useSearchIndex } from '@/hooks/useCatalogue';
import { useWatchlists } from '@/hooks/useWatchlists';
import { addRecentSearch, useUserSettings } from '@/stores/user-settings';
import { QuotedList } from '../security/QuotedList';
import { SecurityRow } from '../security/SecurityRow';
import { IconButton, TextButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { ChipGroup } from '../ui/Chips';
import { layout } from '../ui/layout';
import { MessageState } from '../ui/MessageState';
import { InlineResource } from '../ui/ResourceView';
import { TextField } from '../ui/TextField';
import { StarButton } from '../watchlists/StarButton';

interface SecuritySearchProps {
  onSelect: (securityId: string) => void;
  /** Shown above the recent searches while the field is empty. */
  children?: ReactNode;
}

function SearchResults({
  query,
  type,
  onSelect,
  children,
}: SecuritySearchProps & { query: string; type: SecurityType | null }): ReactNode {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const watchlists = useWatchlists().data;
  const recentSearches = useUserSettings((state) => state.recentSearches);
  const listings = query
    ? (index.data?.search(query, type) ?? [])
    : recentSearches.filter((listing) => !type || listing.type === type);

  function selectListing(listing: Listing): void {
    addRecentSearch(listing);
    onSelect(listing.id);
  }

  const clearRecent = (
    <TextButton
      label={t('search.clearRecent')}
      onPress={() => useUserSettings.setState({ recentSearches: [] })}
    />
  );
  const header = (
    <View style={layout.sections}>
      {children}
      {listings.length > 0 && <Section title={t('search.recent')} action={clearRecent} />}
    </View>
  );
  const emptyState = (
    <InlineResource resource={index}>
      {() => (
        <MessageState
          icon="search"
          title={t('search.noResults')}
          message={t('search.noResultsMessage')}
        />
      )}
    </InlineResource>
  );
  return (
    <QuotedList
      data={listings}
      getSecurityId={({ id }) => id}
      scrollResetKey={`${type}:${query}`}
      ListHeaderComponent={query ? null : header}
      ListEmptyComponent={query ? emptyState : null}
      renderItem={({ item }) => (
        <SecurityRow
          listing={item}
          onPress={() => selectListing(item)}
          accessory={<StarButton listing={item} watchlists={watchlists} />}
        />
      )}
    />
  );
}

export function SecuritySearch(props: SecuritySearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [type, setType] = useState<SecurityType | null>(null);
  const query = useDeferredValue(text.trim());
  return (
    <>
      <View style={[layout.gutter, layout.tight, layout.nextLine]}>
        <TextField
          icon="search"
          label={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          enterKeyHint="search"
          error={
            query.length > MAX_QUERY_LENGTH ? t('search.tooLong', { max: MAX_QUERY_LENGTH }) : null
          }
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                tone="muted"
                label={t('search.clear')}
                onPress={() => setText('')}
              />
            )
          }
        />
        <ChipGroup
          isScrollable
          label={t('search.type')}
          options={[null, ...TRADABLE_TYPES]}
          selected={type}
          onSelect={setType}
          getLabel={(option) => t(option ? `groups.${option}` : 'common.all')}
        />
      </View>
      <SearchResults {...props} query={query} type={type} />
    </>
  );
}
