import { skipToken, useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { SECOND_MS } from '@/domain/limits';
import { resolveSubmission, useSubmissionStore } from '@/stores/submission';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls an order whose outcome is unknown, and opens the result screen for any outcome that arrives elsewhere. */
export function useSubmissionResolution(): void {
  const clientOrderKey = useSubmissionStore(({ submission }) =>
    submission?.result?.outcome === 'unknown' ? submission.clientOrderKey : null,
  );
  useQuery({
    queryKey: ['submission', clientOrderKey],
    queryFn: clientOrderKey ? () => resolveSubmission(clientOrderKey) : skipToken,
    // The first poll waits one interval, which lets a request that is still in flight arrive.
    initialData: { outcome: 'unknown' },
    refetchInterval: POLL_INTERVAL_MS,
  });

  const hasUnseenResult = useSubmissionStore((state) => state.hasUnseenResult);
  const isResultOpen = usePathname() === '/order-result';
  useEffect(() => {
    if (!hasUnseenResult) return;
    if (isResultOpen) useSubmissionStore.setState({ hasUnseenResult: false });
    else router.navigate('/order-result');
  }, [hasUnseenResult, isResultOpen]);
}
