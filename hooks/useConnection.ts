import { selectIsOnline, useConnectionStore } from '@/stores/connection';

export function useIsFeedStale(): boolean {
  return useConnectionStore(({ failingFeedIds }) => failingFeedIds.length > 0);
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
