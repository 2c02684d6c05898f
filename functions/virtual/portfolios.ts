import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { paths } from '@/domain/contracts/firestore-paths';
import { indexQuotes } from '@/domain/market/quotes';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { currencySchema } from '@/domain/schemas/primitives';
import type { QuoteMap } from '@/domain/schemas/quote';
import type { VirtualPortfolio } from '@/domain/schemas/virtual';
import type { PortfolioChange } from '@/domain/virtual/corporate-actions';
import type { SessionContext } from '../callables/context';
import { fetchQuotes } from '../market/fetch-quotes';
import { addFormatVersion } from '../storage';

const RATE_IDS = currencySchema.options.flatMap((currency) => listValuationIds([], currency));

export function getPortfolios({
  db,
  customerId,
}: SessionContext): CollectionReference<VirtualPortfolio> {
  return db.collection(
    paths.virtualPortfolios(customerId),
  ) as CollectionReference<VirtualPortfolio>;
}

export function getTrades(
  { db, customerId }: SessionContext,
  portfolioId: string,
): CollectionReference {
  return db.collection(paths.virtualTrades(customerId, portfolioId));
}

export function writeChange(
  context: SessionContext,
  transaction: Transaction,
  { portfolio, trades }: PortfolioChange,
): void {
  transaction.set(getPortfolios(context).doc(portfolio.id), addFormatVersion(portfolio));
  for (const trade of trades)
    transaction.set(getTrades(context, portfolio.id).doc(trade.id), addFormatVersion(trade));
}

/** Fetches the quotes of `securityIds` together with every exchange rate. */
export async function fetchPricing(
  context: SessionContext,
  securityIds: string[],
): Promise<QuoteMap> {
  return indexQuotes(await fetchQuotes(context, [...securityIds, ...RATE_IDS]));
}
