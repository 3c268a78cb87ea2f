import { createChangeListeners } from './change-listeners';
import type { AndroidModule, Phone } from './native-module';
import type { Scheduler, SchedulerState } from './scheduler';

/**
 * Without notifications a ring has no Stop outside the app, so the permission is not `granted`. Android still
 * takes and sounds alarms then, so `schedule` works and they stay armed.
 */
export function createAndroidScheduler(native: AndroidModule, phone: Phone): Scheduler {
  const { notify, subscribe } = createChangeListeners(native);

  async function inspect(): Promise<SchedulerState> {
    const notifications = await phone.notificationPermission();
    const state: SchedulerState = JSON.parse(await native.inspect());
    return notifications === 'granted' ? state : { ...state, permission: notifications };
  }

  return {
    async schedule(trigger, payload) {
      const id = phone.newId();
      await native.schedule(JSON.stringify({ id, trigger, payload }));
      return id;
    },
    cancel: (id) => native.cancel([id]),
    cancelAll: (ids) => native.cancel(ids),
    inspect,
    acknowledge: (entryIds) => native.acknowledge(entryIds),
    endRing: (ringId) => native.endRing(ringId),
    // Exact alarms have no dialog: they are granted at install, and given back only in Settings.
    async requestPermission() {
      await phone.requestNotifications();
      notify();
      return (await inspect()).permission;
    },
    openSettings: () => native.openSettings(),
    subscribe,
  };
}
