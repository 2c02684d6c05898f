import { noop } from 'es-toolkit';
import { signInWithCustomToken, signOut as signOutOfFirebase } from 'firebase/auth';
import * as z from 'zod';
import { create } from 'zustand';
import { AppError } from '@/domain/contracts/errors';
import { MINUTE_MS, SESSION_IDLE_TIMEOUT_MS } from '@/domain/limits';
import { sessionSchema, type Session } from '@/domain/schemas/account';
import { getServices } from '@/services/app-services';
import { callOperation, setCallScope } from '@/services/callable';
import { reportError } from '@/services/crash-reports';
import type { KeyValueStorage } from '@/services/device/device';
import { readStorageOwner, wipeUserStorage } from '@/services/user-storage';
import { createPersistedStore } from './persisted-store';
import { loadUserData, unloadUserData } from './user-data';
import { useUserSettings } from './user-settings';

const MAX_CLOCK_CORRECTION_MS = MINUTE_MS;

const sessionRecordSchema = z.object({
  session: sessionSchema.nullable().default(null),
  lastActivityAt: z.number().default(0),
});

interface AccessState {
  status: 'signedOut' | 'expired' | 'locked' | 'active';
  /** True after a sign-in or unlock, until the last route has been reopened. */
  shouldResume: boolean;
}

// The device's storage exists only after start(), so each call looks it up.
const secureStorage: KeyValueStorage = {
  getItem: (key) => getServices().device.secureStorage.getItem(key),
  setItem: (key, value) => getServices().device.secureStorage.setItem(key, value),
  removeItem: (key) => getServices().device.secureStorage.removeItem(key),
};

export const useSessionStore = createPersistedStore(
  'shaar.session',
  secureStorage,
  sessionRecordSchema,
);
export const useAccessStore = create<AccessState>(() => ({
  status: 'signedOut',
  shouldResume: false,
}));

let pendingSignOut: Promise<void> = Promise.resolve();

/** A clock that was set back counts as idle too, or it would prolong an offline session. */
export function hasIdledOut(): boolean {
  const idleMs = Date.now() - useSessionStore.getState().lastActivityAt;
  return idleMs >= SESSION_IDLE_TIMEOUT_MS || idleMs < -MAX_CLOCK_CORRECTION_MS;
}

/** Ends the session on the device at once; the server is told in the background. */
function endSession(status: 'signedOut' | 'expired'): void {
  setCallScope(null);
  useAccessStore.setState({ status });
  useSessionStore.setState({ session: null });
  unloadUserData();
  pendingSignOut = callOperation('signOut', {})
    .catch(noop)
    .then(() => signOutOfFirebase(getServices().firebase.auth))
    .catch(reportError);
}

/** Keeps the user's drafts and caches on disk for their next sign-in. */
export function expireSession(): void {
  if (useSessionStore.getState().session) endSession('expired');
}

export async function signOut(): Promise<void> {
  endSession('signedOut');
  await wipeUserStorage();
}

export async function beginSession(customToken: string, session: Session): Promise<void> {
  await pendingSignOut;
  await signInWithCustomToken(getServices().firebase.auth, customToken).catch(() => {
    throw new AppError('unreachable');
  });
  await loadUserData(session.userId);
  setCallScope({ onSessionExpired: expireSession });
  useSessionStore.setState({ session, lastActivityAt: Date.now() });
  useAccessStore.setState({ status: 'active', shouldResume: true });
}

export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const { session } = useSessionStore.getState();
  if (!session) return;
  // The iOS keychain outlives a reinstall and AsyncStorage does not, so the two must agree.
  if (session.userId !== (await readStorageOwner())) return endSession('signedOut');
  if (hasIdledOut()) return endSession('expired');

  await loadUserData(session.userId);
  setCallScope({ onSessionExpired: expireSession });
  useAccessStore.setState({
    status: useUserSettings.getState().usesBiometrics ? 'locked' : 'active',
  });
}

/** Biometrics never create a session; they only reopen one that is still valid. */
export async function unlockSession(prompt: string, cancelLabel: string): Promise<void> {
  const isAuthenticated = await getServices().device.authenticateUser(prompt, cancelLabel);
  if (hasIdledOut()) return expireSession();
  if (isAuthenticated && useAccessStore.getState().status === 'locked')
    useAccessStore.setState({ status: 'active', shouldResume: true });
}
