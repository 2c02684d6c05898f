import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppServices } from '@/services/app-services';
import { createPhoneDevice } from '@/services/device/phone';
import { getLocalUrl, getPorts } from '../environment';
import { createBrowserDevice } from './browser-device';
import { connectToEmulators } from './emulator-client';

export function createDevServices(): AppServices {
  const isBrowser = Platform.OS === 'web';
  const { hostname, port } = new URL(
    isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const ports = getPorts(Number(port));
  const device = isBrowser ? createBrowserDevice() : createPhoneDevice();
  return {
    firebase: connectToEmulators(hostname, ports, device.authPersistence),
    device,
    settings: {
      accountAppUrl: getLocalUrl(ports.bank),
      accountWebsiteUrl: getLocalUrl(ports.bank),
      sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      priceNotice: { en: 'Simulated prices', he: 'שערים מדומים' },
    },
  };
}
