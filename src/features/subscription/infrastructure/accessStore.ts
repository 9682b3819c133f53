import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { INITIAL_ACCESS_STATE, type AccessState } from '../domain/access';

export function createAccessStore() {
  return createStore<AccessState>()(
    persist(() => INITIAL_ACCESS_STATE, {
      name: 'access',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // Replaces the state in memory, so that none of it outlives "Delete all data".
      merge: (persistedState) => Object.assign({}, INITIAL_ACCESS_STATE, persistedState),
      skipHydration: true,
    }),
  );
}
