import type { WriteBatch } from 'firebase-admin/firestore';
import { toInstant } from '@/domain/market/clock';
import type { CallContext } from './callables/context';
import { addFormatVersion, privatePaths } from './storage';

interface AuditEntry {
  action: 'signIn' | 'verifyCode' | 'signOut' | 'submitOrder' | 'cancelOrder' | 'modifyOrder';
  userId: string | null;
  details: object;
}

/** Appends an audit record and commits `batch`, so that the record and its writes are atomic. */
export async function recordAudit(
  context: CallContext,
  entry: AuditEntry,
  batch: WriteBatch = context.db.batch(),
): Promise<void> {
  const { db, clock, requestId, ipAddress } = context;
  const record = addFormatVersion({ ...entry, requestId, ipAddress, time: toInstant(clock.now()) });
  await batch.create(db.collection(privatePaths.auditLog).doc(), record).commit();
}
