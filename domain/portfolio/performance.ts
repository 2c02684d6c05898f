import Big from 'big.js';
import {
  computeChangePct,
  getMaximum,
  getMinimum,
  sumDecimals,
  toDecimal,
  ZERO,
  type Decimal,
} from '../money/decimal';
import type { Benchmark, ValuePoint } from '../schemas/account';

export interface Performance {
  /** Cumulative time-weighted return at each point, in percent. */
  returns: Decimal[];
  benchmarkReturns: (Decimal | null)[];
  netDeposits: Decimal;
  /** Change in value that deposits and withdrawals do not explain. */
  gain: Decimal;
}

/** Starts the history on the day before the account was funded, so that a benchmark covers the same days. */
export function trimUnfundedDays(points: readonly ValuePoint[]): ValuePoint[] {
  const firstFundedIndex = points.findIndex(({ value }) => !Big(value).eq(0));
  return firstFundedIndex < 0 ? [] : points.slice(Math.max(firstFundedIndex - 1, 0));
}

/** `points[0]` is the close before the period, so its deposits are excluded. */
export function computePerformance(
  points: readonly ValuePoint[],
  benchmark: Benchmark,
): Performance | null {
  const [first, ...later] = points;
  if (!first) return null;

  const returns = ['0'];
  let growth = Big(1);
  let previousValue = first.value;
  for (const point of later) {
    // A deposit counts from the start of its day and a withdrawal at its end, so neither shrinks the base.
    const invested = getMaximum(point.netDeposits, ZERO).plus(previousValue);
    const endValue = Big(point.value).minus(getMinimum(point.netDeposits, ZERO));
    if (invested.gt(0)) growth = growth.times(endValue).div(invested);
    returns.push(toDecimal(growth.minus(1).times(100).round(2)));
    previousValue = point.value;
  }

  const netDeposits = sumDecimals(later.map((point) => point.netDeposits));
  return {
    returns,
    benchmarkReturns: points.map((point) =>
      computeChangePct(point.benchmarks[benchmark], first.benchmarks[benchmark]),
    ),
    netDeposits,
    gain: toDecimal(Big(previousValue).minus(first.value).minus(netDeposits)),
  };
}
