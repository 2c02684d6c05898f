import { useCataloguePrefetch } from '@/hooks/useCatalogue';
import { useOrderUpdates, useSubmissionResolution } from '@/hooks/useOrderUpdates';
import { useRouteResume } from '@/hooks/useRouteResume';
import { useSessionSync } from '@/hooks/useSessionSync';

/** A leaf component, so that these hooks' updates do not re-render the navigator. */
export function SessionEffects(): null {
  useSessionSync();
  useOrderUpdates();
  useSubmissionResolution();
  useCataloguePrefetch();
  useRouteResume();
  return null;
}
