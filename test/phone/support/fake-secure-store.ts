// Enforces SecureStore's documented limits on keys and values.

export const entries = new Map();

function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key ${key}`);
  return key;
}

export async function getItemAsync(key) {
  return entries.get(checkKey(key)) ?? null;
}

export async function setItemAsync(key, value) {
  if (new TextEncoder().encode(value).length > 2048)
    throw new Error('SecureStore value exceeds 2,048 bytes');
  entries.set(checkKey(key), value);
}

export async function deleteItemAsync(key) {
  entries.delete(checkKey(key));
}
