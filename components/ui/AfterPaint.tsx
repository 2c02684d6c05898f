import type { ReactNode } from 'react';
import { useHasPainted } from '@/hooks/useHasPainted';

/** For content below the fold and for background work, which must not delay the first frame. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() ? children : null;
}
