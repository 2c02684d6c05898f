import { AppError } from '@/domain/contracts/errors';
import { MAX_VIRTUAL_PORTFOLIOS, MAX_VIRTUAL_POSITIONS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import { TA_125_ID } from '@/domain/market/quotes';
import type { Position } from '@/domain/schemas/account';
import type { VirtualPortfolio, VirtualTrade } from '@/domain/schemas/virtual';
import { copyHoldings, isCopyable } from '@/domain/virtual/copy-holdings';
import { applyCorporateActions } from '@/domain/virtual/corporate-actions';
import { applyVirtualTrade, findTradeRefusal, getTradePricing } from '@/domain/virtual/ledger';
import { assertAccountAccess, type Handler, type SessionContext } from '../callables/context';
import { CONTENDED_TRANSACTION } from '../storage';
import { fetchPricing, getPortfolios, getTrades, writeChange } from './portfolios';

async function fetchCopyableHoldings(
  context: SessionContext,
  accountId: string,
): Promise<Position[]> {
  assertAccountAccess(context, accountId);
  const { trading, customerId, delayed } = context;
  const holdings = (await trading.getPositions({ customerId, accountId, delayed })).filter(
    isCopyable,
  );
  if (holdings.length > MAX_VIRTUAL_POSITIONS) throw new AppError('positionLimit');
  return holdings;
}

export const createVirtualPortfolio: Handler<'createVirtualPortfolio'> = async (
  context,
  { portfolioId, accountId, ...settings },
) => {
  const holdings = accountId ? await fetchCopyableHoldings(context, accountId) : [];
  const quotes = await fetchPricing(context, [
    TA_125_ID,
    ...holdings.map(({ security }) => security.id),
  ]);
  const empty: VirtualPortfolio = {
    ...settings,
    id: portfolioId,
    cash: settings.startCash,
    positions: [],
    benchmarkStart: quotes.get(TA_125_ID)?.lastPrice ?? null,
    createdAt: toInstant(context.clock.now()),
  };
  const change = copyHoldings(empty, holdings, quotes);

  return context.db.runTransaction(async (transaction) => {
    const existing = await transaction.get(getPortfolios(context));
    const earlierAttempt = existing.docs.find(({ id }) => id === portfolioId);
    if (earlierAttempt) return earlierAttempt.data();
    if (existing.size >= MAX_VIRTUAL_PORTFOLIOS) throw new AppError('portfolioLimit');
    writeChange(context, transaction, change);
    return change.portfolio;
  }, CONTENDED_TRANSACTION);
};

export const placeVirtualTrade: Handler<'placeVirtualTrade'> = async (
  context,
  { tradeId, ...terms },
) => {
  const { trading, delayed } = context;
  const { portfolioId, securityId } = terms;
  const [instrument, quotes] = await Promise.all([
    trading.getInstrument({ securityId, delayed }),
    fetchPricing(context, [securityId]),
  ]);
  // Fetched after the quote, so that a price that reflects a split never arrives without the split.
  const actions = await trading.getCorporateActions({ securityIds: [securityId], delayed });

  return context.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(getPortfolios(context).doc(portfolioId))).data();
    if (!stored) throw new AppError('notFound');
    const earlierAttempt = await transaction.get(getTrades(context, portfolioId).doc(tradeId));
    if (earlierAttempt.exists) return earlierAttempt.data() as VirtualTrade;

    const { price, rate, priceTime } = getTradePricing(
      instrument.listing,
      quotes,
      stored.baseCurrency,
    );
    const adjusted = applyCorporateActions(
      stored,
      actions.filter(({ time }) => time <= priceTime),
      quotes,
    );
    const trade: VirtualTrade = {
      ...terms,
      id: tradeId,
      security: instrument.listing,
      kind: 'trade',
      price,
      rate,
      time: toInstant(context.clock.now()),
    };
    const refusal = findTradeRefusal(adjusted.portfolio, instrument, trade);
    if (refusal) throw new AppError(refusal);

    const portfolio = applyVirtualTrade(adjusted.portfolio, trade, priceTime);
    writeChange(context, transaction, { portfolio, trades: [...adjusted.trades, trade] });
    return trade;
  }, CONTENDED_TRANSACTION);
};

export const deleteVirtualPortfolio: Handler<'deleteVirtualPortfolio'> = async (
  context,
  { portfolioId },
) => {
  // The portfolio goes first, so that a concurrent trade fails instead of leaving an orphan.
  await getPortfolios(context).doc(portfolioId).delete();
  await context.db.recursiveDelete(getTrades(context, portfolioId));
  return {};
};

/** Applies outstanding splits and expiries, and returns the quotes that value every portfolio. */
export const adjustVirtualPortfolios: Handler<'adjustVirtualPortfolios'> = async (context) => {
  const { docs } = await getPortfolios(context).get();
  const securityIds = [
    ...new Set(docs.flatMap((doc) => doc.data().positions.map(({ security }) => security.id))),
  ];
  const quotes = await fetchPricing(context, [TA_125_ID, ...securityIds]);
  const actions = await context.trading.getCorporateActions({
    securityIds,
    delayed: context.delayed,
  });

  const affected = docs.filter(
    (doc) => applyCorporateActions(doc.data(), actions, quotes).trades.length > 0,
  );
  for (const { ref } of affected) {
    await context.db.runTransaction(async (transaction) => {
      const portfolio = (await transaction.get(ref)).data();
      if (portfolio)
        writeChange(context, transaction, applyCorporateActions(portfolio, actions, quotes));
    });
  }
  return { quotes: [...quotes.values()] };
};
