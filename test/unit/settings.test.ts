import { afterEach, expect, test, vi } from 'vitest';
import { readHttpsUrl, readSetting } from '@/functions/settings';
import { readEnvironment } from '@/services/environment';

afterEach(() => vi.unstubAllEnvs());

test('the app names a missing setting', () => {
  vi.stubEnv('EXPO_PUBLIC_ACCOUNT_WEBSITE_URL', 'https://bank.example');
  expect(readEnvironment).toThrow('Missing setting EXPO_PUBLIC_FIREBASE_API_KEY');
});

test('the functions name a missing setting', () => {
  expect(() => readSetting({ name: 'BANK_FEED_SECRET', value: () => '' })).toThrow(
    'Missing setting BANK_FEED_SECRET',
  );
});

test('the gateway address must use HTTPS', () => {
  expect(() =>
    readHttpsUrl({ name: 'BANK_GATEWAY_URL', value: () => 'http://bank.example' }),
  ).toThrow('must start with https://');
});
