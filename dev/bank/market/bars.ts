import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import type { Decimal } from '@/domain/money/decimal';
import type { ChartPeriod, PriceBar } from '@/domain/schemas/quote';
import type { SimulatedSecurity } from '../catalogue/security';
import { findLatestSession, type Session } from './calendars';
import type { Market } from './market';
import { getAdjustedPrice, getDailyVolume, hasPrice } from './quotes';

type Resolution = ChartPeriod | 'sparkline';

const PERIODS: Record<Resolution, { dayCount: number; barsPerSession: number }> = {
  '1D': { dayCount: 0, barsPerSession: 72 },
  sparkline: { dayCount: 0, barsPerSession: 24 },
  '1W': { dayCount: 7, barsPerSession: 8 },
  '1M': { dayCount: 31, barsPerSession: 1 },
  '1Y': { dayCount: 365, barsPerSession: 1 },
};

function listSessions(
  market: Market,
  { listing }: SimulatedSecurity,
  dayCount: number,
  timeMs: number,
): Session[] {
  const schedule = market.getSchedule(listing);
  const sessions: Session[] = [];
  let session = findLatestSession(schedule, timeMs);
  do {
    sessions.unshift(session);
    session = findLatestSession(schedule, session.openMs - 1);
  } while (session.openMs > timeMs - dayCount * DAY_MS);
  return sessions;
}

export function buildBars(
  market: Market,
  security: SimulatedSecurity,
  period: Resolution,
  timeMs: number,
): PriceBar[] {
  if (!hasPrice(security)) return [];
  const { dayCount, barsPerSession } = PERIODS[period];

  function buildBar(startMs: number, endMs: number, volume: number): PriceBar {
    const samplePrice = (fraction: number): Decimal =>
      getAdjustedPrice(
        market,
        security,
        Math.floor(startMs + (endMs - startMs) * fraction),
        timeMs,
      );
    const [open, close] = [samplePrice(0), samplePrice(1)];
    const [low = open, , , high = open] = [
      open,
      samplePrice(1 / 3),
      samplePrice(2 / 3),
      close,
    ].sort((a, b) => Number(a) - Number(b));
    return {
      securityId: security.listing.id,
      t: toInstant(startMs),
      o: open,
      h: high,
      l: low,
      c: close,
      v: volume,
    };
  }

  return listSessions(market, security, dayCount, timeMs).flatMap(({ date, openMs, closeMs }) => {
    // Intraday bars divide the hours so far, so that a session that has just opened has a full chart.
    const elapsedMs = (Math.floor((timeMs - openMs) / HOUR_MS) + 1) * HOUR_MS;
    const sessionMs = closeMs - openMs;
    const durationMs = Math.min(sessionMs, dayCount === 0 ? elapsedMs : Infinity) / barsPerSession;
    const volume = Math.floor((getDailyVolume(security, date) * durationMs) / sessionMs);
    return range(barsPerSession)
      .map((index) => Math.round(openMs + index * durationMs))
      .filter((startMs) => startMs <= timeMs)
      .map((startMs) => buildBar(startMs, Math.min(startMs + durationMs - 1, timeMs), volume));
  });
}

export function buildSparklines(
  market: Market,
  securities: readonly SimulatedSecurity[],
  timeMs: number,
): Record<string, Decimal[]> {
  const entries = securities.map((security): [string, Decimal[]] => {
    const bars = buildBars(market, security, 'sparkline', timeMs);
    const closes = bars.map((bar) => bar.c);
    return [security.listing.id, [...bars.slice(0, 1).map((bar) => bar.o), ...closes]];
  });
  return Object.fromEntries(entries);
}
