import dayjs from 'dayjs';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export function addMinutes(instant: number, minutes: number): number {
  return dayjs(instant).add(minutes, 'minute').valueOf();
}

// Not through dayjs, because planning an iPhone's alarms asks this thousands of times.
const offsetAt = (instant: number): number => -new Date(instant).getTimezoneOffset() * MINUTE;

/** What the local wall clock reads at an instant, written as if it were UTC. */
export function toWallClock(instant: number): number {
  return instant + offsetAt(instant);
}

/**
 * The instant at which the local wall clock reads `wall`. A skipped reading moves on by the gap, and a
 * repeated one is its first. Worked out from offsets, because engines differ on both.
 */
export function fromWallClock(wall: number): number {
  const byEarlierOffset = wall - offsetAt(wall - DAY);
  const byLaterOffset = wall - offsetAt(wall + DAY);
  const isPastTheChange = toWallClock(byEarlierOffset) !== wall && toWallClock(byLaterOffset) === wall;
  return isPastTheChange ? byLaterOffset : byEarlierOffset;
}
