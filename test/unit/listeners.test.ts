import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listenWithBackoff } from '@/services/listeners';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function startFailingListener() {
  const startTimes = [];
  const unsubscribe = listenWithBackoff(
    (observer) => {
      startTimes.push(Date.now());
      observer.error({ code: 'unavailable' });
      return vi.fn();
    },
    { next: vi.fn() },
  );
  return { startTimes, unsubscribe };
}

test('a failing listener resubscribes with a growing, capped delay', () => {
  const { startTimes } = startFailingListener();
  vi.advanceTimersByTime(100_000);
  expect(startTimes).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('unsubscribing cancels a scheduled retry', () => {
  const { startTimes, unsubscribe } = startFailingListener();
  vi.advanceTimersByTime(0);
  unsubscribe();
  vi.advanceTimersByTime(100_000);
  expect(startTimes).toEqual([0]);
});
