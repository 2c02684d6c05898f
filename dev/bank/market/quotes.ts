import Big from 'big.js';
import { toInstant } from '@/domain/market/clock';
import { computeChangePct, roundPrice, type Decimal } from '@/domain/money/decimal';
import { getNextTick, getPreviousTick } from '@/domain/orders/ticks';
import type { Depth, DepthLevel, Quote } from '@/domain/schemas/quote';
import type { SimulatedSecurity } from '../catalogue/security';
import { hashText, sampleRange } from '../random';
import { findLatestSession } from './calendars';
import type { Market } from './market';
import { getTradingRules } from './rules';

export const DEPTH_LEVEL_COUNT = 5;

function hasOrderBook({ listing }: SimulatedSecurity): boolean {
  return getTradingRules(listing).orderTypes.includes('limit');
}

/** A listing loaded without a price has none; it is never shown as zero. */
export function hasPrice({ basePrice, contract }: SimulatedSecurity): boolean {
  return basePrice > 0 || contract !== undefined;
}

/** The best ask is the last price and the best bid is one tick below it. */
export function generateDepth(
  security: SimulatedSecurity,
  lastPrice: Decimal,
  timeMs: number,
  levelCount: number,
): Depth {
  if (!hasOrderBook(security)) return { bids: [], asks: [] };
  const { tickTable } = getTradingRules(security.listing);

  function generateSide(
    bestPrice: Decimal | null,
    getNextPrice: (price: Decimal) => Decimal | null,
  ): DepthLevel[] {
    const levels: DepthLevel[] = [];
    for (
      let price = bestPrice;
      price !== null && levels.length < levelCount;
      price = getNextPrice(price)
    ) {
      const value =
        sampleRange(hashText(security.listing.id + price), Math.floor(timeMs / 3000), 1500, 6000) *
        2 ** levels.length;
      levels.push({ price, size: Math.ceil(value / Number(price)) });
    }
    return levels;
  }

  return {
    bids: generateSide(getPreviousTick(tickTable, lastPrice), (price) =>
      getPreviousTick(tickTable, price),
    ),
    asks: generateSide(lastPrice, (price) => getNextTick(tickTable, price)),
  };
}

export function getDailyVolume(security: SimulatedSecurity, date: string): number {
  if (!hasOrderBook(security)) return 0;
  const activity = sampleRange(hashText(security.listing.id + date), 0, 0.05, 1);
  return Math.floor(
    activity * (security.contract?.openInterest ?? 120_000_000 / security.basePrice),
  );
}

/** Returns the price at `timeMs`, restated for the splits up to `asOfMs`. */
export function getAdjustedPrice(
  market: Market,
  security: SimulatedSecurity,
  timeMs: number,
  asOfMs: number,
): Decimal {
  const price = market.getPrice(security, timeMs);
  const ratio = market.getSplitRatio(security.listing.id, timeMs, asOfMs);
  return ratio === 1 ? price : roundPrice(Big(price).div(ratio));
}

export function buildQuote(
  market: Market,
  security: SimulatedSecurity,
  timeMs: number,
  { delayed, withDepth }: { delayed: boolean; withDepth: boolean },
): Quote {
  const { listing } = security;
  const priceTimeMs = market.getPriceTime(security, timeMs);
  const identity = { securityId: listing.id, time: toInstant(priceTimeMs), delayed };
  if (!hasPrice(security)) {
    return {
      ...identity,
      lastPrice: null,
      previousClose: null,
      changePct: null,
      bid: null,
      ask: null,
      bidSize: 0,
      askSize: 0,
      volume: 0,
    };
  }

  const lastPrice = market.getPrice(security, timeMs);
  const previousClose = getAdjustedPrice(
    market,
    security,
    market.getPreviousCloseTime(listing, timeMs),
    timeMs,
  );
  const depth = generateDepth(security, lastPrice, priceTimeMs, withDepth ? DEPTH_LEVEL_COUNT : 1);
  const session = findLatestSession(market.getSchedule(listing), timeMs);
  const elapsedFraction = Math.min(
    (priceTimeMs - session.openMs) / (session.closeMs - session.openMs),
    1,
  );
  return {
    ...identity,
    lastPrice,
    previousClose,
    changePct: computeChangePct(lastPrice, previousClose),
    bid: depth.bids[0]?.price ?? null,
    ask: depth.asks[0]?.price ?? null,
    bidSize: depth.bids[0]?.size ?? 0,
    askSize: depth.asks[0]?.size ?? 0,
    volume: Math.floor(getDailyVolume(security, session.date) * elapsedFraction),
    ...(withDepth && { depth }),
  };
}
