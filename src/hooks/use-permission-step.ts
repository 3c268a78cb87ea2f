import { finishOnboarding } from '../app/levels/level-check';
import { core } from '../app/wiring';
import { useEdit } from './use-edit';

export function usePermissionStep(): { error: string | null; onAsk: () => void } {
  const { error, run } = useEdit();
  const onAsk = async (): Promise<void> => {
    // Any outcome leads on: the Alarm List says so if the permission is missing.
    await Promise.allSettled([core.scheduler.requestPermission()]);
    await run(core.edit(finishOnboarding));
  };
  return { error, onAsk };
}
