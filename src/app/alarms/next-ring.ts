import { DAY, fromWallClock, MINUTE, toWallClock } from '../../utils/time';
import type { TimeOfDay } from '../../utils/time-format';
import { repeatDays, type Repeat } from './repeat';

/** The first ring strictly after `now`, by the wall clock of the phone's current zone. */
export function nextRingTime(alarm: TimeOfDay & Repeat, now: Date | number): Date {
  const after = now.valueOf();
  const days = repeatDays(alarm);
  const today = Math.floor(toWallClock(after) / DAY) * DAY;
  // From yesterday, because a skipped time can move past midnight.
  for (let day = today - DAY; day <= today + 8 * DAY; day += DAY) {
    if (alarm.repeatType !== 'once' && !days.includes(new Date(day).getUTCDay())) continue;
    const ring = fromWallClock(day + (alarm.hour * 60 + alarm.minute) * MINUTE);
    if (ring > after) return new Date(ring);
  }
  throw new RangeError('A repeating alarm needs at least one day.');
}
