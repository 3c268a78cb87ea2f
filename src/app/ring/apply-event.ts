import type { Records } from '../../database/records';
import { isOpen, nextSession, passTime, type RingEvent } from './session';

/** Moves the stored session on, and notes a miss before a new session can take the old one's place. */
export function applyEvent(records: Records, event: RingEvent, now: number): Records {
  const aged = passTime(records.session, now);
  const session = nextSession(aged, event, now);
  if (session === records.session) return records;
  const wasMissed = isOpen(records.session) && aged?.state === 'missed' && !aged.isTest;
  const ringLog = wasMissed ? { ...records.ringLog, missedAt: aged.startedAt } : records.ringLog;
  return { ...records, session, ringLog };
}

/** Notes that the sleeper was there at this time, which puts off the end of an open session. */
export function withTouch(records: Records, at: number): Records {
  const { session } = records;
  return isOpen(session) && at > session.touchedAt
    ? { ...records, session: { ...session, touchedAt: at } }
    : records;
}
