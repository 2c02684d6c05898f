import type * as z from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { FORMAT_VERSION } from '@/domain/limits';
import type { KeyValueStorage } from '@/services/device/device';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/**
 * Creates a versioned store that loads only when `persist.rehydrate()` is called.
 * The defaults in `schema` are the initial state, and a record that fails `schema` is ignored.
 */
export function createPersistedStore<State extends object>(
  name: string,
  storage: KeyValueStorage,
  schema: z.ZodType<State>,
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => schema.parse({}), {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      merge: (stored, current) => schema.safeParse(stored).data ?? current,
      skipHydration: true,
    }),
  );
}
