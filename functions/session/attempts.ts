import type { DocumentReference } from 'firebase-admin/firestore';
import { LOCKOUT_DURATION_MS, MAX_SIGN_IN_ATTEMPTS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import type { Backend } from '../backend';
import { retryOnConflict, writeIfUnchanged } from '../optimistic-writes';
import { getDeletionTime, privatePaths } from '../storage';

interface AttemptCounter {
  count: number;
  resetsAt: string;
}

export interface Reservation {
  isGranted: boolean;
  /** Set when the ID is locked, or becomes locked if this attempt fails. */
  lockedUntil: string | null;
}

function getCounterRef({ db }: Backend, loginHash: string): DocumentReference<AttemptCounter> {
  return db
    .collection(privatePaths.signInAttempts)
    .doc(loginHash) as DocumentReference<AttemptCounter>;
}

/** Counts the attempt before the secret is checked, so parallel guesses cannot exceed the limit. */
export function reserveAttempt(backend: Backend, loginHash: string): Promise<Reservation> {
  return retryOnConflict(async () => {
    const nowMs = backend.clock.now();
    const snapshot = await getCounterRef(backend, loginHash).get();
    const stored = snapshot.data();
    const counter = stored && stored.resetsAt > toInstant(nowMs) ? stored : undefined;
    if (counter && counter.count >= MAX_SIGN_IN_ATTEMPTS)
      return { isGranted: false, lockedUntil: counter.resetsAt };

    const count = (counter?.count ?? 0) + 1;
    const resetsAt = toInstant(nowMs + LOCKOUT_DURATION_MS);
    await writeIfUnchanged(backend.db.batch(), snapshot, {
      count,
      resetsAt,
      deleteAt: getDeletionTime(nowMs, 1),
    }).commit();
    return { isGranted: true, lockedUntil: count === MAX_SIGN_IN_ATTEMPTS ? resetsAt : null };
  });
}

/** Returns a reserved attempt that did not turn out to be a wrong guess. */
export async function releaseAttempt(backend: Backend, loginHash: string): Promise<void> {
  await retryOnConflict(async () => {
    const snapshot = await getCounterRef(backend, loginHash).get();
    const count = snapshot.data()?.count ?? 0;
    if (count > 0)
      await writeIfUnchanged(backend.db.batch(), snapshot, { count: count - 1 }).commit();
  });
}

export async function clearAttempts(backend: Backend, loginHash: string): Promise<void> {
  await getCounterRef(backend, loginHash).delete();
}
