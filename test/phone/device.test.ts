import { beforeEach, expect, jest, test } from '@jest/globals';
import { init } from '@sentry/react-native';
import { reloadAppAsync } from 'expo';
import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { act, screen } from 'expo-router/testing-library';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { I18nManager, Linking, Platform } from 'react-native';
import { openAccountApp } from '@/services/account-app';
import { provideServices } from '@/services/app-services';
import { startCrashReports } from '@/services/crash-reports';
import { createPhoneDevice } from '@/services/device/phone';
import { changeLanguage } from '@/stores/preferences';
import { launchApp } from './support/phone-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => void jest.clearAllMocks());

test('a first launch in Hebrew is right-to-left without a restart', async () => {
  await launchApp('/settings', { language: 'he' });
  expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'style', 'direction'])).toContain(
    '"direction":"rtl"',
  );
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('changing to Hebrew sets the native direction and restarts once', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  await launchApp('/settings');
  await act(() => changeLanguage('he'));
  expect(forceRtl).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("the app switcher's preview is covered by the platform's own means", async () => {
  await launchApp('/settings');
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

test('weak biometrics do not count as available', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.BIOMETRIC_WEAK);
  expect(await createPhoneDevice().hasBiometrics()).toBe(false);
});

test('the website opens when the account-management app is not installed', async () => {
  provideServices({
    settings: { accountAppUrl: 'bank://home', accountWebsiteUrl: 'https://bank.example' },
  });
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
  await openAccountApp();
  expect(Linking.openURL.mock.calls).toEqual([['bank://home'], ['https://bank.example']]);
});

test('Sentry is not started without a DSN', () => {
  startCrashReports(undefined);
  expect(init).not.toHaveBeenCalled();
});
