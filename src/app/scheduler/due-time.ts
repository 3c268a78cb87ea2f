import { nextRingTime } from '../alarms/next-ring';
import type { Trigger } from './scheduler';

/** When a trigger first comes due after `after`. An instant is its own time, even once it has passed. */
export function dueTime(trigger: Trigger, after: number): number {
  if (trigger.kind === 'instant') return trigger.at;
  const days = trigger.kind === 'weekly' ? [trigger.weekday] : [];
  return nextRingTime({ ...trigger, repeatType: days.length ? 'custom' : 'once', days }, after).getTime();
}
