// Which AlarmKit alarms carry the Scheduler's alarms. No code runs at ring time and the stop intent is
// sometimes skipped, so every ring has its follow-ups armed before it starts.
import { addMinutes, SECOND } from '../../../utils/time';
import { dueTime } from '../due-time';
import type { ArmedAlarm, Payload, Trigger } from '../scheduler';
import { FOLLOW_UP_GROUP, type Slot, type SlotPayload } from './slot';

/** Follow-ups that wait behind each alarm. */
export const GUARD_COUNT = 6;
/** Follow-ups armed at a time for an open session, here and by the stop intent. */
export const FOLLOW_UP_COUNT = 12;
/** Alarms that overlap mute each other, so a ladder ends this long before the next alarm takes over. */
export const CLEARANCE = 30 * SECOND;
const MINUTES_A_DAY = 24 * 60;

export interface PlannedSlot extends Omit<Slot, 'id'> {
  /** The alarm that would not ring on time without this slot. */
  neededBy?: string;
}

export const isFollowUp = ({ payload }: { payload: SlotPayload }): boolean => payload.role === 'followUp';

/** Equal for slots that ring alike, whichever side wrote them and in whatever key order. */
export function slotKey({ group, trigger, payload }: PlannedSlot): string {
  const fields = (record: object): unknown[] =>
    Object.entries(record)
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([key, value]) => [key, typeof value === 'object' ? fields(value) : value]);
  return JSON.stringify(fields({ group, trigger, payload }));
}

function slotPayload({ stopAt, ...payload }: Payload): SlotPayload {
  // Swift refuses half of a surrogate pair, which is what a cut through an emoji leaves.
  return { ...payload, label: payload.label.replace(/[\uD800-\uDFFF]/gu, '') };
}

function later(trigger: Trigger, minutes: number): Trigger {
  if (trigger.kind === 'instant') return { kind: 'instant', at: addMinutes(trigger.at, minutes) };
  const total = trigger.hour * 60 + trigger.minute + minutes;
  const time = { hour: Math.floor(total / 60) % 24, minute: total % 60 };
  if (trigger.kind === 'once') return { kind: 'once', ...time };
  return { kind: 'weekly', weekday: (trigger.weekday + Math.floor(total / MINUTES_A_DAY)) % 7, ...time };
}

/**
 * A guard follows the wall clock like its alarm, and so the time zone. Where that would ring at another time
 * (the alarm has just rung, or the clocks change between the two), a fixed instant stands in for it.
 */
function guardTrigger(alarm: Trigger, minutes: number, at: number, now: number): Trigger {
  const byWallClock = later(alarm, minutes);
  return dueTime(byWallClock, now) === at ? byWallClock : { kind: 'instant', at };
}

/** Most urgent first, in case the system runs out of room. */
export function planSlots(alarms: ArmedAlarm[], now: number): PlannedSlot[] {
  // Alarms due together share one slot. A weekly one owns it, because it outlasts the others. Among equals the
  // newest does, so that an edit is armed while the alarm that it replaces is still there.
  const owners = new Map<number, ArmedAlarm>();
  for (const alarm of alarms.filter((each) => !isFollowUp(each))) {
    const due = dueTime(alarm.trigger, now);
    if (alarm.trigger.kind === 'weekly' || owners.get(due)?.trigger.kind !== 'weekly') owners.set(due, alarm);
  }
  const takeOverAfter = (instant: number): number =>
    Math.min(...[...owners.keys()].filter((due) => due > instant)) - CLEARANCE;
  const steps = (count: number): number[] => Array.from({ length: count }, (_, step) => step);

  const rings = [...owners.values()].map(({ id, trigger, payload }) => ({
    group: id,
    trigger,
    payload: slotPayload(payload),
    neededBy: id,
  }));

  const followUps = alarms.filter(isFollowUp).flatMap(({ id, trigger, payload }) => {
    const end = Math.min(payload.stopAt ?? Infinity, takeOverAfter(now));
    return steps(FOLLOW_UP_COUNT)
      .map((step) => addMinutes(dueTime(trigger, now), step * payload.reRingMinutes))
      .filter((at) => at < end)
      .map((at, step): PlannedSlot => ({
        group: FOLLOW_UP_GROUP,
        trigger: { kind: 'instant', at },
        payload: slotPayload(payload),
        neededBy: step === 0 ? id : undefined,
      }));
  });

  const guards = [...owners].flatMap(([due, { id, trigger, payload }]) => {
    const end = Math.min(addMinutes(due, payload.abandonMinutes), takeOverAfter(due));
    return steps(GUARD_COUNT)
      .map((step) => (step + 1) * payload.reRingMinutes)
      .filter((minutes) => addMinutes(due, minutes) < end)
      .map((minutes): PlannedSlot => ({
        group: id,
        trigger: guardTrigger(trigger, minutes, addMinutes(due, minutes), now),
        payload: { ...slotPayload(payload), role: 'followUp' },
      }));
  });

  return [...rings, ...followUps, ...guards];
}
