import { router, useGlobalSearchParams, useSegments, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useAccessStore } from '@/stores/session';
import { useUserSettings } from '@/stores/user-settings';

/** These depend on in-memory state, so the route before them is the one to reopen. */
const TRANSIENT_ROUTES = ['summary', 'order-result'];

/** Remembers the current route, and reopens it after a sign-in or an unlock. */
export function useRouteResume(): void {
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams();

  useEffect(() => {
    if (segments[0] !== '(main)' || TRANSIENT_ROUTES.includes(segments.at(-1) ?? '')) return;
    const { lastRoute } = useUserSettings.getState();
    const { shouldResume } = useAccessStore.getState();
    useAccessStore.setState({ shouldResume: false });
    if (shouldResume && lastRoute) router.navigate(lastRoute);
    else
      useUserSettings.setState({
        lastRoute: { pathname: `/${segments.join('/')}`, params } as Href,
      });
  }, [segments, params]);
}
