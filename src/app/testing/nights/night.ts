// One night: the real app on a fake phone, watched after every move and every event of the system.
import assert from 'node:assert/strict';

import { openDatabase } from '../../../database/database';
import { createMemoryStore } from '../../../database/testing/memory-store';
import { TOPIC_IDS } from '../../../database/vocabulary';
import { SECOND } from '../../../utils/time';
import { createCore } from '../../core';
import { comeOnScreen } from '../../lifecycle';
import { expectAlarms } from './expected-alarms';
import { expectHistory } from './expected-history';
import { expectSession } from './expected-session';
import { createWire } from './mishaps';

const STARTING_LEVEL = 2;

export const isShown = (session) => ['ringing', 'silenced', 'solving'].includes(session?.state);

/** `tally` counts what really happened, to show that the nights are not idle. */
export function createNight(platform, at: string, tally: (event: string) => void) {
  const system = platform.create(at);
  const { phone } = system;
  const { now } = phone;
  const storage = createMemoryStore(
    Object.fromEntries(
      TOPIC_IDS.map((id) => [
        `topics/${id}`,
        JSON.stringify({ id, excluded: false, internalLevel: STARTING_LEVEL }),
      ]),
    ),
  );
  const alarms = expectAlarms(now);
  const session = expectSession(now, platform.runsCodeAtRingTime);
  const history = expectHistory(STARTING_LEVEL);
  let lastId = 0;
  let soundsHeard = 0;
  let lastCleanRunAt = now();
  let wasLastRunClean = false;
  let isClockSetBack = false;
  let testAt = Infinity;
  let app = null;
  let mishap = null;
  /** Looks in storage for the change under way, and if it is there, expects it from then on. */
  let pending = null;

  function launch() {
    const wire = createWire({ methods: platform.methods, now, suspend });
    const scheduler = wire.tapJournal(system.connect(wire.tapSystem));
    wire.begin(mishap);
    const newId = () => `id-${++lastId}`;
    return { wire, core: createCore({ storage: wire.tapStorage(storage), scheduler, now, newId }) };
  }

  async function suspend(seconds: number) {
    await checkStored();
    await wait(seconds * SECOND, { tellsApp: false });
  }

  async function checkStored() {
    const { database, records } = await openDatabase(storage, now());
    if (pending?.(records)) pending = null;
    assert.deepEqual(records.damagedKeys, [], '5: a record is damaged');
    history.check(database.readOpenPage().entries, records.topics);
    return records;
  }

  /** Takes in what the system has just done. `isOnTime`: the phone was on, and its clock left alone. */
  async function listen({ isOnTime }) {
    session.passTime();
    const isHeard = phone.rings.length > soundsHeard;
    soundsHeard = phone.rings.length;
    const payloads = await system.newRings();
    const isAlarmRinging = payloads.some(({ role }) => role !== 'followUp');
    for (const { label } of isOnTime ? alarms.promisedNow() : []) {
      assert(isHeard && isAlarmRinging, `0: alarm ${label} did not ring`);
    }
    const tests = Number(now() >= testAt || payloads.some(({ role }) => role === 'test'));
    const ringsOf = (payload) => (payload.role === 'followUp' ? 1 : alarms.noteRing(payload) + tests);
    const rung = payloads.map((payload) => ({ payload, rings: ringsOf(payload) }));
    if ((alarms.passDue() || now() >= testAt) && !(isOnTime && isAlarmRinging)) session.mayOpen();
    if (now() >= testAt) testAt = Infinity;

    // iOS dates a ring by its due time, which a moved clock may have left far behind or already used, and
    // forgets the ring of an alarm that it was in the middle of cancelling.
    const isRetired = ({ role, label }) => role === 'alarm' && !alarms.isCurrent(label);
    const isUnsure =
      !platform.runsCodeAtRingTime && (!isOnTime || isClockSetBack || payloads.some(isRetired));
    if (isUnsure && payloads.length > 0) {
      session.mayOpen();
      alarms.doubtRings();
    }
    for (const { payload, rings } of isUnsure ? [] : rung) {
      tally(payload.role === 'followUp' ? 'follow-ups' : 'alarms rung');
      session.noteRing(payload, { rings, isGuarded: wasLastRunClean && isOnTime });
      session.allow(night.rules);
    }
    await checkGuarded();
  }

  async function checkGuarded() {
    session.checkGuarded(phone.sound() !== null, await system.nextFollowUpAt());
  }

  async function checkCleanRun(stored) {
    const { records, hasSchedulerFault } = app.core.store.getState();
    const shown = isShown(records.session) ? records.session : null;
    if (records.session?.state === 'missed' && night.wasOpen) tally('missed');
    night.wasOpen = shown !== null;
    assert(!hasSchedulerFault, '4: the app reports a fault of the system');
    assert.deepEqual(stored.session, records.session, '5: the session is not stored');
    session.checkShown(shown, night.isAllowed);
    alarms.checkListed(stored.alarms);
    assert(!phone.sound() || shown?.state === 'ringing', '3: a sound plays on');
    lastCleanRunAt = now();
    isClockSetBack = false;
    if (!night.isAllowed) return;

    const { armed } = await phone.scheduler.inspect();
    const withRole = (role) => armed.filter(({ payload }) => payload.role === role);
    alarms.checkArmed(withRole('alarm'), night.rules);
    assert.equal(withRole('followUp').length, shown ? 1 : 0, '4: the system holds the wrong follow-ups');
    assert(withRole('test').length <= (records.ringLog.testAt ? 1 : 0), '4: the system holds a stray test');
    alarms.promise();
  }

  /** Runs a command to its end or to the app's death. `look` is the `pending` of the change that it makes. */
  async function run(command, look = null) {
    const { wire, core } = app;
    wire.hasStruck = false;
    pending = look && ((records) => look(records, { isSure: !wire.hasStruck }));
    const result = await Promise.race([command(core), wire.death]);
    const stored = await checkStored();
    const isStored = pending === null;
    pending = null;

    wasLastRunClean = !wire.hasStruck;
    if (wire.hasStruck) tally(mishap.type);
    if (wire.isDead) app = null;
    if (wire.hasStruck && !platform.runsCodeAtRingTime) {
      // Cut short, it may leave two alarms at one moment, or count one that was armed after its time.
      if (!result?.ok) alarms.release();
      session.loseCount();
    }
    if (wasLastRunClean) await checkCleanRun(stored);
    // The app has not heard of the last touch, and would be told of it if the night went on from here.
    if (wire.hasStruck && mishap.type === 'stopsArriveLate') session.unguard();
    await checkGuarded();
    return { result, isStored, isClean: wasLastRunClean };
  }

  async function tellApp() {
    if (app && mishap?.type !== 'notTold') await run((core) => core.sync());
  }

  async function wait(milliseconds: number, { tellsApp = true, untilRing = false } = {}) {
    const until = now() + milliseconds;
    const before = soundsHeard;
    while (now() < until && !(untilRing && soundsHeard > before)) {
      const next = Math.min(until, phone.nextEventAt() ?? Infinity, alarms.nextDueAt());
      await phone.advance(Math.max(0, next - now()));
      await listen({ isOnTime: true });
      if (tellsApp) await tellApp();
    }
  }

  const night = {
    phone,
    alarms,
    session,
    history,
    tally,
    run,
    wait,
    tellApp,
    rules: { reRingMinutes: 5, solveLimitMinutes: 5, giveUpAfter: 3 },
    isAllowed: true,
    wasOpen: false,
    newLabel: () => `v${++lastId}`,
    expectTest: () => void (testAt = now() + 5 * SECOND),

    /** The `look` of a command that may count as a touch. With the system unread, it can revive a session. */
    touch(records, { isSure }) {
      if (!isSure && isShown(records.session)) session.revive();
      session.touch({ isSure: false });
    },
    begin(next) {
      mishap = next;
      app?.wire.begin(next);
    },
    kill() {
      app = null;
    },
    /** Brings the app on screen. Gives its records, or null if it died on the way. */
    async open() {
      app ??= launch();
      await run(comeOnScreen, night.touch);
      return app?.core.store.getState().records ?? null;
    },
    /** The records on screen, opening the app first if it is dead. */
    look: async () => (app ? app.core.store.getState().records : night.open()),

    /** After a change of clock or zone, or a time with the phone off. */
    async jump({ isBack = false } = {}) {
      isClockSetBack ||= isBack;
      if (!platform.runsCodeAtRingTime) alarms.doubtRings();
      alarms.followClock(lastCleanRunAt);
      session.followClock();
      await listen({ isOnTime: false });
      await tellApp();
    },
    async press(control: 'stop' | 'silence') {
      if (!phone.sound()) return;
      if (await system.press(control)) session.noteStop();
      await checkGuarded();
      await tellApp();
    },
    withdrawPermission() {
      alarms.release();
      session.withdrawPermission();
      if (!platform.runsCodeAtRingTime) alarms.doubtRings();
    },
  };
  return night;
}
