import { range } from 'es-toolkit';
import { DAY_MS } from '@/domain/limits';
import type { SimulatedSecurity } from '../catalogue/security';
import { hashText, sampleRange } from '../random';

export const YEAR_MS = 365 * DAY_MS;
const BASE_TIME_MS = Date.parse('2027-01-01');

/** Noise layers with periods from 2 seconds to about a year; longer periods move further. */
const OCTAVES = range(13).map((index) => {
  const periodMs = 2000 * 4 ** index;
  return { periodMs, amplitude: 0.6 * (periodMs / YEAR_MS) ** 0.4 };
});

function sampleNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const start = sampleRange(seed, index, -1, 1);
  return start + (sampleRange(seed, index + 1, -1, 1) - start) * (position - index);
}

/** A pure function of time, so that live, delayed and historical prices always agree. */
export function samplePricePath(
  marketSeed: number,
  { listing, trackedId, basePrice, volatility }: SimulatedSecurity,
  timeMs: number,
): number {
  const seed = hashText(`${marketSeed}:${trackedId ?? listing.id}`);
  const noise = OCTAVES.reduce(
    (total, { periodMs, amplitude }, index) =>
      total + amplitude * sampleNoise(seed + index, timeMs / periodMs),
    0,
  );
  const annualDrift =
    listing.type === 'bond' || listing.type === 'currency' ? 0 : 0.04 + volatility / 3;
  return (
    basePrice * Math.exp(volatility * noise + (annualDrift * (timeMs - BASE_TIME_MS)) / YEAR_MS)
  );
}
