// The running application: every change passes through here, one at a time, as catch up, change, save, reconcile.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openDatabase, type Database } from '../database/database';
import type { KeyValueStore } from '../database/key-value-store';
import { DEFAULT_RECORDS, type Records } from '../database/records';
import { withSystemAlarmIds } from './alarms/alarm-rules';
import type { Rule } from './context';
import { withTouch } from './ring/apply-event';
import { catchUp } from './ring/catch-up';
import { isFinished, isOpen } from './ring/session';
import { withStandInSession } from './ring/stand-in-session';
import { linkToSystem } from './ring/system-link';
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

interface CaughtUp {
  /** Null when the system could not be read. */
  system: SchedulerState | null;
  before: Records;
  /** Shown together with the records that the step ends on. */
  publish: Partial<AppState>;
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
  const link = linkToSystem(scheduler, now);
  let database: Database | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  async function load(): Promise<Pick<AppState, 'status' | 'records'>> {
    const { status, records } = store.getState();
    if (database || isOpen(records.session)) return { status, records };
    const opened = await openDatabase(storage, now()).catch(() => ({ status: 'unreadable' as const }));
    if (opened.status !== 'ready') return { status: opened.status, records };
    database = opened.database;
    return { status: opened.status, records: withStandInSession(opened.records, records) };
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
    // Removing needs no space, and keeps a restart from finding the session still open.
    if (!saved && isFinished(records.session)) await database?.dropStaleSession(records).catch(() => {});
  }

  async function align(system: SchedulerState | null): Promise<void> {
    const { records, hasUnsavedChanges } = store.getState();
    const standing = !database ? 'unreadable' : hasUnsavedChanges ? 'unsaved' : 'stored';
    const { held, hasFailed } = await link.align(system, records, standing);
    const withIds = held ? withSystemAlarmIds(records, held) : records;
    if (withIds !== records) await keep(withIds);
    if (hasFailed !== store.getState().hasSchedulerFault) store.setState({ hasSchedulerFault: hasFailed });
  }

  async function caughtUp(): Promise<CaughtUp> {
    const { status, records } = await load();
    const system = await link.inspect();
    if (!system) return { system, before: records, publish: { status, hasSchedulerFault: true } };
    const isSessionLost = !database || records.damagedKeys.includes('session');
    const before = catchUp(records, system, isSessionLost, now());
    return { system, before, publish: { status, permission: system.permission } };
  }

  const apply = (rule: Rule, records: Records): Records => rule(records, { now: now(), newId });

  async function sync(): Promise<void> {
    const { system, before, publish } = await caughtUp();
    await keep(before, publish);
    if (system) await align(system);
  }

  async function act(rule: Rule): Promise<void> {
    const { system, before, publish } = await caughtUp();
    // An unread journal may hold a touch, so without it no session counts as abandoned.
    const records = apply(rule, system ? before : withTouch(before, now()));
    const isJustSolved = isOpen(before.session) && records.session?.state === 'solved';
    await keep(records, isJustSolved ? { ...publish, greetedSessionId: records.session?.id } : publish);
    await align(system);
  }

  async function edit(rule: Rule): Promise<EditResult> {
    const { system, before, publish } = await caughtUp();
    const isRinging = isOpen(before.session);
    const saved = isRinging ? null : await save(apply(rule, before));
    if (saved) store.setState({ records: saved, hasUnsavedChanges: false, ...publish });
    else await keep(before, publish);
    await align(system);
    return saved ? { ok: true } : { ok: false, message: isRinging ? SESSION_OPEN : SAVE_FAILED };
  }

  return {
    store,
    scheduler,
    now,
    newId,
    database: () => database,
    sync: () => inTurn(sync),
    act: (rule) => inTurn(() => act(rule)),
    edit: (rule) => inTurn(() => edit(rule)),
    note: (rule) => inTurn(() => keep(apply(rule, store.getState().records))),
  };
}
