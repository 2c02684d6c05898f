import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { FORMAT_VERSION } from '@/domain/limits';

// Outside the user's storage, so that it survives sign-out. It holds a random key and no terms.
function getStorageKey(userId: string): string {
  return `shaar.pendingOrder.${userId}`;
}

export async function readPendingOrderKey(userId: string): Promise<string | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  const [, clientOrderKey] = attempt(
    () => (JSON.parse(json ?? '{}') as { clientOrderKey?: string }).clientOrderKey,
  );
  return clientOrderKey ?? null;
}

export function savePendingOrderKey(userId: string, clientOrderKey: string): Promise<void> {
  return AsyncStorage.setItem(
    getStorageKey(userId),
    JSON.stringify({ formatVersion: FORMAT_VERSION, clientOrderKey }),
  );
}

export function clearPendingOrderKey(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
