import { addEventListener, configure } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { debounce, union, without } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { create } from 'zustand';
import { paths } from '@/domain/contracts/firestore-paths';
import { HEARTBEAT_INTERVAL_MS, SECOND_MS } from '@/domain/limits';
import { getServices } from '@/services/app-services';
import { listenToDocumentWithCache } from '@/services/listeners';

const STALE_FEED_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
/** Firestore serves from its cache for a moment whenever it renews its stream. */
const DISCONNECT_TIMEOUT_MS = 3 * SECOND_MS;

interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
  /** The heartbeat and quote subscriptions that have stopped delivering. */
  failingFeedIds: string[];
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  failingFeedIds: [],
}));

export function setFeedFailure(feedId: string, isFailing: boolean): void {
  useConnectionStore.setState(({ failingFeedIds }) => ({
    failingFeedIds: isFailing ? union(failingFeedIds, [feedId]) : without(failingFeedIds, feedId),
  }));
}

export function selectIsOnline({ hasNetwork, isServerReachable }: ConnectionState): boolean {
  return hasNetwork && isServerReachable;
}

export function watchNetwork(): void {
  // The default reachability probe calls a Google address; the heartbeat tests our own server.
  configure({ reachabilityShouldRun: () => false });
  useConnectionStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state)));
  addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
    useConnectionStore.setState({ hasNetwork });
    // Re-enabling the network makes Firestore reconnect at once instead of after its backoff.
    void (hasNetwork ? enableNetwork : disableNetwork)(getServices().firebase.firestore);
  });
}

export function watchHeartbeat(): () => void {
  const scheduleStaleFeed = debounce(
    () => setFeedFailure(paths.heartbeat, true),
    STALE_FEED_TIMEOUT_MS,
  );
  const scheduleDisconnect = debounce(
    () => useConnectionStore.setState({ isServerReachable: false }),
    DISCONNECT_TIMEOUT_MS,
  );

  function markConnected(): void {
    scheduleDisconnect.cancel();
    useConnectionStore.setState({ isServerReachable: true });
    setFeedFailure(paths.heartbeat, false);
  }

  scheduleStaleFeed();
  const unsubscribe = listenToDocumentWithCache(paths.heartbeat, {
    next: ({ metadata }) => {
      if (metadata.fromCache) return scheduleDisconnect();
      markConnected();
      scheduleStaleFeed();
    },
  });
  return () => {
    unsubscribe();
    scheduleStaleFeed.cancel();
    markConnected();
  };
}
