import type { Href } from 'expo-router';
import type { Listing } from '@/domain/schemas/security';
import { userStorage } from '@/services/user-storage';
import { createPersistedStore } from './persisted-store';

export const HOLDING_SORTS = ['value', 'dailyChange', 'profit', 'name'] as const;
export type HoldingSort = (typeof HOLDING_SORTS)[number];

const MAX_RECENT_SEARCHES = 8;

interface UserSettings {
  accountId: string | null;
  holdingSort: HoldingSort;
  areBalancesHidden: boolean;
  usesBiometrics: boolean;
  recentSearches: Listing[];
  /** Where to return after the session expired or locked. */
  lastRoute: Href | null;
}

export const useUserSettings = createPersistedStore<UserSettings>('settings', userStorage, {
  accountId: null,
  holdingSort: 'value',
  areBalancesHidden: false,
  usesBiometrics: false,
  recentSearches: [],
  lastRoute: null,
});

export function addRecentSearch(listing: Listing): void {
  useUserSettings.setState(({ recentSearches }) => ({
    recentSearches: [listing, ...recentSearches.filter(({ id }) => id !== listing.id)].slice(
      0,
      MAX_RECENT_SEARCHES,
    ),
  }));
}
