// Each fake phone, with a view of the system that does not pass through the app.
import { createAndroidPhone } from '../../scheduler/testing/android-phone';
import { createIosPhone } from '../../scheduler/testing/ios-phone';

/** `createHalf` puts the real Kotlin in place of its stand-in. */
export const android = (createHalf?) => ({
  runsCodeAtRingTime: true,
  callsAMove: 30,
  methods: ['inspect', 'schedule', 'cancelAll', 'endRing', 'acknowledge'],
  create(at: string) {
    const phone = createAndroidPhone({ at }, createHalf);
    const seen = new Set();
    return {
      phone,
      connect: (tap) => tap(phone.scheduler),
      /** Ends the sound from outside the app. Returns whether the system noted it. */
      press: async (control: 'stop' | 'silence') => (await phone[control](), true),
      /** The payloads of the rings that began since the last call. */
      async newRings() {
        const { journal } = await phone.scheduler.inspect();
        const rings = journal.filter(({ id, type }) => type === 'rang' && !seen.has(id));
        rings.forEach(({ id }) => seen.add(id));
        return rings.filter(({ at }) => at === phone.now()).map(({ payload }) => payload);
      },
      async nextFollowUpAt() {
        const { armed } = await phone.scheduler.inspect();
        const live = armed.filter(({ trigger, payload }) => trigger.at < payload.stopAt);
        return Math.min(...live.map(({ trigger }) => trigger.at));
      },
    };
  },
});

/** Mishaps strike each call to Swift, so the TypeScript half dies and fails part of the way through. */
export const ios = () => ({
  runsCodeAtRingTime: false,
  callsAMove: 200,
  methods: ['read', 'arm', 'disarm', 'stopAlert', 'commit'],
  create(at: string) {
    const phone = createIosPhone({ at });
    const { alarmKit } = phone;
    return {
      phone,
      connect: (tap) => phone.createScheduler(tap(phone.native)),
      // iOS treats both alike, so silencing stands for a dismissal that skips the stop intent.
      press(control: 'stop' | 'silence') {
        phone.quirks.skipsStopIntent = control === 'silence';
        phone.stop();
        return control === 'stop';
      },
      newRings: async () =>
        alarmKit.started.splice(0).map((id) => phone.slots().find((slot) => slot.id === id).payload),
      holdsInstants: () => [...alarmKit.alarms.values()].some(({ trigger }) => trigger.kind === 'instant'),
      nextFollowUpAt: async () => Math.min(...[...alarmKit.alarms.values()].map(({ dueAt }) => dueAt)),
    };
  },
});
