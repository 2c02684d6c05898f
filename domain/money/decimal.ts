import Big from 'big.js';

/** A base-10 number in plain notation, such as "-46.45". */
export type Decimal = string;
export type DecimalSource = Decimal | Big;

export const ZERO = Big(0);

export function toDecimal(value: DecimalSource): Decimal {
  return Big(value).toFixed();
}

/** Rounds half away from zero to the minor unit (agora, cent, penny). */
export function roundMoney(value: DecimalSource): Decimal {
  return toDecimal(Big(value).round(2));
}

/** Rounds a derived per-unit figure, such as an average price or a cross rate. */
export function roundPrice(value: DecimalSource): Decimal {
  return toDecimal(Big(value).round(10));
}

export function sumDecimals(values: readonly DecimalSource[]): Decimal {
  return toDecimal(values.reduce<Big>((total, value) => total.plus(value), ZERO));
}

export function getMinimum(first: DecimalSource, second: DecimalSource): Big {
  return Big(Big(first).lt(second) ? first : second);
}

export function getMaximum(first: DecimalSource, second: DecimalSource): Big {
  return Big(Big(first).gt(second) ? first : second);
}

export function floorToStep(value: DecimalSource, step: DecimalSource): Big {
  return Big(value).minus(Big(value).mod(step));
}

/** Returns `part` as a percentage of |`base`|, or null when `base` is zero. */
export function computePercent(part: DecimalSource, base: DecimalSource): Decimal | null {
  return Big(base).eq(0) ? null : toDecimal(Big(part).times(100).div(Big(base).abs()).round(2));
}

export function computeChangePct(value: Decimal | null, base: Decimal | null): Decimal | null {
  return value === null || base === null ? null : computePercent(Big(value).minus(base), base);
}

/** Sorts by a decimal key, largest first, with null keys last. */
export function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => DecimalSource | null,
): Item[] {
  return items
    .map((item) => {
      const key = getKey(item);
      return { item, key: key === null ? null : Big(key) };
    })
    .sort((a, b) => (a.key && b.key ? b.key.cmp(a.key) : Number(!a.key) - Number(!b.key)))
    .map(({ item }) => item);
}
