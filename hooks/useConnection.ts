import { selectIsOnline, useConnectionStore } from '@/stores/connection';

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
