import { QUOTE_LEASE_MS } from '@/domain/limits';
import { getDisplayChannel } from '@/domain/market/quote-channels';
import { listValuationIds } from '@/domain/money/exchange-rate';
import type { Handler } from '../callables/context';
import { fetchQuotes } from './fetch-quotes';

export const watchBoard: Handler<'watchBoard'> = ({ trading, delayed }) =>
  trading.subscribeBoard({ delayed, leaseMs: QUOTE_LEASE_MS });

export const watchQuotes: Handler<'watchQuotes'> = async (context, { view, securityIds }) => {
  const channel = getDisplayChannel(view, !context.delayed);
  const [quotes] = await Promise.all([
    fetchQuotes(context, securityIds, { withDepth: view === 'detail' }),
    context.trading.subscribeQuotes({ channel, securityIds, leaseMs: QUOTE_LEASE_MS }),
  ]);
  return { quotes };
};

export const getSecurity: Handler<'getSecurity'> = async (context, { securityId }) => {
  const { trading, delayed } = context;
  const [instrument, bars, recommendations] = await Promise.all([
    trading.getInstrument({ securityId, delayed }),
    trading.getBars({ securityId, period: '1D', delayed }),
    trading.getRecommendations({ securityId }),
  ]);
  const { listing, contract } = instrument;
  const listings = contract ? [listing, contract.underlying] : [listing];
  const quotes = await fetchQuotes(context, listValuationIds(listings), { withDepth: true });

  const quote = quotes.find((candidate) => candidate.securityId === securityId);
  const security = {
    ...listing,
    lastPrice: quote?.lastPrice ?? null,
    changePct: quote?.changePct ?? null,
    updatedAt: quote?.time ?? null,
  };
  return { security, instrument, bars, recommendations, quotes };
};

export const getListings: Handler<'getListings'> = async (context, { securityIds }) => {
  const { trading, delayed } = context;
  const [listings, sparklines, quotes] = await Promise.all([
    trading.getListings({ securityIds }),
    trading.getSparklines({ securityIds, delayed }),
    fetchQuotes(context, securityIds),
  ]);
  return { listings, sparklines, quotes };
};

export const getBars: Handler<'getBars'> = ({ trading, delayed }, request) =>
  trading.getBars({ ...request, delayed });

export const getCataloguePage: Handler<'getCataloguePage'> = ({ trading }, request) =>
  trading.getCataloguePage(request);

export const getFundCategories: Handler<'getFundCategories'> = ({ trading }) =>
  trading.getFundCategories({});

export const getFunds: Handler<'getFunds'> = ({ trading }, request) => trading.getFunds(request);

export const getDerivativeSeries: Handler<'getDerivativeSeries'> = ({ trading }) =>
  trading.getDerivativeSeries({});

export const getDerivatives: Handler<'getDerivatives'> = async (context, selection) => {
  const derivatives = await context.trading.getDerivatives({
    ...selection,
    delayed: context.delayed,
  });
  const quotes = await fetchQuotes(context, [
    selection.underlyingId,
    ...derivatives.map(({ id }) => id),
  ]);
  return { derivatives, quotes };
};

export const getRecommendations: Handler<'getRecommendations'> = async (context) => {
  const recommendations = await context.trading.getRecommendations({ securityId: null });
  const quotes = await fetchQuotes(
    context,
    recommendations.map(({ securityId }) => securityId),
  );
  return { recommendations, quotes };
};
