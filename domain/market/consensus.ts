import Big from 'big.js';
import { roundPrice, sumDecimals, type Decimal } from '../money/decimal';
import type { Rating, Recommendation } from '../schemas/research';

export interface Consensus {
  rating: Rating;
  targetPrice: Decimal;
  counts: Record<Rating, number>;
}

/** Scores buy as 1 and sell as −1; a mean score within ±1/3 inclusive is "hold". */
export function computeConsensus(
  recommendations: readonly Pick<Recommendation, 'rating' | 'targetPrice'>[],
): Consensus | null {
  if (recommendations.length === 0) return null;
  const counts = { buy: 0, hold: 0, sell: 0 };
  for (const { rating } of recommendations) counts[rating] += 1;

  const score = counts.buy - counts.sell;
  const direction = score > 0 ? 'buy' : 'sell';
  const targetSum = sumDecimals(recommendations.map(({ targetPrice }) => targetPrice));
  return {
    rating: Math.abs(score) * 3 > recommendations.length ? direction : 'hold',
    targetPrice: roundPrice(Big(targetSum).div(recommendations.length)),
    counts,
  };
}
