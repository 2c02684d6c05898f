import { fromZonedTime } from 'date-fns-tz';
import { memoize } from 'es-toolkit';
import { DAY_MS } from '@/domain/limits';
import { ISRAEL_TIME_ZONE, toInstant } from '@/domain/market/clock';
import type { Exchange, Listing } from '@/domain/schemas/security';

/** A trading session; the times are epoch milliseconds. */
export interface Session {
  date: string;
  preOpenMs: number;
  openMs: number;
  preCloseMs: number;
  closeMs: number;
}

/** Maps a day, counted from the epoch, to its session or to null for a closure. */
export type Schedule = (dayIndex: number) => Session | null;

type Hours = [preOpen: string, open: string, preClose: string, close: string];

export const TIME_ZONES: Record<Exchange, string> = {
  TASE: ISRAEL_TIME_ZONE,
  NYSE: 'America/New_York',
  NASDAQ: 'America/New_York',
  EU_LSE: 'Europe/London',
  EU_XETRA: 'Europe/Berlin',
  EU_PARIS: 'Europe/Paris',
  EU_AMSTERDAM: 'Europe/Amsterdam',
  EU_SIX: 'Europe/Zurich',
};

const US_CLOSURES = { 2027: '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24' };
const EURONEXT_CLOSURES = { 2027: '01-01 03-26 03-29' };

/** Weekday closures by year. TASE's 2027 and 2028 are derived from the festival dates. */
const CLOSURES: Record<Exchange, Record<string, string>> = {
  TASE: {
    2026: '03-03 04-01 04-02 04-07 04-08 04-21 04-22 05-21 05-22 07-23 09-11 09-18 09-21 09-25 10-02',
    2027: '03-23 04-21 04-22 04-27 04-28 05-11 05-12 06-10 06-11 08-12 10-01 10-08 10-11 10-15 10-22',
    2028: '03-10 04-10 04-11 04-14 04-17 05-01 05-02 05-30 05-31 08-01 09-20 09-21 09-22 09-29 10-04 10-05 10-11 10-12',
  },
  NYSE: US_CLOSURES,
  NASDAQ: US_CLOSURES,
  EU_LSE: { 2027: '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28' },
  EU_XETRA: { 2027: '01-01 03-26 03-29 12-24 12-31' },
  EU_PARIS: EURONEXT_CLOSURES,
  EU_AMSTERDAM: EURONEXT_CLOSURES,
  EU_SIX: { 2027: '01-01 03-26 03-29 05-06 05-17 12-24 12-31' },
};

const FRIDAY = 5;
const WEEKEND = [0, 6];

function toDate(dayIndex: number): string {
  return toInstant(dayIndex * DAY_MS).slice(0, 10);
}

function getHours(
  { exchange, type }: Pick<Listing, 'exchange' | 'type'>,
  isFriday: boolean,
): Hours {
  if (exchange === 'NYSE' || exchange === 'NASDAQ') return ['09:00', '09:30', '16:00', '16:00'];
  if (exchange === 'EU_LSE') return ['07:50', '08:00', '16:30', '16:30'];
  if (exchange !== 'TASE') return ['08:50', '09:00', '17:30', '17:30'];
  if (type === 'option' || type === 'future')
    return isFriday ? ['09:25', '09:45', '14:00', '14:00'] : ['09:25', '09:45', '17:35', '17:35'];
  const open = type === 'bond' ? '09:55' : '09:59';
  return isFriday ? ['09:25', open, '13:34', '13:50'] : ['09:25', open, '17:15', '17:30'];
}

export const getRealSchedule = memoize(
  (market: Pick<Listing, 'exchange' | 'type'>): Schedule =>
    memoize((dayIndex: number) => {
      const date = toDate(dayIndex);
      const weekday = new Date(date).getUTCDay();
      if (
        WEEKEND.includes(weekday) ||
        CLOSURES[market.exchange][date.slice(0, 4)]?.includes(date.slice(5))
      )
        return null;
      const toEpochMs = (time: string): number =>
        fromZonedTime(`${date}T${time}`, TIME_ZONES[market.exchange]).getTime();
      const [preOpen, open, preClose, close] = getHours(market, weekday === FRIDAY);
      return {
        date,
        preOpenMs: toEpochMs(preOpen),
        openMs: toEpochMs(open),
        preCloseMs: toEpochMs(preClose),
        closeMs: toEpochMs(close),
      };
    }),
  { getCacheKey: ({ exchange, type }) => `${exchange}:${type}` },
);

/** One session for each Israeli calendar day, so that prices move at any hour. */
export const continuousSchedule: Schedule = memoize((dayIndex: number) => {
  const openMs = fromZonedTime(`${toDate(dayIndex)}T00:00`, ISRAEL_TIME_ZONE).getTime();
  const closeMs = fromZonedTime(`${toDate(dayIndex + 1)}T00:00`, ISRAEL_TIME_ZONE).getTime();
  return { date: toDate(dayIndex), preOpenMs: openMs, openMs, preCloseMs: closeMs, closeMs };
});

/** Returns the last session that opened at or before `timeMs`. */
export function findLatestSession(schedule: Schedule, timeMs: number): Session {
  for (let dayIndex = Math.floor(timeMs / DAY_MS) + 1; ; dayIndex -= 1) {
    const session = schedule(dayIndex);
    if (session && session.openMs <= timeMs) return session;
  }
}

/** Returns the first session that closes after `timeMs`. */
export function findNextSession(schedule: Schedule, timeMs: number): Session {
  for (let dayIndex = Math.floor(timeMs / DAY_MS) - 1; ; dayIndex += 1) {
    const session = schedule(dayIndex);
    if (session && session.closeMs > timeMs) return session;
  }
}

/** Funds deal at 16:00 Israel time, or at the pre-close of a shorter session. */
export function findNextCutOff(schedule: Schedule, timeMs: number): number {
  const session = findNextSession(schedule, timeMs);
  const cutOffMs = Math.min(
    fromZonedTime(`${session.date}T16:00`, ISRAEL_TIME_ZONE).getTime(),
    session.preCloseMs,
  );
  return cutOffMs > timeMs ? cutOffMs : findNextCutOff(schedule, session.closeMs);
}
