import { AppError } from '@/domain/contracts/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import type { Decimal } from '@/domain/money/decimal';
import { getRateSecurityId } from '@/domain/money/exchange-rate';
import { computeOptionValue } from '@/domain/options/black-scholes';
import {
  buildOptionInputs,
  computeSettlementValue,
  getYearsToExpiry,
} from '@/domain/options/contract';
import { floorToTick, getNextTick } from '@/domain/orders/ticks';
import type { Currency } from '@/domain/schemas/primitives';
import type { Contract, CorporateAction, Listing } from '@/domain/schemas/security';
import type { SimulatedSecurity } from '../catalogue/security';
import { continuousSchedule, findLatestSession, getRealSchedule, type Schedule } from './calendars';
import { samplePricePath } from './price-path';
import { getTradingRules } from './rules';

interface PriceOverride {
  fromMs: number;
  /** Null returns the security to its simulated path. */
  price: Decimal | null;
}

/** The securities, their calendars, and the price of each at any time. */
export class Market {
  readonly securities = new Map<string, SimulatedSecurity>();
  readonly splits: Extract<CorporateAction, { kind: 'split' }>[] = [];
  /** Exchanges and security ids that a control closed, with the time of closing. */
  readonly earlyCloses = new Map<string, number>();
  private readonly overrides = new Map<string, PriceOverride[]>();

  constructor(
    readonly seed: number,
    public usesRealCalendars: boolean,
  ) {}

  /** A security that is already listed keeps its first definition. */
  addSecurities(securities: readonly SimulatedSecurity[]): void {
    for (const security of securities) {
      if (!this.securities.has(security.listing.id))
        this.securities.set(security.listing.id, security);
    }
  }

  getSecurity(securityId: string): SimulatedSecurity {
    const security = this.securities.get(securityId);
    if (!security) throw new AppError('notFound', `Unknown securityId ${securityId}`);
    return security;
  }

  findSecurities(securityIds: readonly string[]): SimulatedSecurity[] {
    return securityIds.flatMap((securityId) => this.securities.get(securityId) ?? []);
  }

  overridePrice(securityId: string, override: PriceOverride): void {
    this.overrides.set(securityId, [...(this.overrides.get(securityId) ?? []), override]);
  }

  getSchedule(listing: Pick<Listing, 'id' | 'exchange' | 'type'>): Schedule {
    if (listing.type === 'currency') return continuousSchedule;
    const schedule = this.usesRealCalendars ? getRealSchedule(listing) : continuousSchedule;
    const closeMs = this.earlyCloses.get(listing.id) ?? this.earlyCloses.get(listing.exchange);
    if (closeMs === undefined) return schedule;
    return (dayIndex) => {
      const session = schedule(dayIndex);
      const isInterrupted = session && session.openMs <= closeMs && closeMs < session.closeMs;
      return isInterrupted ? { ...session, preCloseMs: closeMs, closeMs } : session;
    };
  }

  /** Returns the last instant of the session before the one that `timeMs` belongs to. */
  getPreviousCloseTime(listing: Listing, timeMs: number): number {
    const schedule = this.getSchedule(listing);
    return findLatestSession(schedule, findLatestSession(schedule, timeMs).openMs - 1).closeMs - 1;
  }

  /** Returns when the price in effect at `timeMs` was set. Funds are priced once a session. */
  getPriceTime({ listing }: SimulatedSecurity, timeMs: number): number {
    const session = findLatestSession(this.getSchedule(listing), timeMs);
    const override = this.findOverride(listing.id, timeMs);
    const startMs = Math.max(session.openMs, override?.fromMs ?? 0);
    if (override?.price || listing.type === 'fund') return startMs;
    const intervalMs = listing.type === 'currency' ? MINUTE_MS : SECOND_MS;
    return Math.max(
      Math.floor(Math.min(timeMs, session.closeMs - 1) / intervalMs) * intervalMs,
      startMs,
    );
  }

  getPrice(security: SimulatedSecurity, timeMs: number): Decimal {
    const fixedPrice = this.findOverride(security.listing.id, timeMs)?.price;
    if (fixedPrice) return fixedPrice;
    const priceTimeMs = this.getPriceTime(security, timeMs);
    const value = security.contract
      ? this.valueContract(security.contract, priceTimeMs)
      : samplePricePath(this.seed, security, priceTimeMs) /
        this.getSplitRatio(security.listing.id, 0, timeMs);
    const { tickTable } = getTradingRules(security.listing);
    const price = floorToTick(tickTable, value.toFixed(4));
    return price === '0' ? getNextTick(tickTable, price) : price;
  }

  getRate(currency: Currency, timeMs: number): Decimal {
    return currency === 'ILS'
      ? '1'
      : this.getPrice(this.getSecurity(getRateSecurityId(currency)), timeMs);
  }

  /** Returns the combined ratio of the splits after `fromMs` and up to `toMs`. */
  getSplitRatio(securityId: string, fromMs: number, toMs: number): number {
    return this.splits
      .filter(
        (split) =>
          split.securityId === securityId &&
          Date.parse(split.time) > fromMs &&
          Date.parse(split.time) <= toMs,
      )
      .reduce((ratio, split) => ratio * Number(split.ratio), 1);
  }

  listCorporateActions(
    { listing, contract }: SimulatedSecurity,
    timeMs: number,
  ): CorporateAction[] {
    const now = toInstant(timeMs);
    if (!contract)
      return this.splits.filter((split) => split.securityId === listing.id && split.time <= now);
    if (contract.expiresAt > now) return [];
    const spot = this.getPrice(
      this.getSecurity(contract.underlying.id),
      Date.parse(contract.expiresAt),
    );
    const settlementPrice = computeSettlementValue(contract, spot);
    return [
      {
        id: `expiry-${listing.id}`,
        securityId: listing.id,
        kind: 'expiry',
        time: contract.expiresAt,
        settlementPrice,
      },
    ];
  }

  private findOverride(securityId: string, timeMs: number): PriceOverride | undefined {
    return this.overrides.get(securityId)?.findLast(({ fromMs }) => fromMs <= timeMs);
  }

  private valueContract(contract: Contract, timeMs: number): number {
    const underlying = this.getSecurity(contract.underlying.id);
    const spot = Number(this.getPrice(underlying, timeMs));
    const inputs = buildOptionInputs(contract, spot, timeMs);
    const multiplier = Number(contract.multiplier);
    if (!inputs)
      return (
        multiplier * spot * Math.exp(contract.interestRate * getYearsToExpiry(contract, timeMs))
      );
    const volatilitySmile = 0.5 * Math.abs(Math.log(inputs.strike / spot));
    return (
      multiplier *
      computeOptionValue({ ...inputs, volatility: underlying.volatility + 0.02 + volatilitySmile })
    );
  }
}
