// The running application: every change passes through here, one at a time, as catch up, change, save, reconcile.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openDatabase, type Database } from '../database/database';
import type { KeyValueStore } from '../database/key-value-store';
import { DEFAULT_RECORDS, itemKey, type Records } from '../database/records';
import { withSystemAlarmIds } from './alarms/alarm-rules';
import type { Rule } from './context';
import { catchUp } from './ring/catch-up';
import { reconcile } from './ring/reconcile';
import { isOpen } from './ring/session';
import { wantedAlarms } from './ring/wanted-alarms';
import type { Permission, Scheduler, SchedulerState } from './scheduler/scheduler';

export interface AppState {
  /** Unless `ready`, the records are stand-ins that serve only to solve a ringing alarm. */
  status: 'loading' | 'ready' | 'unreadable' | 'newer';
  records: Records;
  permission: Permission;
  /** Something happened that is not stored yet. Every later step tries again. */
  hasUnsavedChanges: boolean;
  /** The system's alarms may not match the records. Every later step tries again. */
  hasSchedulerFault: boolean;
  /** The session that ended on screen and still shows "Good morning". */
  greetedSessionId: string | null;
}

export type EditResult = { ok: true } | { ok: false; message: string };

export interface Services {
  storage: KeyValueStore;
  scheduler: Scheduler;
  now: () => number;
  newId: () => string;
}

export interface Core extends Omit<Services, 'storage'> {
  store: StoreApi<AppState>;
  /** Catches up with the system and reconciles. The first call loads the records. */
  sync(): Promise<void>;
  /** A change that holds even if it cannot be stored, as a correct answer must. */
  act(rule: Rule): Promise<void>;
  /** A change that is stored or else refused. None is allowed while a session is open. */
  edit(rule: Rule): Promise<EditResult>;
  /** A change that no system alarm depends on, cheap enough for every key press. */
  note(rule: Rule): Promise<void>;
  /** For reading the history. Null unless the status is `ready`. */
  database(): Database | null;
}

const SAVE_FAILED = "Couldn't save. Free some space on this device and try again.";
const SESSION_OPEN = 'Solve the ringing alarm first.';

export function createCore({ storage, scheduler, now, newId }: Services): Core {
  const store = createStore<AppState>(() => ({
    status: 'loading',
    records: DEFAULT_RECORDS,
    permission: 'undetermined',
    hasUnsavedChanges: false,
    hasSchedulerFault: false,
    greetedSessionId: null,
  }));
  let database: Database | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  const inspect = (): Promise<SchedulerState | null> => scheduler.inspect().catch(() => null);

  async function load(): Promise<Pick<AppState, 'status' | 'records'>> {
    const { status, records } = store.getState();
    if (database || isOpen(records.session)) return { status, records };
    const opened = await openDatabase(storage, now()).catch(() => ({ status: 'unreadable' as const }));
    if (opened.status !== 'ready') return { status: opened.status, records };
    database = opened.database;
    return { status: opened.status, records: opened.records };
  }

  /** The records as stored, or null if they could not be. */
  async function save(records: Records): Promise<Records | null> {
    if (!database) return null;
    try {
      await database.save(records);
      return records.unsavedHistory.length > 0 ? { ...records, unsavedHistory: [] } : records;
    } catch {
      return null;
    }
  }

  async function keep(records: Records, more?: Partial<AppState>): Promise<void> {
    const saved = await save(records);
    store.setState({ records: saved ?? records, hasUnsavedChanges: !saved, ...more });
  }

  async function align(system: SchedulerState): Promise<boolean> {
    const { records, hasUnsavedChanges } = store.getState();
    const { held, hasFailed } = await reconcile(scheduler, system, {
      wanted: wantedAlarms(records, now()),
      shouldSound: records.session?.state === 'ringing',
      isUnreadable: (alarmId) => !database || records.damagedKeys.includes(itemKey('alarms', alarmId)),
    });
    // Until it is stored, the journal is the only durable trace of a ring. An entry that stays is skipped later.
    if (!hasUnsavedChanges && system.journal.length > 0) {
      await scheduler.acknowledge(system.journal.map(({ id }) => id)).catch(() => {});
    }
    const withIds = withSystemAlarmIds(records, held);
    if (withIds !== records) await keep(withIds);
    return !hasFailed;
  }

  function step<T>(change: (records: Records, publish: Partial<AppState>) => Promise<T>): Promise<T> {
    return inTurn(async () => {
      const { status, records } = await load();
      const system = await inspect();
      const isSessionLost = !database || records.damagedKeys.includes('session');
      const current = system ? catchUp(records, system, isSessionLost, now()) : records;
      const result = await change(current, { status, ...(system && { permission: system.permission }) });
      store.setState({ hasSchedulerFault: !system || !(await align(system)) });
      return result;
    });
  }

  const apply = (rule: Rule, records: Records): Records => rule(records, { now: now(), newId });

  return {
    store,
    scheduler,
    now,
    newId,
    database: () => database,
    sync: () => step(keep),
    act: (rule) =>
      step((before, publish) => {
        const records = apply(rule, before);
        const isJustSolved = isOpen(before.session) && records.session?.state === 'solved';
        return keep(records, isJustSolved ? { ...publish, greetedSessionId: records.session?.id } : publish);
      }),
    edit: (rule) =>
      step(async (before, publish): Promise<EditResult> => {
        const isRinging = isOpen(before.session);
        const saved = isRinging ? null : await save(apply(rule, before));
        await keep(saved ?? before, publish);
        return saved ? { ok: true } : { ok: false, message: isRinging ? SESSION_OPEN : SAVE_FAILED };
      }),
    note: (rule) => inTurn(() => keep(apply(rule, store.getState().records))),
  };
}
