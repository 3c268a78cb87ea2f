// The contract between the app and whatever rings. Times are milliseconds since the epoch.

/** A ring that nobody touches falls silent after this long. */
export const RING_MINUTES = 10;
/** Follow-ups end when nobody has touched the session for this long. */
export const ABANDON_MINUTES = 240;

export type Trigger =
  /** Every week at this wall-clock time, with no help from the app. Day 0 is Sunday. */
  | { kind: 'weekly'; weekday: number; hour: number; minute: number }
  /** Once, the next time that the wall clock reads this. */
  | { kind: 'once'; hour: number; minute: number }
  /** Once, at this instant. */
  | { kind: 'instant'; at: number };

export type RingSound =
  /** `name` is a file of assets/sounds, without ".wav". */
  | { kind: 'builtin'; name: string }
  /** `name` is a file in the "sounds" folder of the app's documents. The default plays if it is gone. */
  | { kind: 'custom'; name: string };

/** All that the system needs to ring and to arm follow-ups while the app is dead. */
export interface Payload {
  role: 'alarm' | 'test' | 'followUp';
  alarmId: string;
  label: string;
  sound: RingSound;
  reRingMinutes: number;
  solveLimitMinutes: number;
  ringMinutes: number;
  abandonMinutes: number;
  /** Follow-ups only: one that comes due at or after this instant does not ring. */
  stopAt: number | null;
}

export interface SystemAlarm {
  trigger: Trigger;
  payload: Payload;
}

export interface ArmedAlarm extends SystemAlarm {
  id: string;
}

export interface JournalEntry {
  /** Never reused. The id of a `rang` entry also names that ring. */
  id: string;
  /** `stopped` is a stop that brought the app on screen. Any other stop is `silenced`. */
  type: 'rang' | 'stopped' | 'silenced';
  at: number;
  /** Of the system alarm that rang. */
  payload: Payload;
}

/** `unavailable`: this build has no system-alarm module, as in Expo Go. */
export type Permission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

/** Taken at one instant: the journal explains every follow-up and ring in it. */
export interface SchedulerState {
  permission: Permission;
  /** Only what the system really holds. */
  armed: ArmedAlarm[];
  /** It also holds alarms that it was told to drop, and would not. */
  hasStrays?: boolean;
  /** The ring that is sounding now. */
  ringId: string | null;
  /** Entries not yet acknowledged, oldest first. */
  journal: JournalEntry[];
}

/**
 * On its own, with the app dead, a Scheduler keeps one follow-up armed: an `instant` alarm with the payload
 * of what last rang and the role `followUp`. Each time it arms one, it drops every other follow-up.
 *
 * | When                         | Journal    | The follow-up comes at  | Its `stopAt`         |
 * | ---------------------------- | ---------- | ----------------------- | -------------------- |
 * | An alarm or test rings       | `rang`     | now + reRingMinutes     | now + abandonMinutes |
 * | A follow-up rings            | `rang`     | now + reRingMinutes     | unchanged            |
 * | One comes due during a ring  |            | its time + reRingMinutes| unchanged            |
 * | A ring lasts ringMinutes     |            | now + reRingMinutes     | unchanged            |
 * | The ring is silenced         | `silenced` | now + reRingMinutes     | now + abandonMinutes |
 * | The ring is stopped          | `stopped`  | now + solveLimitMinutes | now + abandonMinutes |
 *
 * One sound plays at a time: an alarm that comes due during a ring takes it over. A system that runs no code
 * at ring time may ring the follow-up in the third row, and then journals it.
 */
export interface Scheduler {
  /** Rejects without the permission, and for an instant that has passed. */
  schedule(trigger: Trigger, payload: Payload): Promise<string>;
  /** An unknown id is harmless. A sounding ring goes on. */
  cancel(id: string): Promise<void>;
  cancelAll(ids: string[]): Promise<void>;
  /** Rejects when the state cannot be read: that is never the same as empty. */
  inspect(): Promise<SchedulerState>;
  /** Drops journal entries that the app has stored. */
  acknowledge(entryIds: string[]): Promise<void>;
  /** Ends that ring's sound if it still plays. Journals nothing and moves no follow-up. */
  endRing(ringId: string): Promise<void>;
  /** Asks for all that ringing needs, notifications included. */
  requestPermission(): Promise<Permission>;
  /** Opens the system page on which the missing permission is granted. */
  openSettings(): Promise<void>;
  /** Calls back when the journal, the ring or the permission changes while the app runs. Returns the undo. */
  subscribe(listener: () => void): () => void;
}
