import { randomUUID } from 'node:crypto';
import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import { AppError } from '@/domain/contracts/errors';
import { paths } from '@/domain/contracts/firestore-paths';
import { SESSION_IDLE_TIMEOUT_MS, SESSION_MAX_DURATION_MS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import type { Customer, Session } from '@/domain/schemas/account';
import type { Backend } from '../backend';
import { addFormatVersion, getDeletionTime } from '../storage';

export interface SessionDocument extends Pick<Session, 'userId' | 'accountIds' | 'realtimeQuotes'> {
  expiresAt: Timestamp;
  maxExpiresAt: Timestamp;
  revoked: boolean;
}

function getSessions({ db }: Backend): CollectionReference<SessionDocument> {
  return db.collection(paths.sessions) as CollectionReference<SessionDocument>;
}

export async function openSession(
  backend: Backend,
  { customerId, accountIds, realtimeQuotes }: Customer,
): Promise<Session> {
  const nowMs = backend.clock.now();
  const sessionId = randomUUID();
  const access = { userId: customerId, accountIds, realtimeQuotes };
  await getSessions(backend)
    .doc(sessionId)
    .create(
      addFormatVersion({
        ...access,
        expiresAt: Timestamp.fromMillis(nowMs + SESSION_IDLE_TIMEOUT_MS),
        maxExpiresAt: Timestamp.fromMillis(nowMs + SESSION_MAX_DURATION_MS),
        revoked: false,
        deleteAt: getDeletionTime(nowMs, 2),
      }),
    );
  return { ...access, sessionId, expiresAt: toInstant(nowMs + SESSION_IDLE_TIMEOUT_MS) };
}

export async function requireLiveSession(
  backend: Backend,
  userId: string,
  sessionId: string,
): Promise<SessionDocument> {
  const session = (await getSessions(backend).doc(sessionId).get()).data();
  if (
    session?.userId !== userId ||
    session.revoked ||
    session.expiresAt.toMillis() <= backend.clock.now()
  ) {
    throw new AppError('sessionExpired');
  }
  return session;
}

/** Moves the expiry to one idle timeout after the last touch, which was `idleMs` ago. */
export async function extendSession(
  backend: Backend,
  sessionId: string,
  session: SessionDocument,
  idleMs: number,
): Promise<string> {
  const idleExpiryMs = Math.max(
    backend.clock.now() - idleMs + SESSION_IDLE_TIMEOUT_MS,
    session.expiresAt.toMillis(),
  );
  const expiresAtMs = Math.min(idleExpiryMs, session.maxExpiresAt.toMillis());
  await getSessions(backend)
    .doc(sessionId)
    .update({ expiresAt: Timestamp.fromMillis(expiresAtMs) });
  return toInstant(expiresAtMs);
}

export async function revokeSession(backend: Backend, sessionId: string): Promise<void> {
  await getSessions(backend).doc(sessionId).update({ revoked: true });
}

/** Expiry alone does not stop an open listener; a change to the session document does. */
export async function revokeExpiredSessions(backend: Backend): Promise<void> {
  const expired = await getSessions(backend)
    .where('revoked', '==', false)
    .where('expiresAt', '<=', Timestamp.fromMillis(backend.clock.now()))
    .get();
  await Promise.all(expired.docs.map(({ id }) => revokeSession(backend, id)));
}

export async function updateSessionAccess(
  backend: Backend,
  { customerId, accountIds, realtimeQuotes }: Customer,
): Promise<void> {
  const sessions = await getSessions(backend)
    .where('userId', '==', customerId)
    .where('revoked', '==', false)
    .get();
  await Promise.all(sessions.docs.map(({ ref }) => ref.update({ accountIds, realtimeQuotes })));
}
