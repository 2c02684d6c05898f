import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS } from '../limits';
import type { Calendar, TradingSession } from '../schemas/security';

export const ISRAEL_TIME_ZONE = 'Asia/Jerusalem';

export type MarketPhase = 'closed' | 'preOpen' | 'open' | 'preClose';

export interface MarketStatus {
  phase: MarketPhase;
  /** The session in progress, or the next one; undefined when the calendar has ended. */
  session: TradingSession | undefined;
}

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function toLocalDate(time: number | string, timeZone: string = ISRAEL_TIME_ZONE): string {
  return formatInTimeZone(time, timeZone, 'yyyy-MM-dd');
}

/** Adds days to a yyyy-MM-dd date in UTC, so the device's time zone has no effect. */
export function addCalendarDays(date: string, dayCount: number): string {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function getMarketStatus(calendar: Calendar, nowMs: number): MarketStatus {
  const now = toInstant(nowMs);
  const session = calendar.sessions.find(({ closesAt }) => now < closesAt);
  if (!session || now < session.preOpensAt) return { phase: 'closed', session };
  if (now < session.opensAt) return { phase: 'preOpen', session };
  return { phase: now < session.preClosesAt ? 'open' : 'preClose', session };
}
