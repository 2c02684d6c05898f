import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { FORMAT_VERSION } from '@/domain/limits';
import type { KeyValueStorage } from '@/services/device/device';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

/** Creates a versioned store that loads only when `persist.rehydrate()` is called. */
export function createPersistedStore<State extends object>(
  name: string,
  storage: KeyValueStorage,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
