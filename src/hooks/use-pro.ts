import { router } from 'expo-router';

import { isPro } from '../app/billing/entitlement';
import { core } from '../app/wiring';
import { useAppState } from './use-app-state';

const onUnlock = (): void => router.navigate('/paywall');

export function usePro(): { isPro: boolean; onUnlock: () => void } {
  return { isPro: useAppState(({ records }) => isPro(records.entitlement, core.now())), onUnlock };
}
