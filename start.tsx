import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { provideServices, type AppServices } from '@/services/app-services';
import { startCrashReports } from '@/services/crash-reports';
import { restoreApp } from '@/stores/startup';

const routes = require.context('./app');

function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}

export function start(services: AppServices): void {
  provideServices(services);
  startCrashReports(services.settings.sentryDsn);
  void preventAutoHideAsync();
  void restoreApp();
  registerRootComponent(App);
}
