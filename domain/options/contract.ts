import Big from 'big.js';
import { DAY_MS } from '../limits';
import { getMaximum, roundMoney, roundPrice, ZERO, type Decimal } from '../money/decimal';
import type { Contract } from '../schemas/security';
import {
  computeGreeks,
  findImpliedVolatility,
  type Greeks,
  type OptionInputs,
} from './black-scholes';

export interface OptionAnalytics extends Greeks {
  impliedVolatility: number;
}

export function getYearsToExpiry(contract: Contract, nowMs: number): number {
  return (Date.parse(contract.expiresAt) - nowMs) / (365 * DAY_MS);
}

/** Returns null for a future. */
export function buildOptionInputs(
  contract: Contract,
  spot: number,
  nowMs: number,
): Omit<OptionInputs, 'volatility'> | null {
  if (contract.kind === 'future') return null;
  return {
    kind: contract.kind,
    spot,
    strike: Number(contract.strike),
    rate: contract.interestRate,
    dividendYield: contract.dividendYield,
    years: getYearsToExpiry(contract, nowMs),
  };
}

/** Theta and vega are per contract; delta and gamma are per unit of the underlying. */
export function analyseOption(
  contract: Contract,
  premium: Decimal,
  spot: Decimal,
  nowMs: number,
): OptionAnalytics | null {
  const multiplier = Number(contract.multiplier);
  const inputs = buildOptionInputs(contract, Number(spot), nowMs);
  const volatility = inputs && findImpliedVolatility(inputs, Number(premium) / multiplier);
  if (!inputs || volatility === null) return null;
  const greeks = computeGreeks({ ...inputs, volatility });
  return {
    ...greeks,
    theta: greeks.theta * multiplier,
    vega: greeks.vega * multiplier,
    impliedVolatility: volatility,
  };
}

/** Returns the value of one contract at expiry. */
export function computeSettlementValue(
  { kind, strike, multiplier }: Contract,
  spot: Decimal,
): Decimal {
  const difference = Big(spot).minus(strike ?? 0);
  return roundMoney(
    getMaximum(kind === 'put' ? difference.neg() : difference, ZERO).times(multiplier),
  );
}

/** Returns a buyer's profit per contract at expiry, before fees. */
export function computePayoff(contract: Contract, price: Decimal, spot: Decimal): Decimal {
  return roundMoney(Big(computeSettlementValue(contract, spot)).minus(price));
}

export function computeBreakEven({ kind, strike, multiplier }: Contract, price: Decimal): Decimal {
  const unitPrice = Big(price).div(multiplier);
  return roundPrice(Big(strike ?? 0).plus(kind === 'put' ? unitPrice.neg() : unitPrice));
}
