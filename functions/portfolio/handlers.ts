import { indexQuotes } from '@/domain/market/quotes';
import { listValuationIds } from '@/domain/money/exchange-rate';
import { trimUnfundedDays } from '@/domain/portfolio/performance';
import { valuePosition } from '@/domain/portfolio/valuation';
import { assertAccountAccess, type Handler } from '../callables/context';
import { fetchQuotes } from '../market/fetch-quotes';

export const getPortfolio: Handler<'getPortfolio'> = async (context, { accountId }) => {
  assertAccountAccess(context, accountId);
  const { trading, customerId, delayed } = context;
  const [accounts, positions] = await Promise.all([
    trading.getAccounts({ customerId }),
    trading.getPositions({ customerId, accountId, delayed }),
  ]);
  const quotes = await fetchQuotes(
    context,
    listValuationIds(positions.map(({ security }) => security)),
  );

  const quotesById = indexQuotes(quotes);
  const holdings = positions.map((position) => {
    const valuation = valuePosition(position, quotesById);
    return {
      ...position,
      accountId,
      securityId: position.security.id,
      marketValue: valuation?.marketValue ?? null,
      unrealisedPnl: valuation?.unrealised.total ?? null,
    };
  });
  return { accounts, holdings, quotes };
};

export const getPerformance: Handler<'getPerformance'> = async (context, { accountId, period }) => {
  assertAccountAccess(context, accountId);
  const { trading, customerId, delayed } = context;
  return trimUnfundedDays(
    await trading.getValueHistory({ customerId, accountId, period, delayed }),
  );
};

export const getYearSummary: Handler<'getYearSummary'> = async (context, { accountId }) => {
  assertAccountAccess(context, accountId);
  return context.trading.getYearSummary({ customerId: context.customerId, accountId });
};

export const getExecutions: Handler<'getExecutions'> = async (context, { accountId }) => {
  assertAccountAccess(context, accountId);
  return context.trading.getExecutions({ customerId: context.customerId, accountId });
};
