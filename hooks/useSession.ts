import { createContext, use } from 'react';
import type { Session } from '@/domain/schemas/account';
import { useUserSettings } from '@/stores/user-settings';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession() was called outside SessionContext');
  return session;
}

/** Returns the selected account, or the first when the selection is no longer accessible. */
export function useAccountId(): string {
  const { accountIds } = useSession();
  const selectedId = useUserSettings((state) => state.accountId);
  return accountIds.find((accountId) => accountId === selectedId) ?? accountIds[0] ?? '';
}
