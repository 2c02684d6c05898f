import AsyncStorage from '@react-native-async-storage/async-storage';
import { getServices } from './app-services';
import type { KeyValueStorage } from './device/device';

const OWNER_KEY = 'shaar.owner';
const USER_PREFIX = 'shaar.user.';

let activePrefix: string | null = null;

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** AsyncStorage keyed by the signed-in user. While closed, it reads and writes nothing. */
export const userStorage: KeyValueStorage = {
  getItem: async (key) => (activePrefix ? AsyncStorage.getItem(activePrefix + key) : null),
  setItem: async (key, value) =>
    activePrefix ? AsyncStorage.setItem(activePrefix + key, value) : undefined,
  removeItem: async (key) =>
    activePrefix ? AsyncStorage.removeItem(activePrefix + key) : undefined,
};

export async function listUserKeys(keyPrefix: string): Promise<string[]> {
  const prefix = activePrefix;
  return prefix ? (await listKeys(prefix + keyPrefix)).map((key) => key.slice(prefix.length)) : [];
}

export function readStorageOwner(): Promise<string | null> {
  return AsyncStorage.getItem(OWNER_KEY);
}

export function closeUserStorage(): void {
  activePrefix = null;
}

export async function wipeUserStorage(): Promise<void> {
  closeUserStorage();
  await AsyncStorage.multiRemove([OWNER_KEY, ...(await listKeys(USER_PREFIX))]);
  getServices().device.deleteSharedFiles();
}

/** Opens `userId`'s storage, first wiping what any other user left. */
export async function openUserStorage(userId: string): Promise<void> {
  if ((await readStorageOwner()) !== userId) {
    await wipeUserStorage();
    await AsyncStorage.setItem(OWNER_KEY, userId);
  }
  activePrefix = `${USER_PREFIX}${userId}.`;
}
