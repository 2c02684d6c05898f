import { chunk, Mutex, range } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './device';

/** 500 code points are at most 2,000 bytes; SecureStore may reject more than 2,048. */
const CHUNK_LENGTH = 500;
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const mutex = new Mutex();

/** SecureStore keys allow only letters, digits, ".", "-" and "_"; Firebase's contain colons. */
function getEntryKey(key: string, suffix: number | 'count'): string {
  return `${key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`)}.${suffix}`;
}

async function listChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await SecureStore.getItemAsync(getEntryKey(key, 'count'), OPTIONS));
  return range(chunkCount).map((index) => getEntryKey(key, index));
}

async function readChunks(key: string): Promise<string | null> {
  const chunks = await Promise.all(
    (await listChunkKeys(key)).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
}

async function deleteChunks(key: string): Promise<void> {
  for (const entryKey of [getEntryKey(key, 'count'), ...(await listChunkKeys(key))])
    await SecureStore.deleteItemAsync(entryKey, OPTIONS);
}

/** The count is written last, so an interrupted write reads as absent and never as a mixture. */
async function writeChunks(key: string, value: string): Promise<void> {
  await deleteChunks(key);
  const chunks = chunk([...value], CHUNK_LENGTH);
  await Promise.all(
    chunks.map((characters, index) =>
      SecureStore.setItemAsync(getEntryKey(key, index), characters.join(''), OPTIONS),
    ),
  );
  await SecureStore.setItemAsync(getEntryKey(key, 'count'), String(chunks.length), OPTIONS);
}

async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  return operation().finally(() => mutex.release());
}

export const secureStorage: KeyValueStorage = {
  getItem: (key) => runExclusively(() => readChunks(key)),
  setItem: (key, value) => runExclusively(() => writeChunks(key, value)),
  removeItem: (key) => runExclusively(() => deleteChunks(key)),
};
