import { useCataloguePrefetch } from '@/hooks/useCatalogue';
import { useOrderUpdates } from '@/hooks/useOrderUpdates';
import { useRouteResume } from '@/hooks/useRouteResume';
import { useSessionSync } from '@/hooks/useSessionSync';
import { useSubmissionResolution } from '@/hooks/useSubmissionResolution';

/** A leaf component, so that these hooks' updates do not re-render the navigator. */
export function SessionEffects(): null {
  useSessionSync();
  useOrderUpdates();
  useSubmissionResolution();
  useCataloguePrefetch();
  useRouteResume();
  return null;
}
