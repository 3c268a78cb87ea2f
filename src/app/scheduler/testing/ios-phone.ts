import { addMinutes } from '../../../utils/time';
import { dueTime } from '../due-time';
import { createIosScheduler } from '../ios/ios-scheduler';
import { CLEARANCE, FOLLOW_UP_COUNT, isFollowUp } from '../ios/plan';
import { FOLLOW_UP_GROUP, type Slot } from '../ios/slot';
import type { IosModule } from '../native-module';
import { createFakeAlarmKit } from './fake-alarm-kit';
import { createFakePhone, type PhoneOptions, type Surroundings } from './fake-phone';

/** Swift writes a record's keys in no fixed order. */
const withKeysReversed = (_key: string, value: unknown) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

/** Follows AlarmCenter.swift step for step. */
function createIosSystem(surroundings: Surroundings) {
  const { now, newId } = surroundings;
  const listeners = new Set<() => void>();
  const notify = () => listeners.forEach((listener) => listener());
  const alarmKit = createFakeAlarmKit(surroundings, notify);
  const store = { slots: [] as Slot[], stops: [], ledger: undefined };
  /** `answer` is what the user will say if asked for the permission. */
  const quirks = { skipsStopIntent: false, isStoreUnreadable: false, answer: 'granted' };

  function arm(slot: Slot) {
    alarmKit.schedule(slot.id, slot.trigger, slot.payload.sound);
    store.slots.push(slot);
  }

  function cancel(id: string) {
    if (alarmKit.alarms.has(id)) alarmKit.cancel(id);
  }

  function restartFollowUps(slotId: string) {
    const slots = [...store.slots];
    const stopped = slots.find(({ id }) => id === slotId);
    if (!stopped) return;
    store.stops.push({ id: newId(), slotId, at: now(), payload: stopped.payload });
    const payload = { ...stopped.payload, role: 'followUp' as const };
    const takeOvers = slots
      .filter((slot) => !isFollowUp(slot) && slot.id !== slotId && alarmKit.alarms.has(slot.id))
      .map(({ trigger }) => dueTime(trigger, now()))
      .filter((due) => due > now())
      .map((due) => due - CLEARANCE);
    const end = Math.min(addMinutes(now(), payload.abandonMinutes), ...takeOvers);
    for (let step = 1; step <= FOLLOW_UP_COUNT; step++) {
      const at = addMinutes(now(), step * payload.reRingMinutes);
      if (at >= end) break;
      arm({ id: newId(), group: FOLLOW_UP_GROUP, trigger: { kind: 'instant', at }, payload });
    }
    for (const old of slots.filter(isFollowUp)) {
      if (old.cancelledAt !== undefined || ![stopped.group, FOLLOW_UP_GROUP].includes(old.group)) continue;
      cancel(old.id);
      old.cancelledAt = now();
    }
  }

  function dismiss() {
    const alerting = alarmKit.alertingIds();
    alerting.forEach(alarmKit.endAlert);
    if (alerting.length === 0 || quirks.skipsStopIntent) return;
    try {
      restartFollowUps(alerting.at(-1));
    } catch {
      // The intent has nobody to tell.
    }
    notify();
  }

  const native: IosModule = {
    async read() {
      if (quirks.isStoreUnreadable) throw new Error('The file cannot be opened.');
      const ids = { held: [...alarmKit.alarms.keys()], alerting: alarmKit.alertingIds() };
      return JSON.stringify({ permission: alarmKit.permission, ...ids, ...store }, withKeysReversed);
    },
    async commit(ledger, stopIds) {
      Object.assign(store, { ledger, stops: store.stops.filter(({ id }) => !stopIds.includes(id)) });
    },
    async arm(json) {
      const slot = JSON.parse(json);
      if (!slot.payload.label.isWellFormed()) throw new Error('The data is not valid JSON.');
      arm(slot);
    },
    async disarm(slotId) {
      cancel(slotId);
      store.slots = store.slots.filter(({ id }) => id !== slotId);
    },
    async stopAlert(slotId) {
      if (alarmKit.refusesToStop) throw new Error('com.apple.AlarmKit.Alarm error 0');
      alarmKit.endAlert(slotId);
    },
    async requestAuthorization() {
      if (alarmKit.permission === 'undetermined') alarmKit.permission = quirks.answer;
    },
    async openSettings() {},
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const device = {
    now,
    newId,
    notificationPermission: async () => 'denied' as const,
    async requestNotifications() {},
  };

  return {
    scheduler: createIosScheduler(native, device),
    /** The TypeScript half of another run of the app, over `module`. */
    createScheduler: (module: IosModule) => createIosScheduler(module, device),
    slots: () => store.slots,
    sound: alarmKit.sound,
    nextEventAt: alarmKit.nextEventAt,
    runDueEvents: alarmKit.runDueEvents,
    stop: dismiss,
    silence: dismiss,
    setAllowed(isAllowed: boolean) {
      alarmKit.permission = isAllowed ? 'granted' : 'denied';
      if (!isAllowed) alarmKit.alarms.clear();
    },
    clockChanged: alarmKit.clockChanged,
    boot: alarmKit.boot,
    alarmKit,
    native,
    quirks,
    runStopIntent: restartFollowUps,
  };
}

/** The real TypeScript half over a fake iPhone. */
export const createIosPhone = (options?: PhoneOptions) => createFakePhone(createIosSystem, options);
