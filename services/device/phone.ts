import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { getReactNativePersistence } from 'firebase/auth';
import { I18nManager, Platform } from 'react-native';
import type { Device } from './device';
import { secureStorage } from './secure-storage';

const MAX_BLUR_INTENSITY = 1;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createPhoneDevice(): Device {
  return {
    authPersistence: getReactNativePersistence(secureStorage),
    secureStorage,
    hasBiometrics: async () => (await hasHardwareAsync()) && (await isEnrolledAsync()),
    authenticateUser: async (promptMessage) =>
      (await authenticateAsync({ promptMessage, disableDeviceFallback: true })).success,
    // Android hides its app switcher preview only through the flag that also blocks screenshots.
    protectAppSwitcher: () =>
      Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : preventScreenCaptureAsync(),
    applyLanguage: async (language, { allowRestart }) => {
      const isRtl = language === 'he';
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (allowRestart && I18nManager.isRTL !== isRtl)
        await reloadAppAsync('Layout direction changed');
    },
    shareCsv: async (fileName, contents) => {
      const directory = getExportDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(contents);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
    deleteSharedFiles: () => {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
