import type { Href } from 'expo-router';
import * as z from 'zod';
import { listingSchema, type Listing } from '@/domain/schemas/security';
import { userStorage } from '@/services/user-storage';
import { createPersistedStore } from './persisted-store';

export const HOLDING_SORTS = ['value', 'dailyChange', 'profit', 'name'] as const;
export type HoldingSort = (typeof HOLDING_SORTS)[number];

const MAX_RECENT_SEARCHES = 8;

const userSettingsSchema = z.object({
  accountId: z.string().nullable().default(null),
  holdingSort: z.enum(HOLDING_SORTS).default('value'),
  areBalancesHidden: z.boolean().default(false),
  usesBiometrics: z.boolean().default(false),
  recentSearches: z.array(listingSchema).default([]),
  /** Where to return after the session expired or locked. */
  lastRoute: z.custom<Href>().nullable().default(null),
});

export const useUserSettings = createPersistedStore('settings', userStorage, userSettingsSchema);

export function addRecentSearch(listing: Listing): void {
  useUserSettings.setState(({ recentSearches }) => ({
    recentSearches: [listing, ...recentSearches.filter(({ id }) => id !== listing.id)].slice(
      0,
      MAX_RECENT_SEARCHES,
    ),
  }));
}
