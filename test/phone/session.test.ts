import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { authenticateAsync } from 'expo-local-authentication';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/domain/limits';
import { restoreSession } from '@/stores/session';
import { useUserSettings } from '@/stores/user-settings';
import { advanceTime, launchApp, runOperation } from './support/phone-app';

const enableBiometrics = () => useUserSettings.setState({ usesBiometrics: true });

/** The clock moves without timers firing, as it does for a suspended app. */
async function spendTimeInBackground(minutes) {
  const emitAppState = (state) =>
    act(async () => AppState.addEventListener.mock.calls.at(-1)[1](state));
  await emitAppState('background');
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await emitAppState('active');
  await advanceTime(100);
}

test.each([
  [5, 'without biometrics', '/settings', undefined],
  [5, 'with biometrics', '/unlock', enableBiometrics],
  [16, 'with biometrics', '/sign-in', enableBiometrics],
  [-60, 'by a clock that was set back', '/sign-in', undefined],
])(
  '%i minutes in the background %s lead to %s',
  async (minutes, _title, expectedPath, prepareState) => {
    await launchApp('/settings', { prepareState });
    await spendTimeInBackground(minutes);
    expect(screen).toHavePathname(expectedPath);
  },
);

test('a recognised face or finger reopens the last screen', async () => {
  await launchApp('/settings', { prepareState: enableBiometrics });
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await spendTimeInBackground(5);
  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

test('biometrics do not reopen a session that expired during the prompt', async () => {
  await launchApp('/settings', { prepareState: enableBiometrics });
  authenticateAsync.mockImplementationOnce(async () => {
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
    return { success: true };
  });
  await spendTimeInBackground(14);
  expect(screen).toHavePathname('/sign-in');
});

test('a keychain session that outlived a reinstall is discarded', async () => {
  await launchApp('/settings', { prepareState: () => AsyncStorage.clear().then(restoreSession) });
  expect(screen).toHavePathname('/sign-in');
});

test('only a touch is reported as activity, not polling', async () => {
  await launchApp('/');
  const countReports = () =>
    runOperation.mock.calls.filter(([operation]) => operation === 'reportActivity').length;
  await advanceTime(3 * MINUTE_MS);
  expect(countReports()).toBe(0);
  fireEvent.press(screen.getByRole('button', { name: 'Hide balances' }));
  await advanceTime(100);
  expect(countReports()).toBe(1);
});
