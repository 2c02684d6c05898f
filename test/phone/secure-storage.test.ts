import { beforeEach, expect, test } from '@jest/globals';
import { createPhoneDevice } from '@/services/device/phone';
import { entries } from './support/fake-secure-store';

const { secureStorage, authPersistence } = createPhoneDevice();
const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';

beforeEach(() => entries.clear());

test('Firebase Auth keeps its tokens in secure storage', () => {
  expect(authPersistence.storage).toBe(secureStorage);
});

test.each(['a', 'ש', '😀'])('5,000 of %s read back whole', async (character) => {
  await secureStorage.setItem(FIREBASE_KEY, character.repeat(5000));
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(character.repeat(5000));
});

test('concurrent writes leave the last value', async () => {
  await Promise.all(
    ['a'.repeat(3000), 'b'.repeat(700)].map((value) => secureStorage.setItem(FIREBASE_KEY, value)),
  );
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('b'.repeat(700));
});

test('removing a value leaves no chunk, even of a longer earlier value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  await secureStorage.setItem(FIREBASE_KEY, 'b');
  await secureStorage.removeItem(FIREBASE_KEY);
  expect(entries.size).toBe(0);
});
