import { createLocalScheduler } from '../local-scheduler';
import { createFakePhone, type PhoneOptions, type Surroundings } from './fake-phone';

export function createLocalSystem({ now, newId, heard }: Surroundings) {
  let sound = null;
  const scheduler = createLocalScheduler({
    now,
    newId,
    play(next) {
      sound = next;
      if (next) heard(next);
    },
  });
  return {
    scheduler,
    sound: () => sound,
    nextEventAt: scheduler.nextDueAt,
    runDueEvents: scheduler.advance,
    stop: scheduler.stop,
    silence: scheduler.silence,
    setAllowed: (isAllowed: boolean) => scheduler.setPermission(isAllowed ? 'granted' : 'denied'),
    clockChanged: scheduler.clockChanged,
    boot: scheduler.advance,
  };
}

export const createLocalPhone = (options?: PhoneOptions) => createFakePhone(createLocalSystem, options);
