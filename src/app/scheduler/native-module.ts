// What modules/system-alarm offers. Structured values cross as JSON text, so that nothing converts them on the way.
import type { Permission } from './scheduler';

export const MODULE_NAME = 'SystemAlarm';
export const CHANGE_EVENT = 'onChange';

interface SharedFunctions {
  openSettings(): Promise<void>;
  addListener(event: typeof CHANGE_EVENT, listener: () => void): { remove(): void };
}

/** Android runs our code at ring time, so Kotlin carries out the whole contract. */
export interface AndroidModule extends SharedFunctions {
  /** Takes an `ArmedAlarm`. */
  schedule(alarm: string): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Gives a `SchedulerState` whose permission is `granted` or `denied`. */
  inspect(): Promise<string>;
  acknowledge(entryIds: string[]): Promise<void>;
  endRing(ringId: string): Promise<void>;
}

/** iOS runs nothing at ring time, so Swift only holds AlarmKit alarms and notes each stop. */
export interface IosModule extends SharedFunctions {
  /** Gives a `Snapshot`. */
  read(): Promise<string>;
  /** Stores the ledger and forgets the stops that it accounts for, in one write. */
  commit(ledger: string, stopIds: string[]): Promise<void>;
  /** Takes a `Slot`. Rejects for a live id, a past instant, or a full system. */
  arm(slot: string): Promise<void>;
  /** Cancels the alarm if the system holds it, and forgets the slot. */
  disarm(slotId: string): Promise<void>;
  /** Ends an alert. A weekly alarm stays armed. */
  stopAlert(slotId: string): Promise<void>;
  requestAuthorization(): Promise<void>;
}

/** What both phone Schedulers need besides their module. */
export interface Phone {
  now(): number;
  /** A UUID in lower case. */
  newId(): string;
  notificationPermission(): Promise<Exclude<Permission, 'unavailable'>>;
  requestNotifications(): Promise<void>;
}
