import Big from 'big.js';
import { groupBy } from 'es-toolkit';
import { DAY_MS } from '@/domain/limits';
import { addCalendarDays, toInstant, toLocalDate } from '@/domain/market/clock';
import { TA_125_ID } from '@/domain/market/quotes';
import { roundMoney, roundPrice, sumDecimals, toDecimal, ZERO } from '@/domain/money/decimal';
import {
  applySplit,
  getSignedQuantity,
  type CostBasis,
  type Trade,
} from '@/domain/portfolio/position';
import { isOpenPosition } from '@/domain/portfolio/valuation';
import type {
  AccountPosition,
  IncomeItem,
  PerformancePeriod,
  ValuePoint,
  YearSummary,
} from '@/domain/schemas/account';
import { continuousSchedule, findLatestSession } from '../market/calendars';
import type { Market } from '../market/market';
import { getTaxYear, type Account, type LedgerEntry } from './account';

type TradeEntry = Extract<LedgerEntry, { kind: 'trade' }>;

/** Longer than any run of closed days, so every trade since the previous close is within it. */
const RECENT_TRADE_WINDOW_MS = 10 * DAY_MS;

export function listTrades({ entries }: Account): TradeEntry[] {
  return entries.filter((entry) => entry.kind === 'trade');
}

function sumBaseValues(trades: readonly Trade[]): string {
  return roundPrice(
    sumDecimals(
      trades.map((trade) => getSignedQuantity(trade).times(trade.price).times(trade.rate)),
    ),
  );
}

export function listPositions(
  market: Market,
  account: Account,
  timeMs: number,
): Omit<AccountPosition, 'availableQuantity'>[] {
  const recentTrades = groupBy(
    listTrades(account).filter((trade) => trade.timeMs > timeMs - RECENT_TRADE_WINDOW_MS),
    ({ security }) => security.id,
  );
  return [...account.positions].flatMap(([securityId, currentBasis]) => {
    const laterSplitRatio = market.getSplitRatio(securityId, timeMs, Infinity);
    const basis =
      laterSplitRatio === 1
        ? currentBasis
        : applySplit(currentBasis, roundPrice(Big(1).div(laterSplitRatio)));
    const security = market.getSecurity(securityId).listing;
    const previousCloseMs = market.getPreviousCloseTime(security, timeMs);
    const trades = (recentTrades[securityId] ?? [])
      .filter((trade) => trade.timeMs > previousCloseMs)
      .map(({ execution }) => execution);
    if (!isOpenPosition(basis) && trades.length === 0) return [];

    const tradedQuantity = sumDecimals(
      trades.map((trade) =>
        getSignedQuantity(trade).times(
          market.getSplitRatio(securityId, Date.parse(trade.time), timeMs),
        ),
      ),
    );
    return {
      security,
      ...basis,
      previousQuantity: toDecimal(Big(basis.quantity).minus(tradedQuantity)),
      netPurchases: roundPrice(
        sumDecimals(trades.map((trade) => getSignedQuantity(trade).times(trade.price))),
      ),
      basePurchases: sumBaseValues(trades.filter(({ side }) => side === 'buy')),
      baseNetPurchases: sumBaseValues(trades),
    };
  });
}

function valuePositions(
  market: Market,
  positions: ReadonlyMap<string, CostBasis>,
  timeMs: number,
): string {
  return sumDecimals(
    [...positions].map(([securityId, { quantity, baseCost }]) => {
      const security = market.getSecurity(securityId);
      const value = Big(quantity)
        .times(market.getPrice(security, timeMs))
        .times(market.getRate(security.listing.currency, timeMs));
      return roundMoney(security.listing.type === 'future' ? value.minus(baseCost) : value);
    }),
  );
}

/** Replays the ledger day by day. The last point uses the prices at `priceTimeMs`. */
export function buildValueHistory(
  market: Market,
  account: Account,
  period: PerformancePeriod,
  priceTimeMs: number,
): ValuePoint[] {
  const today = toLocalDate(priceTimeMs);
  const startDates = {
    '1M': addCalendarDays(today, -30),
    YTD: `${getTaxYear(priceTimeMs) - 1}-12-31`,
    '1Y': addCalendarDays(today, -365),
  };
  const positions = new Map<string, CostBasis>();
  const points: ValuePoint[] = [];
  let cash = ZERO;
  let previousEndMs = 0;

  for (let date = startDates[period]; date <= today; date = addCalendarDays(date, 1)) {
    const endMs =
      date === today
        ? Infinity
        : findLatestSession(continuousSchedule, Date.parse(date)).closeMs - 1;
    const entries = account.entries.filter(
      ({ timeMs }) => timeMs > previousEndMs && timeMs <= endMs,
    );
    for (const entry of entries) {
      cash = cash.plus(entry.cashChange);
      const isAheadOfPrices = entry.kind === 'split' && entry.timeMs > priceTimeMs;
      if ('basis' in entry && !isAheadOfPrices) positions.set(entry.security.id, entry.basis);
    }
    const timeMs = Math.min(endMs, priceTimeMs);
    points.push({
      date,
      value: toDecimal(cash.plus(valuePositions(market, positions, timeMs))),
      netDeposits: sumDecimals(
        entries.filter(({ kind }) => kind === 'deposit').map(({ cashChange }) => cashChange),
      ),
      benchmarks: {
        ta125: market.getPrice(market.getSecurity(TA_125_ID), timeMs),
        sp500: market.getPrice(market.getSecurity('US-SPX'), timeMs),
      },
    });
    previousEndMs = endMs;
  }
  return points;
}

export function buildYearSummary(account: Account, nowMs: number): YearSummary {
  const year = getTaxYear(nowMs);
  const entries = account.entries
    .filter(({ timeMs }) => getTaxYear(timeMs) === year)
    .filter((entry) => 'tax' in entry);
  const items = entries.flatMap((entry, index): IncomeItem[] => {
    const item = {
      id: `${year}-${index}`,
      security: entry.security,
      time: toInstant(entry.timeMs),
    };
    if (entry.kind === 'dividend') return [{ ...item, kind: 'dividend', amount: entry.amount }];
    return entry.realisedPnl === '0' ? [] : [{ ...item, kind: 'sale', amount: entry.realisedPnl }];
  });
  const sumItems = (kind: IncomeItem['kind']): string =>
    sumDecimals(items.filter((item) => item.kind === kind).map(({ amount }) => amount));
  return {
    year,
    realisedGains: sumItems('sale'),
    dividends: sumItems('dividend'),
    fees: sumDecimals(entries.flatMap((entry) => (entry.kind === 'trade' ? entry.feeIls : []))),
    taxWithheld: sumDecimals(entries.map(({ tax }) => tax)),
    items: items.reverse(),
  };
}
