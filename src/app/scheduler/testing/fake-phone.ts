// What every fake phone offers a test: a Scheduler, and the hands and the clock around it.
import { setTimeZone } from '../../../utils/testing/time-zone';
import type { RingSound, Scheduler } from '../scheduler';

export interface Clock {
  now(): number;
  set(instant: number): void;
}

/** The part that differs between platforms. */
export interface FakeSystem {
  scheduler: Scheduler;
  sound(): RingSound | null;
  nextEventAt(): number | null;
  runDueEvents(): unknown;
  /** The system's Stop button, and a volume key. */
  stop(): unknown;
  silence(): unknown;
  setAllowed(isAllowed: boolean): unknown;
  clockChanged(): unknown;
  boot(): unknown;
}

export interface Surroundings {
  now(): number;
  newId(): string;
  /** The system calls this each time a sound starts. */
  heard(sound: RingSound): void;
}

export interface PhoneOptions {
  /** Local time. */
  at?: string;
  /** For a test that keeps the time itself, as with fake timers. */
  clock?: Clock;
}

function createClock(start: number): Clock {
  let instant = start;
  return { now: () => instant, set: (next) => void (instant = next) };
}

export function createFakePhone<System extends FakeSystem>(
  createSystem: (surroundings: Surroundings) => System,
  { at = '2027-01-06T06:00', clock = createClock(new Date(at).getTime()) }: PhoneOptions = {},
) {
  const rings: { at: number; sound: RingSound }[] = [];
  let lastId = 0;
  const system = createSystem({
    now: clock.now,
    newId: () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`,
    heard: (sound) => rings.push({ at: clock.now(), sound }),
  });

  /** Lets real time pass. The app is dead meanwhile, unless `afterEvent` runs it. */
  async function advance(milliseconds: number, afterEvent?: () => unknown) {
    const until = clock.now() + milliseconds;
    for (let next = system.nextEventAt(); next !== null && next <= until; next = system.nextEventAt()) {
      clock.set(Math.max(clock.now(), next));
      await system.runDueEvents();
      await afterEvent?.();
    }
    clock.set(until);
  }

  return {
    ...system,
    /** Every sound that started, with its time. */
    rings,
    now: clock.now,
    advance,
    advanceTo: (time: string, afterEvent?: () => unknown) =>
      advance(new Date(time).getTime() - clock.now(), afterEvent),
    async moveClock(milliseconds: number) {
      clock.set(clock.now() + milliseconds);
      await system.clockChanged();
    },
    /** Moves the whole process: set the zone back after the test. */
    async moveToZone(zone: string) {
      setTimeZone(zone);
      await system.clockChanged();
    },
    async reboot(millisecondsOff = 0) {
      clock.set(clock.now() + millisecondsOff);
      await system.boot();
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone<FakeSystem>>;
