import { reloadAppAsync } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance, I18nManager, Platform } from 'react-native';
import type { Device } from './device';
import { deleteSharedFiles, fileCache, shareCsv } from './files';
import { secureStorage } from './secure-storage';

const MAX_BLUR_INTENSITY = 1;

async function protectAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  // Android hides its preview only through the flag that also blocks screenshots. The module
  // ignores a repeated request, so it is reset first in case the window is a new one.
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}

export function createPhoneDevice(): Device {
  return {
    authPersistence: getReactNativePersistence(secureStorage),
    secureStorage,
    fileCache,
    shareCsv,
    deleteSharedFiles,
    protectAppSwitcher,
    hasBiometrics: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
    authenticateUser: async (promptMessage, cancelLabel) => {
      const { success } = await authenticateAsync({
        promptMessage,
        cancelLabel,
        fallbackLabel: '',
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
      });
      return success;
    },
    applyAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    applyLanguage: async (language, { allowRestart }) => {
      const isRtl = language === 'he';
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (allowRestart && I18nManager.isRTL !== isRtl)
        await reloadAppAsync('Layout direction changed');
    },
  };
}
