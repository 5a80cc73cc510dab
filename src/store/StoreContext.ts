import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppActions } from './AppActions';
import type { AppState } from './AppState';
import type { AppStore } from './createAppStore';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (store === null) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

/** `selector` must return a stable reference for unchanged state. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), selector);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
