import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { paths } from '@/domain/contracts/firestore-paths';
import type { Session } from '@/domain/schemas/account';
import { listenToDocument } from '@/services/listeners';
import { queryClient } from '@/services/query-client';
import { watchHeartbeat } from '@/stores/connection';
import { clearQuotes } from '@/stores/quotes';
import { expireSession, useSessionStore } from '@/stores/session';
import { useSession } from './useSession';

function applyAccess({ accountIds, realtimeQuotes }: Session): void {
  const { session } = useSessionStore.getState();
  if (
    !session ||
    (isEqual(session.accountIds, accountIds) && session.realtimeQuotes === realtimeQuotes)
  )
    return;
  // Delayed quotes are older than the stored real-time ones, and would be ignored beside them.
  clearQuotes();
  useSessionStore.setState({ session: { ...session, accountIds, realtimeQuotes } });
  void queryClient.invalidateQueries();
}

/** Follows the server's session document, for revocation and entitlements, and the heartbeat. */
export function useSessionSync(): void {
  const { sessionId } = useSession();
  useEffect(() => watchHeartbeat(), []);
  useEffect(
    () =>
      listenToDocument(`${paths.sessions}/${sessionId}`, {
        next: (snapshot) =>
          snapshot.exists() ? applyAccess(snapshot.data() as Session) : expireSession(),
        error: ({ code }) => {
          if (code === 'permission-denied') expireSession();
        },
      }),
    [sessionId],
  );
}
