import { uniq } from 'es-toolkit';
import type { Quote } from '@/domain/schemas/quote';
import type { SessionContext } from '../callables/context';

/** Fetches quotes from the feed that the session is entitled to. */
export async function fetchQuotes(
  { trading, delayed }: SessionContext,
  securityIds: string[],
  { withDepth = false } = {},
): Promise<Quote[]> {
  if (securityIds.length === 0) return [];
  return trading.getQuotes({ securityIds: uniq(securityIds), delayed, withDepth });
}
