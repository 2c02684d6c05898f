import Big from 'big.js';
import { getRegion } from '../market/quotes';
import { sortDescending, sumDecimals, toDecimal, ZERO, type Decimal } from '../money/decimal';
import type { Holding } from '../schemas/account';
import type { Currency } from '../schemas/primitives';
import type { Region } from '../schemas/quote';
import type { Listing, SecurityType } from '../schemas/security';

export const ALLOCATION_DIMENSIONS = ['assetClass', 'currency', 'region'] as const;
export type AllocationDimension = (typeof ALLOCATION_DIMENSIONS)[number];
export type AllocationGroup = SecurityType | Currency | Region;

export interface AllocationSlice {
  group: AllocationGroup;
  value: Decimal;
  percent: Decimal;
}

const GROUP_SELECTORS: Record<AllocationDimension, (listing: Listing) => AllocationGroup> = {
  assetClass: (listing) => listing.type,
  currency: (listing) => listing.currency,
  region: (listing) => getRegion(listing.exchange),
};

/** Groups the holdings of positive value, largest first. The percentages add up to 100. */
export function computeAllocation(
  holdings: readonly Pick<Holding, 'security' | 'marketValue'>[],
  dimension: AllocationDimension,
): AllocationSlice[] {
  const values = new Map<AllocationGroup, Big>();
  for (const { security, marketValue } of holdings) {
    if (marketValue === null || Big(marketValue).lte(0)) continue;
    const group = GROUP_SELECTORS[dimension](security);
    values.set(group, (values.get(group) ?? ZERO).plus(marketValue));
  }
  const total = sumDecimals([...values.values()]);
  const [largest, ...others] = sortDescending([...values], ([, value]) => value).map(
    ([group, value]) => ({
      group,
      value: toDecimal(value),
      percent: toDecimal(value.times(100).div(total).round(1)),
    }),
  );
  if (!largest) return [];
  const remainder = Big(100).minus(sumDecimals(others.map(({ percent }) => percent)));
  return [{ ...largest, percent: toDecimal(remainder) }, ...others];
}
