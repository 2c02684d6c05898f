import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { ConfirmationHost } from '@/components/ui/Dialog';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStackOptions } from '@/hooks/useStackOptions';
import { getServices } from '@/services/app-services';
import { reportError } from '@/services/crash-reports';
import { watchIdleTime } from '@/stores/activity';
import { usePreferences } from '@/stores/preferences';
import { useAccessStore } from '@/stores/session';
import { useStartupStore } from '@/stores/startup';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

function RootStack(): ReactNode {
  const status = useAccessStore((state) => state.status);
  const appearance = usePreferences((state) => state.appearance);
  const screenOptions = useStackOptions();
  useEffect(() => void hideAsync(), []);
  useEffect(() => watchIdleTime(), []);
  // Runs on each mount, because Android recreates its window without restarting JavaScript.
  useEffect(() => void getServices().device.protectAppSwitcher().catch(reportError), []);
  useEffect(() => getServices().device.applyAppearance(appearance), [appearance]);

  // No transition here, so that balances disappear the moment the session locks or ends.
  return (
    <Stack screenOptions={{ ...screenOptions, animation: 'none' }}>
      <Stack.Protected guard={status === 'active'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'locked'}>
        <Stack.Screen name="unlock" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' || status === 'expired'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="one-time-code" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const isRestored = useStartupStore((state) => state.isRestored);
  if (!isRestored) return null;
  return (
    <AppProviders>
      <RootStack />
      <ToastHost />
      <ConfirmationHost />
    </AppProviders>
  );
}
