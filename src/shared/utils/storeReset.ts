import type { StoreApi } from 'zustand';

const resetFunctions = new Set<() => void>();

/** Makes "Delete all data" return a module-level store to its initial state. */
export function registerStoreReset<State>(store: StoreApi<State>): void {
  resetFunctions.add(() => store.setState(store.getInitialState(), true));
}

export function resetRegisteredStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
