import { groupBy, orderBy, uniq } from 'es-toolkit';
import { DAY_MS } from '@/domain/limits';
import { toLocalDate } from '@/domain/market/clock';
import type {
  ChainSelection,
  Derivative,
  DerivativeSeries,
  FundCategory,
  Rating,
  Recommendation,
} from '@/domain/schemas/research';
import type { Contract } from '@/domain/schemas/security';
import { FUND_CATEGORIES } from '../catalogue/fund-categories';
import { WELL_KNOWN_SECURITIES } from '../catalogue/populate';
import type { SimulatedSecurity } from '../catalogue/security';
import { hashText, sampleRange, sampleUniform } from '../random';
import type { Market } from './market';
import { buildQuote } from './quotes';

const RESEARCH_DESKS = [
  { analyst: 'Simulated Desk A', analystHe: 'דסק מדומה א׳' },
  { analyst: 'Simulated Desk B', analystHe: 'דסק מדומה ב׳' },
  { analyst: 'Simulated Desk C', analystHe: 'דסק מדומה ג׳' },
  { analyst: 'Simulated Desk D', analystHe: 'דסק מדומה ד׳' },
];
const COVERAGE_PROBABILITY = 0.65;

function rateUpside(upside: number): Rating {
  if (upside > 0.1) return 'buy';
  return upside < -0.05 ? 'sell' : 'hold';
}

export function generateRecommendations(market: Market, nowMs: number): Recommendation[] {
  const recommendations = WELL_KNOWN_SECURITIES.filter(
    ({ listing }) => listing.type === 'stock',
  ).flatMap((security) =>
    RESEARCH_DESKS.flatMap((desk, deskIndex) => {
      const { listing } = security;
      const id = `${listing.id}-${deskIndex}`;
      const seed = hashText(`${market.seed}:${id}`);
      if (sampleUniform(seed, 0) > COVERAGE_PROBABILITY) return [];
      const timeMs = nowMs - Math.floor(sampleRange(seed, 1, 1, 60)) * DAY_MS;
      const upside = sampleRange(seed, 2, -0.14, 0.32);
      const targetPrice = String(
        Number((Number(market.getPrice(security, timeMs)) * (1 + upside)).toPrecision(3)),
      );
      return {
        id,
        securityId: listing.id,
        security: listing,
        ...desk,
        rating: rateUpside(upside),
        targetPrice,
        date: toLocalDate(timeMs),
      };
    }),
  );
  return orderBy(recommendations, ['date'], ['desc']);
}

export function listFunds(market: Market, categoryId: string): SimulatedSecurity[] {
  return [...market.securities.values()].filter((security) => security.categoryId === categoryId);
}

export function listFundCategories(market: Market): FundCategory[] {
  return FUND_CATEGORIES.map(({ id, name, nameHe }) => ({
    id,
    name,
    nameHe,
    fundCount: listFunds(market, id).length,
  }));
}

type ContractSecurity = SimulatedSecurity & { contract: Contract };

function listLiveContracts(market: Market, nowMs: number): ContractSecurity[] {
  return [...market.securities.values()].filter(
    (security): security is ContractSecurity =>
      security.contract !== undefined && Date.parse(security.contract.expiresAt) > nowMs,
  );
}

export function listDerivativeSeries(market: Market, nowMs: number): DerivativeSeries[] {
  const contracts = listLiveContracts(market, nowMs).map(({ contract }) => contract);
  const contractsByUnderlying = groupBy(contracts, ({ underlying }) => underlying.id);
  return uniq(contracts.map(({ underlying }) => underlying)).map((underlying) => {
    const series = contractsByUnderlying[underlying.id] ?? [];
    return {
      underlying,
      expiries: uniq(series.map(({ expiry }) => expiry)),
      kinds: uniq(series.map(({ kind }) => kind)),
    };
  });
}

export function listDerivatives(
  market: Market,
  { underlyingId, expiry, kind }: ChainSelection,
  timeMs: number,
): Derivative[] {
  return listLiveContracts(market, timeMs)
    .filter(
      ({ contract }) =>
        contract.underlying.id === underlyingId &&
        contract.expiry === expiry &&
        contract.kind === kind,
    )
    .map((security) => {
      const { bid, ask } = buildQuote(market, security, timeMs, {
        delayed: false,
        withDepth: false,
      });
      const { strike, openInterest } = security.contract;
      return {
        id: security.listing.id,
        security: security.listing,
        underlyingId,
        expiry,
        kind,
        strike,
        bid,
        ask,
        openInterest,
      };
    })
    .sort((a, b) => Number(a.strike) - Number(b.strike));
}
