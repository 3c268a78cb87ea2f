// The alarms as the sleeper believes them to be. Shares no code with the app: times come from `Date` alone.
import assert from 'node:assert/strict';

const DAYS = { weekdays: [1, 2, 3, 4, 5], weekends: [0, 6] };

const daysOf = ({ repeatType, days }) => DAYS[repeatType] ?? days;
const isOnce = ({ repeatType }) => repeatType === 'once';

/** `dueDay` is the date that the clock will show. */
function dueAfter(alarm, after: number) {
  const today = new Date(after);
  for (let day = today.getDate(); ; day++) {
    const due = new Date(today.getFullYear(), today.getMonth(), day, alarm.hour, alarm.minute);
    if (+due > after && (isOnce(alarm) || daysOf(alarm).includes(due.getDay()))) {
      return { dueAt: +due, dueDay: due.toDateString() };
    }
  }
}

/** Each saved version of an alarm has a label of its own, by which its rings are known. */
export function expectAlarms(now: () => number) {
  const alarms = new Map();
  /** Versions that were replaced or switched off, though the system may not know. */
  let leftovers = [];

  const enabled = () => [...alarms.values()].filter((alarm) => alarm.enabled);
  const mayRing = () => [...enabled(), ...leftovers];

  function retire(id: string) {
    if (alarms.get(id)?.enabled) leftovers.push(alarms.get(id));
    alarms.delete(id);
  }

  return {
    put(id: string, alarm) {
      retire(id);
      alarms.set(id, {
        ...alarm,
        id,
        isPromised: false,
        isSpent: false,
        mayBeSpent: false,
        rungDays: [],
        ...dueAfter(alarm, now()),
      });
    },
    remove: retire,
    get: (id: string) => alarms.get(id),
    nextDueAt: () => Math.min(...enabled().map(({ isPromised, dueAt }) => (isPromised ? dueAt : Infinity))),

    /** The app said that all is well, so what is listed must ring, and nothing else. */
    promise({ keepsLeftovers }) {
      if (!keepsLeftovers) leftovers = [];
      for (const alarm of enabled().filter(({ isPromised, mayBeSpent }) => !isPromised && !mayBeSpent)) {
        Object.assign(alarm, { isPromised: true, ...dueAfter(alarm, now()) });
      }
    },
    doubtRings: () => alarms.forEach((alarm) => (alarm.isSpent = false)),
    release: () => alarms.forEach((alarm) => (alarm.isPromised = false)),

    /** Returns how many alarms may share this ring. */
    noteRing({ role, label }) {
      if (role === 'test') return mayRing().filter(({ dueAt }) => dueAt <= now()).length;
      const rung = mayRing().find((alarm) => alarm.label === label);
      assert(rung, `4: alarm ${label} rang, though it was changed, deleted or off`);
      const together = mayRing().filter(({ hour, minute }) => hour === rung.hour && minute === rung.minute);
      for (const alarm of together.filter(isOnce)) alarm.mayBeSpent = true;
      if (isOnce(rung) && rung.isPromised) rung.isSpent = true;
      return together.length;
    },

    /** A day that has rung need not ring again when a flight west brings its time back. */
    promisedNow: () =>
      enabled().filter(
        ({ isPromised, dueAt, dueDay, rungDays }) =>
          isPromised && dueAt <= now() && !rungDays.includes(dueDay),
      ),

    /** Moves each alarm past its time. Returns whether any came due. */
    passDue() {
      const due = mayRing().filter(({ dueAt }) => dueAt <= now());
      for (const alarm of due) {
        Object.assign(alarm, { rungDays: [...alarm.rungDays, alarm.dueDay] }, dueAfter(alarm, now()));
        if (isOnce(alarm)) Object.assign(alarm, { mayBeSpent: true, isPromised: false });
      }
      return due.length > 0;
    },

    /** After a change of clock or zone. An alarm that it jumped over, or put between `since` and now, may ring late. */
    followClock(since: number) {
      for (const alarm of mayRing().filter(({ dueAt }) => dueAt > now())) {
        const sameReading = +new Date(`${alarm.dueDay} ${alarm.hour}:${alarm.minute}`);
        Object.assign(
          alarm,
          sameReading <= now() ? { dueAt: sameReading } : dueAfter(alarm, Math.min(since, now())),
        );
      }
    },

    checkListed(listed) {
      for (const alarm of alarms.values()) {
        if (alarm.mayBeSpent)
          alarm.enabled &&= !alarm.isSpent && listed.find(({ id }) => id === alarm.id)?.enabled;
        alarm.mayBeSpent = alarm.isSpent = false;
      }
      const line = ({ id, label, hour, minute, enabled }) => `${id} ${label} ${hour}:${minute} ${enabled}`;
      assert.deepEqual(
        listed.map(line).sort(),
        [...alarms.values()].map(line).sort(),
        '5: the alarms differ',
      );
    },

    checkArmed(armed, { reRingMinutes, solveLimitMinutes }) {
      const held = armed.map(({ trigger: { weekday, hour, minute }, payload }) =>
        [payload.label, weekday, hour, minute, payload.reRingMinutes, payload.solveLimitMinutes].join(),
      );
      const expected = enabled().flatMap((alarm) =>
        (isOnce(alarm) ? [undefined] : daysOf(alarm)).map((weekday) =>
          [alarm.label, weekday, alarm.hour, alarm.minute, reRingMinutes, solveLimitMinutes].join(),
        ),
      );
      assert.deepEqual(held.sort(), expected.sort(), '4: the system holds the wrong alarms');
    },
  };
}
