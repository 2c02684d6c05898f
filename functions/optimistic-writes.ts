import { GrpcStatus, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { addFormatVersion, hasErrorStatus } from './storage';

// For documents that requests routinely race on, such as an order or an attempt counter.
// Two transactions would deadlock there and back off for seconds; a precondition fails at once.

const MAX_ATTEMPTS = 20;
const CONFLICT_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** Adds a write that fails the batch unless the document is as of `updateTime`, or absent without one. */
export function writeIfUnchanged(
  batch: WriteBatch,
  { ref, updateTime }: Pick<DocumentSnapshot, 'ref' | 'updateTime'>,
  data: object,
): WriteBatch {
  return updateTime
    ? batch.update(ref, addFormatVersion(data), { lastUpdateTime: updateTime })
    : batch.create(ref, addFormatVersion(data));
}

export async function retryOnConflict<Result>(
  readAndWrite: (attempt: number) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await readAndWrite(attempt);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !hasErrorStatus(error, ...CONFLICT_STATUSES)) throw error;
    }
  }
}
