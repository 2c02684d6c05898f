import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { expect, test } from 'vitest';
import { buildCalendar } from '@/dev/bank/market/instrument';
import { Market } from '@/dev/bank/market/market';
import { getMarketStatus, ISRAEL_TIME_ZONE } from '@/domain/market/clock';
import { computeConsensus } from '@/domain/market/consensus';
import { createLocalBank } from '../support/local-bank';

function getStatus(exchange, israelTime) {
  const nowMs = fromZonedTime(israelTime, ISRAEL_TIME_ZONE).getTime();
  return getMarketStatus(
    buildCalendar(new Market(1, true), { id: exchange, exchange, type: 'stock' }, nowMs),
    nowMs,
  );
}

test.each([
  ['2027-01-08T11:00', 'open'],
  ['2027-01-08T15:00', 'closed'],
  ['2027-01-10T11:00', 'closed'],
  ['2027-01-11T09:30', 'preOpen'],
  ['2027-01-11T17:20', 'preClose'],
  ['2027-03-23T11:00', 'closed'],
])('TASE at %s is %s', (israelTime, expectedPhase) => {
  expect(getStatus('TASE', israelTime).phase).toBe(expectedPhase);
});

test.each([
  ['2027-03-12', '16:30'],
  ['2027-03-15', '15:30'],
  ['2027-03-29', '16:30'],
])('New York opens on %s at %s Israel time', (date, expectedTime) => {
  expect(
    formatInTimeZone(getStatus('NYSE', `${date}T08:00`).session.opensAt, ISRAEL_TIME_ZONE, 'HH:mm'),
  ).toBe(expectedTime);
});

test('a delayed quote is the real-time quote of 15 minutes earlier', () => {
  const { gateway, runControl } = createLocalBank();
  const [realtimeQuote] = gateway.getQuotes({
    securityIds: ['629014'],
    delayed: false,
    withDepth: true,
  });
  runControl('advanceClock', { minutes: 15 });
  expect(gateway.getQuotes({ securityIds: ['629014'], delayed: true, withDepth: true })).toEqual([
    { ...realtimeQuote, delayed: true },
  ]);
});

test('a quote is no longer pushed once its lease has ended', () => {
  const { bank, gateway, runControl } = createLocalBank();
  gateway.subscribeQuotes({ channel: 'detail', securityIds: ['629014'], leaseMs: 90_000 });
  const eventCounts = [1, 2].map(() => {
    runControl('advanceClock', { minutes: 1 });
    return bank.subscriptions.collectEvents(1).length;
  });
  expect(eventCounts).toEqual([1, 0]);
});

test.each([
  [['buy', 'buy', 'hold'], 'buy'],
  [['buy', 'sell'], 'hold'],
  [['sell', 'hold'], 'sell'],
])('the consensus of %j is %s', (ratings, expectedRating) => {
  expect(computeConsensus(ratings.map((rating) => ({ rating, targetPrice: '10' }))).rating).toBe(
    expectedRating,
  );
});
