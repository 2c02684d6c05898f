import { GrpcStatus } from 'firebase-admin/firestore';
import { hasErrorStatus } from '../storage';

const MAX_ATTEMPTS = 20;
const CONFLICT_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/**
 * Repeats a read-then-write whose precondition failed. A command's reply and its feed event
 * usually race on one order; two transactions would deadlock there and back off for a second.
 */
export async function retryOnConflict<Result>(write: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await write();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !hasErrorStatus(error, ...CONFLICT_STATUSES)) throw error;
    }
  }
}
