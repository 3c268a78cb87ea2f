import { router } from 'expo-router';

import type { EditResult } from '../app/core';
import { isFinished, isRetakeLocked, startLevelCheck } from '../app/levels/level-check';
import { core } from '../app/wiring';
import { useAppState } from './use-app-state';

export interface LevelCheckRetake {
  isLocked: boolean;
  isUnderWay: boolean;
  open: () => void;
  /** Starts the check without leaving the screen. */
  start: () => Promise<EditResult>;
}

export function useLevelCheckRetake(): LevelCheckRetake {
  const isUnderWay = useAppState(({ records: { levelCheck } }) => !!levelCheck && !isFinished(levelCheck));
  const isLocked = useAppState(({ records }) => isRetakeLocked(records, core.now())) && !isUnderWay;
  const start = (): Promise<EditResult> => core.edit(startLevelCheck);
  const open = (): void => {
    if (isLocked) router.navigate('/paywall');
    else void start().then(() => router.navigate('/level-check'));
  };
  return { isLocked, isUnderWay, open, start };
}
