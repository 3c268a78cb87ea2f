import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { setTimeZone } from '../../utils/testing/time-zone';
import { DAY, MINUTE } from '../../utils/time';
import { nextRingTime } from './next-ring';

const cases = readFileSync('fixtures/next-ring.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

afterAll(() => setTimeZone('UTC'));

test.each(cases)('$zone: $why', ({ zone, now, alarm, next }) => {
  setTimeZone(zone);
  expect(nextRingTime(alarm, new Date(now))).toEqual(new Date(next));
});

test('custom days with none chosen are refused', () => {
  expect(() => nextRingTime({ hour: 6, minute: 0, repeatType: 'custom', days: [] }, 0)).toThrow('one day');
});

/** Watches the wall clock a quarter of an hour at a time, as a bedside clock would. */
function ringsByWatching({ hour, minute, days }, from, to) {
  const STEP = 15 * MINUTE;
  const wallAt = (instant) => instant - new Date(instant).getTimezoneOffset() * MINUTE;
  const rings = [];
  let latestReading = wallAt(from);
  for (let instant = from + STEP; instant <= to; instant += STEP) {
    // Readings that the clock jumped over still come, as far from this instant as they were from the jump.
    for (let wall = latestReading + STEP; wall <= wallAt(instant); wall += STEP) {
      const reading = new Date(wall);
      const isAlarmTime = reading.getUTCHours() === hour && reading.getUTCMinutes() === minute;
      if (!isAlarmTime || !days.includes(reading.getUTCDay())) continue;
      rings.push(wall === wallAt(instant) ? instant : instant + wall - latestReading - STEP);
    }
    latestReading = Math.max(latestReading, wallAt(instant));
  }
  return rings;
}

test.each([
  ['Australia/Lord_Howe', '2027-10-02T15:30Z', 'a gap of 30 minutes'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z', 'a repeat of 30 minutes'],
  ['Antarctica/Troll', '2027-03-28T01:00Z', 'a gap of two hours'],
  ['Antarctica/Troll', '2027-10-31T01:00Z', 'a repeat of two hours'],
  ['America/Santiago', '2024-09-08T04:00Z', 'a gap from midnight'],
  ['America/Santiago', '2024-04-07T03:00Z', 'a repeat up to midnight'],
  ['America/Nuuk', '2025-03-30T01:00Z', 'a gap up to midnight'],
  ['Pacific/Chatham', '2027-09-25T14:00Z', 'a gap at a quarter to three'],
  ['Pacific/Apia', '2011-12-30T10:00Z', 'a whole day skipped'],
  ['Pacific/Kwajalein', '1969-09-30T13:00Z', '23 hours repeated'],
])('%s at %s: %s', (zone, change) => {
  setTimeZone(zone);
  const changeAt = Date.parse(change);
  expect(new Date(changeAt).getTimezoneOffset()).not.toBe(new Date(changeAt - 1).getTimezoneOffset());
  fc.assert(
    fc.property(
      fc.record({
        hour: fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.integer({ min: 0, max: 23 })),
        minute: fc.constantFrom(0, 15, 30, 45),
        repeatType: fc.constant('custom'),
        days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      }),
      fc.oneof(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -2000, max: 2000 })),
      (alarm, minutesFromChange) => {
        const now = changeAt + minutesFromChange * MINUTE;
        const rings = ringsByWatching(alarm, changeAt - 3 * DAY, changeAt + 10 * DAY);
        expect(nextRingTime(alarm, now).getTime()).toBe(Math.min(...rings.filter((ring) => ring > now)));
      },
    ),
    { seed: 7, numRuns: 150 },
  );
});
