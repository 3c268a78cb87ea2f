// The session as the sleeper has heard it. A mishap can leave either outcome right, so it keeps two bounds.
import assert from 'node:assert/strict';

import { MINUTE, SECOND } from '../../../utils/time';
import { LATENESS } from './mishaps';

const FOUR_HOURS = 240 * MINUTE;
const LONGEST_RING = 10 * MINUTE;
/** iOS leaves this much room before another alarm. */
const SLACK = 35 * SECOND;

const IOS_GUARDS = 6;

const NONE = {
  /** It must be open before the first instant, and must have ended by the second. */
  openUntil: -Infinity,
  endedBy: -Infinity,
  /** Until when the system must go on ringing with no help from the app. */
  guardedUntil: -Infinity,
  isReal: false,
  /** Unbounded once a ring may have passed unheard, since those count towards giving up too. */
  mostRings: 0,
  longestWait: 0,
};

/** A platform that runs no code at ring time promises less, as docs/phones.md lists. */
export function expectSession(now: () => number, runsCodeAtRingTime: boolean) {
  let session = { ...NONE };
  /** All since the app last ran unhindered. */
  let hasNewAlarm = false;
  let hasStop = false;
  let hasClockMoved = false;
  let mayHaveStrays = false;

  const mustBeOpen = () => now() < session.openUntil;
  const mayBeOpen = () => now() < session.endedBy;

  function mayTouch() {
    session.endedBy = Math.max(session.endedBy, now() + FOUR_HOURS + LONGEST_RING);
  }

  function guard({ reRingMinutes }) {
    session.guardedUntil = runsCodeAtRingTime ? Infinity : now() + (IOS_GUARDS - 1) * reRingMinutes * MINUTE;
  }

  /** iOS works out from the clock and the permission that an alarm rang, unless a stop proves it. */
  function loseUnprovenRing() {
    if (hasNewAlarm) session.isReal = false;
    if (hasNewAlarm && !hasStop) session.openUntil = -Infinity;
  }

  function allow({ reRingMinutes, solveLimitMinutes }) {
    session.longestWait = Math.max(session.longestWait, reRingMinutes * MINUTE, solveLimitMinutes * MINUTE);
  }

  /** `isSure`: nothing kept the touch from being recorded and passed on. */
  function touch({ isSure }) {
    if (!mayBeOpen()) return;
    if (isSure && now() < session.openUntil - LATENESS) session.openUntil = now() + FOUR_HOURS;
    mayTouch();
  }

  return {
    mustBeOpen,
    touch,
    allow,
    loseCount: () => void (session.mostRings = Infinity),
    revive: mayTouch,
    unguard: () => void (session.guardedUntil = -Infinity),

    /** An alarm's time passed in silence, so the app may open its session late. */
    mayOpen() {
      hasNewAlarm = true;
      session.mostRings = Infinity;
      mayTouch();
    },

    noteRing(payload, { rings, isGuarded }) {
      session.mostRings += rings;
      if (payload.role === 'followUp') {
        assert(mayBeOpen() || mayHaveStrays, '3: a follow-up rang for a session that has ended');
        // iOS takes a guard that rings out of its time as proof that its alarm rang.
        if (hasClockMoved && !mayBeOpen()) mayTouch();
        return;
      }
      // A test adds no time to a session that is open.
      if (payload.role === 'alarm' || !mayBeOpen()) session.openUntil = now() + FOUR_HOURS;
      session.isReal ||= payload.role === 'alarm';
      hasNewAlarm = true;
      mayTouch();
      if (isGuarded || runsCodeAtRingTime) guard(payload);
      else Object.assign(session, { guardedUntil: -Infinity, mostRings: Infinity });
    },

    noteStop() {
      hasStop = true;
      touch({ isSure: true });
    },

    passTime() {
      if (!mustBeOpen()) Object.assign(session, { openUntil: -Infinity, isReal: false });
    },

    followClock() {
      session.openUntil = Math.min(session.openUntil, now() + FOUR_HOURS);
      if (runsCodeAtRingTime) return;
      Object.assign(session, { guardedUntil: -Infinity, mostRings: Infinity });
      hasClockMoved = mayHaveStrays = true;
      loseUnprovenRing();
    },

    withdrawPermission() {
      Object.assign(session, { guardedUntil: -Infinity, mostRings: Infinity });
      if (!runsCodeAtRingTime) loseUnprovenRing();
    },

    /** `hasSeenAll`: the app knew of every alarm that has rung. */
    end({ hasSeenAll }) {
      const { endedBy, mostRings, longestWait } = session;
      session = hasNewAlarm && !hasSeenAll ? { ...NONE, endedBy, mostRings, longestWait } : { ...NONE };
      mayHaveStrays = true;
    },

    checkGiveUp(giveUpAfter: number) {
      assert(session.mostRings > giveUpAfter, '2: it was given up too soon');
    },

    checkGuarded(isSounding: boolean, nextFollowUpAt: number) {
      const latest = now() + session.longestWait + SLACK;
      if (isSounding || latest >= session.openUntil || now() >= session.guardedUntil) return;
      assert(nextFollowUpAt <= latest, '1: an open session is silent, with no follow-up in time');
    },

    /** `shown` is the open session, if any, of an app that has just run unhindered. */
    checkShown(shown, isAllowed: boolean) {
      assert(shown || !mustBeOpen(), '2: the session ended without an answer');
      assert(!shown || mayBeOpen(), '3: a session is open that should have ended');
      hasNewAlarm = hasStop = hasClockMoved = false;
      // Without the permission the system lists nothing, so nothing can be cancelled.
      mayHaveStrays &&= !isAllowed;
      if (!shown) return void (session = { ...NONE });

      assert(shown.ringCount <= session.mostRings, '5: a ring was counted twice');
      assert(!(shown.isTest && session.isReal && mustBeOpen()), '2: a real alarm passes for a test');
      if (!mustBeOpen()) session.openUntil = shown.touchedAt + FOUR_HOURS;
      allow(shown.rules);
      if (isAllowed) guard(shown.rules);
    },
  };
}
