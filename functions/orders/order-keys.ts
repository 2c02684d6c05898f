import { createHash } from 'node:crypto';
import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { AppError } from '@/domain/contracts/errors';
import { toInstant } from '@/domain/market/clock';
import { serialiseTerms } from '@/domain/orders/fingerprint';
import type { OrderTerms } from '@/domain/schemas/order';
import { recordAudit } from '../audit';
import type { Backend } from '../backend';
import type { SessionContext } from '../callables/context';
import { addFormatVersion, getDeletionTime, hasErrorStatus, privatePaths } from '../storage';

export interface OrderKey {
  customerId: string;
  clientOrderKey: string;
}

type KeyOutcome = { state: 'placed'; orderId: string } | { state: 'sending' | 'notPlaced' };
export type KeyRecord = OrderKey & KeyOutcome & { termsHash?: string };

const KEY_RETENTION_DAYS = 100;

export function getKeyRef(
  { db }: Backend,
  { customerId, clientOrderKey }: OrderKey,
): DocumentReference<KeyRecord> {
  return db
    .collection(privatePaths.orderKeys)
    .doc(`${customerId}_${clientOrderKey}`) as DocumentReference<KeyRecord>;
}

export function buildKeyRecord(
  { clock }: Backend,
  { customerId, clientOrderKey }: OrderKey,
  outcome: KeyOutcome,
): KeyRecord {
  return addFormatVersion({
    customerId,
    clientOrderKey,
    ...outcome,
    deleteAt: getDeletionTime(clock.now(), KEY_RETENTION_DAYS),
  });
}

/**
 * Claims the key and returns null, or returns the record of an earlier claim.
 * Throws keyReused when the earlier claim had other terms.
 */
export async function claimKey(
  context: SessionContext,
  key: OrderKey,
  terms: OrderTerms,
): Promise<KeyRecord | null> {
  const keyRef = getKeyRef(context, key);
  const termsHash = createHash('sha256').update(serialiseTerms(terms)).digest('hex');
  const claim = {
    ...buildKeyRecord(context, key, { state: 'sending' }),
    termsHash,
    claimedAt: toInstant(context.clock.now()),
  };
  const details = { clientOrderKey: key.clientOrderKey, terms };
  try {
    await recordAudit(
      context,
      { action: 'submitOrder', userId: key.customerId, details },
      context.db.batch().create(keyRef, claim),
    );
    return null;
  } catch (error) {
    const isClaimed = hasErrorStatus(error, GrpcStatus.ALREADY_EXISTS);
    const earlier = isClaimed ? (await keyRef.get()).data() : undefined;
    if (!earlier) throw error;
    if (earlier.termsHash && earlier.termsHash !== termsHash) throw new AppError('keyReused');
    return earlier;
  }
}

export async function markNotPlaced(backend: Backend, key: OrderKey): Promise<void> {
  await getKeyRef(backend, key).set(buildKeyRecord(backend, key, { state: 'notPlaced' }), {
    merge: true,
  });
}
