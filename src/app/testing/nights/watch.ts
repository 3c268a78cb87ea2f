// Holds the phone, its storage and the app's screen to the expectations. Failures carry their promise's number.
import assert from 'node:assert/strict';

import { openDatabase } from '../../../database/database';
import { SECOND } from '../../../utils/time';
import { expectAlarms } from './expected-alarms';
import { expectHistory } from './expected-history';
import { expectSession } from './expected-session';

export const STARTING_LEVEL = 2;

export const isShown = (session) => ['ringing', 'silenced', 'solving'].includes(session?.state);

/** A run of the app is clean if no mishap kept it from seeing or doing something. */
export function createWatch({ runsCodeAtRingTime }, system, storage, tally: (event: string) => void) {
  const { phone } = system;
  const { now } = phone;
  const alarms = expectAlarms(now);
  const session = expectSession(now, runsCodeAtRingTime);
  const history = expectHistory(STARTING_LEVEL);
  let rules = { reRingMinutes: 5, solveLimitMinutes: 5 };
  let isAllowed = true;
  let testAt = Infinity;
  let soundsHeard = 0;
  let wasOpen = false;
  const runJustNow = ({ isClean }) => ({
    isClean,
    cleanAt: now(),
    isClockSetBack: false,
    hasGuardsAdrift: false,
  });
  let lastRun = runJustNow({ isClean: false });

  // iOS cannot cancel an alarm while it sounds, since that would end the sound.
  const promiseAlarms = () => alarms.promise({ keepsLeftovers: !runsCodeAtRingTime && !!phone.sound() });

  async function checkGuarded() {
    session.checkGuarded(phone.sound() !== null, await system.nextFollowUpAt());
  }

  /** Takes in what the system has just done. `isOnTime`: the phone was on, and its clock left alone. */
  async function listen({ isOnTime }) {
    session.passTime();
    const isHeard = phone.rings.length > soundsHeard;
    soundsHeard = phone.rings.length;
    const payloads = await system.newRings();
    const isAlarmRinging = payloads.some(({ role }) => role !== 'followUp');
    // Cut short, iOS may be left with two alarms at one moment, which mute each other.
    const mayBeMuted = !runsCodeAtRingTime && !lastRun.isClean && payloads.length > 1;
    for (const { label } of isOnTime ? alarms.promisedNow() : []) {
      assert(isAlarmRinging && (isHeard || mayBeMuted), `0: alarm ${label} did not ring`);
    }
    const isTestDue = now() >= testAt || payloads.some(({ role }) => role === 'test');
    const ringsOf = (payload) => (payload.role === 'followUp' ? 1 : alarms.noteRing(payload) + +isTestDue);
    const rung = payloads.map((payload) => ({ payload, rings: ringsOf(payload) }));
    if ((alarms.passDue() || isTestDue) && !(isOnTime && isAlarmRinging)) session.mayOpen();
    if (now() >= testAt) testAt = Infinity;

    // iOS dates a ring by its due time, which a moved clock may have left far behind or already used.
    const isUnsure = !runsCodeAtRingTime && (!isOnTime || lastRun.isClockSetBack);
    if (isUnsure && payloads.length > 0) {
      session.mayOpen();
      alarms.doubtRings();
    }
    // A late ring is known as an alarm's own only by ids, which a mishap may have kept from being stored.
    if (!isOnTime && !lastRun.isClean) alarms.doubtRings();
    payloads.forEach(session.allow);
    for (const { payload, rings } of isUnsure ? [] : rung) {
      tally(payload.role === 'followUp' ? 'follow-ups' : 'alarms rung');
      session.noteRing(payload, {
        rings,
        isGuarded: lastRun.isClean && isOnTime && !lastRun.hasGuardsAdrift,
      });
      session.allow(rules);
    }
    await checkGuarded();
  }

  async function checkArmed(shown, { ringLog }) {
    const { armed } = await phone.scheduler.inspect();
    const withRole = (role) => armed.filter(({ payload }) => payload.role === role);
    alarms.checkArmed(withRole('alarm'), rules);
    assert.equal(withRole('followUp').length, shown ? 1 : 0, '4: the system holds the wrong follow-ups');
    assert(withRole('test').length <= (ringLog.testAt ? 1 : 0), '4: the system holds a stray test');
    promiseAlarms();
  }

  return {
    alarms,
    session,
    history,
    listen,
    checkGuarded,
    expectRules: (next) => session.allow((rules = next)),
    expectTest: () => void (testAt = now() + 5 * SECOND),
    confirmEdit: () => isAllowed && promiseAlarms(),

    setAllowed(next: boolean) {
      isAllowed = next;
      if (isAllowed) return;
      alarms.release();
      session.withdrawPermission();
      if (!runsCodeAtRingTime) alarms.doubtRings();
    },

    /** Guards that are fixed instants, or that leave off for another alarm, do not follow their own. */
    noteNewZone: () => void (lastRun.hasGuardsAdrift ||= system.holdsInstants?.()),

    /** After a change of clock or zone, or a time with the phone off. */
    followClock({ isBack }) {
      lastRun.isClockSetBack ||= isBack;
      if (!runsCodeAtRingTime) alarms.doubtRings();
      alarms.followClock(lastRun.cleanAt);
      session.followClock();
      return listen({ isOnTime: false });
    },

    /** Reads storage as a new launch would. `expectChange` sees the records before the history is checked. */
    async checkStored(expectChange) {
      const { database, records } = await openDatabase(storage, now());
      expectChange(records);
      assert.deepEqual(records.damagedKeys, [], '5: a record is damaged');
      history.check(database.readOpenPage().entries, records.topics);
      return records;
    },

    async checkCleanRun({ records, hasSchedulerFault }, stored) {
      const shown = isShown(records.session) ? records.session : null;
      if (wasOpen && records.session.state === 'missed') tally('missed');
      wasOpen = shown !== null;
      lastRun = runJustNow({ isClean: true });
      // A test that is overdue is armed for a moment from now.
      if (records.ringLog.testAt !== null && testAt === Infinity) testAt = now() + 2 * SECOND;
      assert(!hasSchedulerFault, '4: the app reports a fault of the system');
      assert.deepEqual(stored.session, records.session, '5: the session is not stored');
      session.checkShown(shown, isAllowed);
      alarms.checkListed(stored.alarms);
      assert(!phone.sound() || shown?.state === 'ringing', '3: a sound plays on');
      if (isAllowed) await checkArmed(shown, records);
    },

    noteMishap({ type }) {
      lastRun.isClean = false;
      // The app has not heard of the last touch, and would be told of it if the night went on from here.
      if (type === 'stopsArriveLate') session.unguard();
      // Cut short, iOS may count an alarm that was armed after its time.
      if (!runsCodeAtRingTime) session.loseCount();
    },
  };
}
