import { mapValues } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { AppError } from '@/domain/contracts/errors';
import { CALLS_PER_MINUTE, type RateClass } from '@/domain/limits';

export type RateLimiter = (rateClass: RateClass | null, key: string) => Promise<void>;

/** Counts in memory, per function instance, so that a refusal needs no Firestore read. */
export function createRateLimiter(): RateLimiter {
  const limiters = mapValues(
    CALLS_PER_MINUTE,
    (points) => new RateLimiterMemory({ points, duration: 60 }),
  );
  return async (rateClass, key) => {
    if (rateClass === null) return;
    await limiters[rateClass].consume(key).catch(() => {
      throw new AppError('rateLimited');
    });
  };
}
