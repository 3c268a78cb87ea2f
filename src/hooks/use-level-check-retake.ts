import { router } from 'expo-router';

import { isFinished, isRetakeLocked, startLevelCheck } from '../app/levels/level-check';
import { core } from '../app/wiring';
import { useAppState } from './use-app-state';

export interface LevelCheckRetake {
  isLocked: boolean;
  isUnderWay: boolean;
  open: () => void;
}

export function useLevelCheckRetake(): LevelCheckRetake {
  const isUnderWay = useAppState(({ records: { levelCheck } }) => !!levelCheck && !isFinished(levelCheck));
  const isLocked = useAppState(({ records }) => isRetakeLocked(records, core.now())) && !isUnderWay;
  const open = (): void => {
    if (isLocked) router.navigate('/paywall');
    else void core.edit(startLevelCheck).then(() => router.navigate('/level-check'));
  };
  return { isLocked, isUnderWay, open };
}
