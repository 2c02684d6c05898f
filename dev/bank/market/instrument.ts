import { mapValues } from 'es-toolkit';
import { DAY_MS } from '@/domain/limits';
import { toInstant, toLocalDate } from '@/domain/market/clock';
import { computeChangePct, sortDescending } from '@/domain/money/decimal';
import type { Fund } from '@/domain/schemas/research';
import type { Calendar, Instrument, KeyData, Listing } from '@/domain/schemas/security';
import type { SimulatedSecurity } from '../catalogue/security';
import { hashText, sampleRange } from '../random';
import { buildBars } from './bars';
import { findNextCutOff, findNextSession, TIME_ZONES } from './calendars';
import type { Market } from './market';
import { YEAR_MS } from './price-path';
import { hasPrice } from './quotes';
import { getTradingRules } from './rules';

const CALENDAR_SESSION_COUNT = 3;

export function buildCalendar(
  market: Market,
  listing: Pick<Listing, 'id' | 'exchange' | 'type'>,
  nowMs: number,
): Calendar {
  const sessions: Calendar['sessions'] = [];
  let timeMs = nowMs;
  while (sessions.length < CALENDAR_SESSION_COUNT) {
    const { date, preOpenMs, openMs, preCloseMs, closeMs } = findNextSession(
      market.getSchedule(listing),
      timeMs,
    );
    sessions.push({
      date,
      preOpensAt: toInstant(preOpenMs),
      opensAt: toInstant(openMs),
      preClosesAt: toInstant(preCloseMs),
      closesAt: toInstant(closeMs),
    });
    timeMs = closeMs;
  }
  return { exchange: listing.exchange, timeZone: TIME_ZONES[listing.exchange], sessions };
}

/** A fund that is younger than a period has no return for it. */
export function describeFund(market: Market, security: SimulatedSecurity, timeMs: number): Fund {
  const seed = hashText(security.listing.id);
  const closeMs = market.getPreviousCloseTime(security.listing, timeMs);
  const closePrice = market.getPrice(security, closeMs);
  const inceptionMs = timeMs - sampleRange(seed, 1, 0.2, 14) * YEAR_MS;
  const periodStarts = {
    '1M': closeMs - 30 * DAY_MS,
    YTD: Date.parse(toLocalDate(timeMs).slice(0, 4)) - DAY_MS / 2,
    '1Y': closeMs - YEAR_MS,
    '3Y': closeMs - 3 * YEAR_MS,
  };
  return {
    security: security.listing,
    managementFeePct: sampleRange(
      seed,
      2,
      0.05,
      0.25 + Math.min(security.volatility, 0.2) * 9,
    ).toFixed(2),
    returns: mapValues(periodStarts, (startMs) =>
      startMs < inceptionMs
        ? null
        : computeChangePct(closePrice, market.getPrice(security, startMs)),
    ),
  };
}

/** Uses the textbook approximations of yield to maturity and of a par bond's duration. */
function describeBond(
  bond: NonNullable<SimulatedSecurity['bond']>,
  price: number,
  timeMs: number,
): KeyData {
  const years = Math.max((Date.parse(bond.maturity) - timeMs) / YEAR_MS, 0.01);
  const coupon = Number(bond.couponPct) / 100;
  const annualYield = (coupon + (1 - price) / years) / ((1 + price) / 2);
  const duration = coupon === 0 ? years : (1 - (1 + coupon) ** -years) / coupon;
  return { ...bond, yieldPct: (annualYield * 100).toFixed(2), durationYears: duration.toFixed(2) };
}

function buildKeyData(
  market: Market,
  security: SimulatedSecurity,
  timeMs: number,
  nowMs: number,
): KeyData {
  const { listing, bond, basePrice } = security;
  if (!hasPrice(security) || security.contract) return {};
  if (listing.type === 'fund') {
    const { managementFeePct, returns } = describeFund(market, security, timeMs);
    return {
      managementFeePct,
      returns,
      cutOffAt: toInstant(findNextCutOff(market.getSchedule(listing), nowMs)),
    };
  }

  const price = Number(market.getPrice(security, timeMs));
  if (bond) return describeBond(bond, price, timeMs);

  const seed = hashText(listing.id);
  const extremes = sortDescending(
    buildBars(market, security, '1Y', timeMs).flatMap((bar) => [bar.h, bar.l]),
    (extreme) => extreme,
  );
  const yearRange = { yearHigh: extremes[0], yearLow: extremes.at(-1) };
  if (listing.type === 'etf')
    return { ...yearRange, managementFeePct: sampleRange(seed, 2, 0.05, 0.5).toFixed(2) };
  if (listing.type !== 'stock') return yearRange;
  return {
    ...yearRange,
    marketCap: ((sampleRange(seed, 3, 8e9, 9e10) * price) / basePrice).toFixed(0),
    priceEarnings: ((sampleRange(seed, 4, 8, 30) * price) / basePrice).toFixed(1),
    dividendYieldPct: sampleRange(seed, 5, 0, 4.5).toFixed(2),
  };
}

/** Omits the key data, which order validation does not need and which takes a year of bars. */
export function buildTradingInstrument(
  market: Market,
  { listing, contract }: SimulatedSecurity,
  nowMs: number,
): Instrument {
  const rules = getTradingRules(listing);
  const hasExpired = contract && Date.parse(contract.expiresAt) <= nowMs;
  return {
    listing,
    rules: hasExpired ? { ...rules, orderTypes: [] } : rules,
    calendar: buildCalendar(market, listing, nowMs),
    keyData: {},
    contract: contract ?? null,
  };
}

export function buildInstrument(
  market: Market,
  security: SimulatedSecurity,
  priceTimeMs: number,
  nowMs: number,
): Instrument {
  return {
    ...buildTradingInstrument(market, security, nowMs),
    keyData: buildKeyData(market, security, priceTimeMs, nowMs),
  };
}
