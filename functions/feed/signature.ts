import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@/domain/limits';

export const TIMESTAMP_HEADER = 'x-bank-timestamp';
export const SIGNATURE_HEADER = 'x-bank-signature';
const REPLAY_WINDOW_MS = 5 * MINUTE_MS;

export interface FeedMessage {
  rawBody: Buffer;
  /** Milliseconds since the epoch. */
  timestamp: string;
  signature: string;
}

export function signFeedBody(secret: string, timestamp: string, rawBody: Buffer | string): string {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest('hex');
}

export function isAuthentic(
  { rawBody, timestamp, signature }: FeedMessage,
  secret: string,
  nowMs: number,
): boolean {
  const expected = Buffer.from(signFeedBody(secret, timestamp, rawBody));
  const received = Buffer.from(signature);
  const isFresh = Math.abs(nowMs - Number(timestamp)) <= REPLAY_WINDOW_MS;
  return isFresh && received.length === expected.length && timingSafeEqual(received, expected);
}
