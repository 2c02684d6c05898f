export interface OptionInputs {
  kind: 'call' | 'put';
  spot: number;
  strike: number;
  /** Continuously compounded annual rates, as fractions. */
  rate: number;
  dividendYield: number;
  years: number;
  volatility: number;
}

export interface Greeks {
  delta: number;
  gamma: number;
  /** Per calendar day. */
  theta: number;
  /** Per percentage point of volatility. */
  vega: number;
}

const VOLATILITY_BOUNDS = { low: 0.001, high: 5 };
const VOLATILITY_TOLERANCE = 1e-7;

function computeNormalPdf(x: number): number {
  return Math.exp((-x * x) / 2) / Math.sqrt(2 * Math.PI);
}

/** Sums the series Φ(x) = ½ + φ(x)·(x + x³/3 + x⁵/15 + …), accurate to about 1e-15. */
function computeNormalCdf(x: number): number {
  if (Math.abs(x) > 8) return x > 0 ? 1 : 0;
  let term = x;
  let sum = x;
  for (let divisor = 3; Math.abs(term) > Math.abs(sum) * Number.EPSILON; divisor += 2) {
    term *= (x * x) / divisor;
    sum += term;
  }
  return 0.5 + computeNormalPdf(x) * sum;
}

interface ModelTerms {
  d1: number;
  deviation: number;
  spotDiscount: number;
  /** The two signed legs whose difference is the option's value. */
  spotLeg: number;
  strikeLeg: number;
}

function computeModelTerms({
  kind,
  spot,
  strike,
  rate,
  dividendYield,
  years,
  volatility,
}: OptionInputs): ModelTerms {
  const sign = kind === 'call' ? 1 : -1;
  const duration = Math.max(years, 0);
  // The floor makes the formula converge to intrinsic value at zero time or zero volatility.
  const deviation = Math.max(volatility * Math.sqrt(duration), Number.EPSILON);
  const d1 =
    (Math.log(spot / strike) + (rate - dividendYield) * duration) / deviation + deviation / 2;
  const spotDiscount = Math.exp(-dividendYield * duration);
  return {
    d1,
    deviation,
    spotDiscount,
    spotLeg: sign * spot * spotDiscount * computeNormalCdf(sign * d1),
    strikeLeg:
      sign * strike * Math.exp(-rate * duration) * computeNormalCdf(sign * (d1 - deviation)),
  };
}

/** Black–Scholes–Merton value of a European option on one unit of the underlying. */
export function computeOptionValue(inputs: OptionInputs): number {
  const { spotLeg, strikeLeg } = computeModelTerms(inputs);
  return Math.max(spotLeg - strikeLeg, 0);
}

export function computeGreeks(inputs: OptionInputs): Greeks {
  const { spot, rate, dividendYield, years, volatility } = inputs;
  const { d1, deviation, spotDiscount, spotLeg, strikeLeg } = computeModelTerms(inputs);
  const density = spotDiscount * computeNormalPdf(d1);
  const decay = (spot * density * volatility) / (2 * Math.sqrt(years));
  return {
    delta: spotLeg / spot,
    gamma: density / (spot * deviation),
    theta: (dividendYield * spotLeg - rate * strikeLeg - decay) / 365,
    vega: (spot * density * Math.sqrt(years)) / 100,
  };
}

/** Solves by bisection; null when no volatility within the bounds gives `price`. */
export function findImpliedVolatility(
  inputs: Omit<OptionInputs, 'volatility'>,
  price: number,
): number | null {
  const getValue = (volatility: number): number => computeOptionValue({ ...inputs, volatility });
  let { low, high } = VOLATILITY_BOUNDS;
  if (price <= getValue(low) || price >= getValue(high)) return null;
  while (high - low > VOLATILITY_TOLERANCE) {
    const middle = (low + high) / 2;
    if (getValue(middle) < price) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}
