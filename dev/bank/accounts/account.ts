import Big from 'big.js';
import { fromZonedTime } from 'date-fns-tz';
import { memoize } from 'es-toolkit';
import { ISRAEL_TIME_ZONE } from '@/domain/market/clock';
import {
  getMaximum,
  roundMoney,
  toDecimal,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '@/domain/money/decimal';
import { applySplit, applyTrade, EMPTY_BASIS, type CostBasis } from '@/domain/portfolio/position';
import type { Customer, Execution, Permission } from '@/domain/schemas/account';
import type { Listing } from '@/domain/schemas/security';

const TAX_RATE = '0.25';

type EntryDetails =
  | { kind: 'deposit' }
  | { kind: 'dividend'; security: Listing; amount: Decimal; tax: Decimal }
  | { kind: 'split'; security: Listing; basis: CostBasis }
  | {
      kind: 'trade';
      security: Listing;
      basis: CostBasis;
      execution: Execution;
      feeIls: Decimal;
      realisedPnl: Decimal;
      tax: Decimal;
    };

/** `basis` is the position after the entry. Amounts are in ILS. */
export type LedgerEntry = EntryDetails & { timeMs: number; cashChange: Decimal };

const getYearStart = memoize((year: number) =>
  fromZonedTime(`${year}-01-01T00:00`, ISRAEL_TIME_ZONE).getTime(),
);

export function getTaxYear(timeMs: number): number {
  const utcYear = new Date(timeMs).getUTCFullYear();
  return timeMs >= getYearStart(utcYear + 1) ? utcYear + 1 : utcYear;
}

/** One account's ledger. Cash, positions, history and tax all derive from its entries. */
export class Account {
  readonly entries: LedgerEntry[] = [];
  readonly positions = new Map<string, CostBasis>();
  cash = ZERO;
  private readonly netGainsByYear = new Map<number, Big>();

  constructor(
    readonly id: string,
    readonly number: string,
    readonly owner: Customer,
    readonly permissions: Permission[],
  ) {}

  getBasis(securityId: string): CostBasis {
    return this.positions.get(securityId) ?? EMPTY_BASIS;
  }

  /** Tax is 25% of the year's net gain, so a loss offsets gains and can give a refund. */
  computeTax(realisedPnl: DecimalSource, timeMs: number): Decimal {
    const netGain = this.netGainsByYear.get(getTaxYear(timeMs)) ?? ZERO;
    const computeYearTax = (gain: Big): Decimal =>
      roundMoney(getMaximum(gain, ZERO).times(TAX_RATE));
    return toDecimal(Big(computeYearTax(netGain.plus(realisedPnl))).minus(computeYearTax(netGain)));
  }

  recordDeposit(amount: Decimal, timeMs: number): void {
    this.appendEntry({ kind: 'deposit', timeMs, cashChange: amount });
  }

  recordDividend(security: Listing, amount: Decimal, timeMs: number): void {
    const tax = roundMoney(Big(amount).times(TAX_RATE));
    this.appendEntry({
      kind: 'dividend',
      security,
      amount,
      tax,
      timeMs,
      cashChange: toDecimal(Big(amount).minus(tax)),
    });
  }

  recordSplit(security: Listing, ratio: Decimal, timeMs: number): void {
    const basis = this.positions.get(security.id);
    if (basis)
      this.appendEntry({
        kind: 'split',
        security,
        basis: applySplit(basis, ratio),
        timeMs,
        cashChange: '0',
      });
  }

  recordTrade(execution: Execution, valueIls: Decimal, feeIls: Decimal): void {
    const { security, side } = execution;
    const timeMs = Date.parse(execution.time);
    const { realisedPnl: unroundedPnl, ...basis } = applyTrade(
      this.getBasis(security.id),
      execution,
    );
    const realisedPnl = roundMoney(unroundedPnl);
    const tax = this.computeTax(realisedPnl, timeMs);
    const year = getTaxYear(timeMs);
    this.netGainsByYear.set(year, (this.netGainsByYear.get(year) ?? ZERO).plus(realisedPnl));

    const principal = side === 'buy' ? Big(valueIls).neg() : Big(valueIls);
    // A future moves cash only by the profit or loss that closing it realises.
    const cashChange = toDecimal(
      (security.type === 'future' ? Big(realisedPnl) : principal).minus(feeIls).minus(tax),
    );
    this.appendEntry({
      kind: 'trade',
      security,
      basis,
      execution,
      feeIls,
      realisedPnl,
      tax,
      timeMs,
      cashChange,
    });
  }

  private appendEntry(entry: LedgerEntry): void {
    this.entries.push(entry);
    this.cash = this.cash.plus(entry.cashChange);
    if ('basis' in entry) this.positions.set(entry.security.id, entry.basis);
  }
}
