// AlarmKit reports no rings, so they are worked out from due times, alerts and stops.
import { MINUTE } from '../../../utils/time';
import { dueTime } from '../due-time';
import type { Ledger } from './ledger';
import type { Slot, Snapshot, Stop } from './slot';

export type Sighting = { at: number; slot: Slot } | { at: number; stop: Stop };

function dueTimes(slot: Slot, ledger: Ledger, snapshot: Snapshot, now: number): number[] {
  const isWeekly = slot.trigger.kind === 'weekly';
  // A one-shot vanishes by ringing. A weekly alarm vanishes only if the system lost it.
  const wasLost = isWeekly && slot.cancelledAt === undefined && !snapshot.held.includes(slot.id);
  if (snapshot.permission !== 'granted' || wasLost || ledger.spent.includes(slot.id)) return [];

  const until = Math.min(now, slot.cancelledAt ?? now);
  const times: number[] = [];
  let at = dueTime(slot.trigger, ledger.seenUntil);
  while (at > ledger.seenUntil && at <= until) {
    // An alert that began a moment before its time has been counted already.
    const isCounted = ledger.ring?.slotId === slot.id && Math.abs(at - ledger.ring.at) < MINUTE;
    if (!isCounted) times.push(at);
    if (!isWeekly) break;
    at = dueTime(slot.trigger, at);
  }
  return times;
}

function ringTimes(slot: Slot, ledger: Ledger, snapshot: Snapshot, now: number): number[] {
  const times = dueTimes(slot, ledger, snapshot, now);
  const isKnown = [ledger.ring?.slotId, ...ledger.alerting, ...ledger.spent].includes(slot.id);
  const stop = snapshot.stops.find(({ slotId }) => slotId === slot.id);
  const provenAt = stop?.at ?? (snapshot.alerting.includes(slot.id) ? now : undefined);
  if (isKnown || provenAt === undefined || times.some((at) => at <= provenAt)) return times;
  // It rang although today's clock and zone say otherwise, so one of them has changed since.
  const laterWeeks = slot.trigger.kind === 'weekly' ? times.filter((at) => at > provenAt + MINUTE) : [];
  return [provenAt, ...laterWeeks];
}

/** Every ring and stop since the ledger was last brought up to date, oldest first. */
export function findSightings(ledger: Ledger, snapshot: Snapshot, now: number): Sighting[] {
  const rings = snapshot.slots.flatMap((slot) =>
    ringTimes(slot, ledger, snapshot, now).map((at) => ({ at, slot })),
  );
  const stops = snapshot.stops.map((stop) => ({ at: stop.at, stop }));
  return [...rings, ...stops].sort((a, b) => a.at - b.at);
}
