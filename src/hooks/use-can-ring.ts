import { useAppState } from './use-app-state';

export function useCanRing(): boolean {
  return useAppState(({ permission }) => permission === 'granted');
}
