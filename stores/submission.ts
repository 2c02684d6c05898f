import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { SubmissionResult } from '@/domain/contracts/app-operations';
import { getErrorCode, type ErrorCode } from '@/domain/contracts/errors';
import type { Listing } from '@/domain/schemas/security';
import { callOperation } from '@/services/callable';
import { reportError, setCrashTag } from '@/services/crash-reports';
import {
  clearPendingOrderKey,
  readPendingOrderKey,
  savePendingOrderKey,
} from '@/services/pending-order-key';
import { discardDraft, getDraftKey, useReviewStore } from './drafts';

export interface Submission {
  userId: string;
  clientOrderKey: string;
  /** Null while the request is in flight. */
  result: SubmissionResult | null;
  /** Absent after a restart. */
  security?: Listing;
  errorCode?: ErrorCode;
}

export const useSubmissionStore = create<{
  submission: Submission | null;
  hasUnseenResult: boolean;
}>(() => ({ submission: null, hasUnseenResult: false }));

export function isUnresolved(submission: Submission | null): boolean {
  return (
    submission !== null && (submission.result === null || submission.result.outcome === 'unknown')
  );
}

async function applyResult(
  clientOrderKey: string,
  result: SubmissionResult,
  errorCode?: ErrorCode,
): Promise<void> {
  const { submission } = useSubmissionStore.getState();
  if (submission?.clientOrderKey !== clientOrderKey || !isUnresolved(submission)) return;
  useSubmissionStore.setState({
    submission: { ...submission, result, errorCode: errorCode ?? submission.errorCode },
    hasUnseenResult: result.outcome !== 'unknown',
  });
  if (result.outcome === 'placed') {
    setCrashTag('orderNumber', result.order.orderNumber);
    discardDraft(getDraftKey(result.order.securityId));
  }
  if (result.outcome !== 'unknown') await clearPendingOrderKey(submission.userId);
}

/**
 * Sends the reviewed order once. Taking the review and claiming the store are synchronous,
 * so a second tap finds nothing to send.
 */
export async function submitReviewedOrder(userId: string): Promise<void> {
  const { review } = useReviewStore.getState();
  if (!review || isUnresolved(useSubmissionStore.getState().submission)) return;
  const clientOrderKey = randomUUID();
  useReviewStore.setState({ review: null });
  useSubmissionStore.setState({
    submission: { userId, clientOrderKey, result: null, security: review.instrument.listing },
  });

  try {
    await savePendingOrderKey(userId, clientOrderKey);
  } catch (error) {
    reportError(error);
    return applyResult(clientOrderKey, { outcome: 'notPlaced' }, 'internal');
  }
  // No failure proves that the order was not placed; only resolveOrder can.
  await callOperation('submitOrder', { clientOrderKey, terms: review.terms }).then(
    (result) => applyResult(clientOrderKey, result),
    (error: unknown) => applyResult(clientOrderKey, { outcome: 'unknown' }, getErrorCode(error)),
  );
}

/** Asks what became of an order whose outcome is unknown. It never sends the order again. */
export async function resolveSubmission(clientOrderKey: string): Promise<SubmissionResult> {
  const result = await callOperation('resolveOrder', { clientOrderKey });
  await applyResult(clientOrderKey, result);
  return result;
}

export async function restoreSubmission(userId: string): Promise<void> {
  const clientOrderKey = await readPendingOrderKey(userId);
  useSubmissionStore.setState({
    submission: clientOrderKey ? { userId, clientOrderKey, result: { outcome: 'unknown' } } : null,
  });
}
