import { Timestamp, type GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS, FORMAT_VERSION } from '@/domain/limits';

/** Collections that no client can read or write. */
export const privatePaths = {
  users: 'users',
  signInAttempts: 'signInAttempts',
  codeChallenges: 'codeChallenges',
  orderKeys: 'orderKeys',
  armedAlerts: 'armedAlerts',
  auditLog: 'auditLog',
  reconciliation: 'system/reconciliation',
};

/** For transactions on a document that parallel requests contend for. */
export const CONTENDED_TRANSACTION = { maxAttempts: 15 };

export function hasErrorStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return statuses.some((status) => status === (error as { code?: unknown }).code);
}

export function addFormatVersion<Data extends object>(
  data: Data,
): Data & { formatVersion: number } {
  return { ...data, formatVersion: FORMAT_VERSION };
}

/** Returns the `deleteAt` value for the TTL policies in firestore.indexes.json. */
export function getDeletionTime(nowMs: number, retentionDays: number): Timestamp {
  return Timestamp.fromMillis(nowMs + retentionDays * DAY_MS);
}
