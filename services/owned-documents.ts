import { range } from 'es-toolkit';
import {
  doc,
  runTransaction,
  type DocumentReference,
  type FirestoreError,
  type Transaction,
} from 'firebase/firestore';
import { AppError, type ErrorCode } from '@/domain/contracts/errors';
import { FORMAT_VERSION } from '@/domain/limits';
import { getServices } from './app-services';
import { enforceTimeout } from './timeout';

function getReference(path: string): DocumentReference {
  return doc(getServices().firebase.firestore, path);
}

/** A transaction fails while offline, whereas a plain write would hang and commit later. */
function commitWrite(write: (transaction: Transaction) => Promise<unknown>): Promise<unknown> {
  return enforceTimeout(runTransaction(getServices().firebase.firestore, write)).catch(
    (error: AppError | FirestoreError) => {
      throw error instanceof AppError
        ? error
        : new AppError(error.code === 'permission-denied' ? 'forbidden' : 'unreachable');
    },
  );
}

export interface SlotCollection {
  path: string;
  slotCount: number;
  limitError: ErrorCode;
}

/** Creates a document in the first free numbered slot, safely against another device. */
export function createInFreeSlot(
  { path, slotCount, limitError }: SlotCollection,
  occupiedSlots: readonly string[],
  data: object,
): Promise<unknown> {
  const candidates = range(slotCount)
    .map(String)
    .filter((slot) => !occupiedSlots.includes(slot));
  return commitWrite(async (transaction) => {
    for (const slot of candidates) {
      const snapshot = await transaction.get(getReference(`${path}/${slot}`));
      if (!snapshot.exists())
        return transaction.set(getReference(`${path}/${slot}`), {
          ...data,
          formatVersion: FORMAT_VERSION,
        });
    }
    throw new AppError(limitError);
  });
}

/** `getChanges` receives the server's current data, so edits from two devices both apply. */
export function updateDocument<Data extends object>(
  path: string,
  getChanges: (current: Data) => Partial<Data>,
): Promise<unknown> {
  return commitWrite(async (transaction) => {
    const current = (await transaction.get(getReference(path))).data() as Data | undefined;
    if (!current) throw new AppError('notFound');
    transaction.set(getReference(path), getChanges(current), { merge: true });
  });
}

export function mergeDocument(path: string, changes: object): Promise<unknown> {
  return commitWrite(async (transaction) =>
    transaction.set(
      getReference(path),
      { ...changes, formatVersion: FORMAT_VERSION },
      { merge: true },
    ),
  );
}

export function deleteDocument(path: string): Promise<unknown> {
  return commitWrite(async (transaction) => transaction.delete(getReference(path)));
}
