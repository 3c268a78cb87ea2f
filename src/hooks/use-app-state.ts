import { useStore } from 'zustand';

import type { AppState } from '../app/core';
import { core } from '../app/wiring';

/** Redraws only when the selected value changes, so select stored objects or plain values. */
export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(core.store, select);
}
