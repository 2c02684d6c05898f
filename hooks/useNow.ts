import { useEffect, useState } from 'react';
import { SECOND_MS } from '@/domain/limits';

export function useNow(intervalMs: number = 15 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
