import { createHmac } from 'node:crypto';
import type { Backend } from '../backend';

/** Login IDs and codes are short, so an unkeyed hash of either could be reversed by search. */
export function computeKeyedHash({ getHashKey }: Backend, ...parts: string[]): string {
  return createHmac('sha256', getHashKey()).update(JSON.stringify(parts)).digest('hex');
}
