import { createMemoryStore, storedHistory } from '../../database/testing/memory-store';
import { MINUTE } from '../../utils/time';
import { NEW_ALARM } from '../alarms/alarm-rules';
import { saveAlarm } from '../alarms/commands';
import { createCore } from '../core';
import { comeOnScreen } from '../lifecycle';
import { submitAnswer } from '../ring/commands';
import { createLocalScheduler } from '../scheduler/local-scheduler';

/** A phone on a controlled clock: storage and a Scheduler that outlive the app, and the app, which can be killed. */
export function createPhone({ at = '2027-01-06T06:00', stored = {} } = {}) {
  let clock = new Date(at).getTime();
  let lastId = 0;
  const now = () => clock;
  const newId = () => `id-${++lastId}`;
  const storage = createMemoryStore(stored);
  /** Every sound that started, with its time. */
  const rings = [];
  const scheduler = createLocalScheduler({
    now,
    newId,
    play(sound) {
      phone.sound = sound;
      if (sound) rings.push({ at: clock, sound });
    },
  });

  const phone = {
    storage,
    scheduler,
    rings,
    now,
    sound: null,
    /** Null while the app is dead. */
    core: null,
    get state() {
      return phone.core.store.getState();
    },
    get records() {
      return phone.state.records;
    },
    get session() {
      return phone.records.session;
    },
    history: (kind) => storedHistory(storage.texts).filter((entry) => entry.kind === kind),
    armed: async () => (await scheduler.inspect()).armed,

    async launch() {
      phone.core = createCore({ storage, scheduler, now, newId });
      await comeOnScreen(phone.core);
      return phone;
    },
    kill() {
      phone.core = null;
    },
    /** Lets real time pass. A running app hears of everything that the system does. */
    async wait(minutes) {
      const until = clock + minutes * MINUTE;
      do {
        clock = Math.max(clock, Math.min(until, scheduler.nextDueAt() ?? until));
        scheduler.advance();
        await phone.core?.sync();
      } while (clock < until);
    },
    waitUntil: (time) => phone.wait((new Date(time).getTime() - clock) / MINUTE),
    async moveClock(minutes) {
      clock += minutes * MINUTE;
      scheduler.clockChanged();
      await phone.core?.sync();
    },
    async press(control: 'stop' | 'silence') {
      scheduler[control]();
      await phone.core?.sync();
    },
    async addAlarm(form) {
      const id = newId();
      expect(await saveAlarm(phone.core, id, { ...NEW_ALARM, ...form })).toEqual({ ok: true });
      return id;
    },
    change: (name, values) =>
      phone.core.edit((records) => ({ ...records, [name]: { ...records[name], ...values } })),
    answer({ rightly }) {
      const { seed, answerExpr } = phone.session.problem;
      return submitAnswer(phone.core, seed, rightly ? answerExpr : `1+(${answerExpr})`);
    },
  };
  return phone;
}
