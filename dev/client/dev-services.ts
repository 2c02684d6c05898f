import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import type { AppServices } from '@/services/app-services';
import { createPhoneDevice } from '@/services/device/phone';
import { createFirebaseClient } from '@/services/firebase';
import { FIREBASE_OPTIONS, getLocalUrl, getPorts } from '../environment';
import { createBrowserDevice } from './browser-device';

export function createDevServices(): AppServices {
  const isBrowser = Platform.OS === 'web';
  const { hostname, port } = new URL(
    isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const ports = getPorts(Number(port));
  const device = isBrowser ? createBrowserDevice() : createPhoneDevice();

  const firebase = createFirebaseClient(FIREBASE_OPTIONS, device.authPersistence);
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);

  return {
    firebase,
    device,
    settings: {
      accountAppUrl: getLocalUrl(ports.bank),
      accountWebsiteUrl: getLocalUrl(ports.bank),
      sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      priceNotice: { en: 'Simulated prices', he: 'שערים מדומים' },
    },
  };
}
