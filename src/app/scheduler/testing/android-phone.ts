import { createAndroidScheduler } from '../android-scheduler';
import type { AndroidModule } from '../native-module';
import { createFakePhone, type FakeSystem, type PhoneOptions, type Surroundings } from './fake-phone';
import { createLocalSystem } from './local-phone';

export type AndroidHalf = Omit<FakeSystem, 'scheduler'> & { native: AndroidModule };

/** Stands in for the Kotlin half where there is no JVM. `npm run test:native` holds the two to the same rings. */
function createStandInHalf(surroundings: Surroundings): AndroidHalf {
  const givenIds: string[] = [];
  const { scheduler, ...system } = createLocalSystem({
    ...surroundings,
    newId: () => givenIds.pop() ?? surroundings.newId(),
  });
  const native: AndroidModule = {
    async schedule(alarm) {
      const { id, trigger, payload } = JSON.parse(alarm);
      givenIds.push(id);
      const scheduled = scheduler.schedule(trigger, payload);
      givenIds.length = 0;
      await scheduled;
    },
    cancel: scheduler.cancelAll,
    inspect: async () => JSON.stringify(await scheduler.inspect()),
    acknowledge: scheduler.acknowledge,
    endRing: scheduler.endRing,
    openSettings: scheduler.openSettings,
    addListener: (_event, listener) => ({ remove: scheduler.subscribe(listener) }),
  };
  return { ...system, native };
}

/** The real TypeScript half over a fake Android. */
export function createAndroidPhone(options?: PhoneOptions, createHalf = createStandInHalf) {
  return createFakePhone((surroundings) => {
    const { native, ...system } = createHalf(surroundings);
    /** The permission, and what the user will say if asked. */
    const notifications = { status: 'granted', answer: 'granted' };
    const scheduler = createAndroidScheduler(native, {
      ...surroundings,
      notificationPermission: async () => notifications.status,
      async requestNotifications() {
        if (notifications.status === 'undetermined') notifications.status = notifications.answer;
      },
    });
    return { ...system, scheduler, notifications };
  }, options);
}
