// What can happen in a night, as plain data, so that a failing night prints and shrinks.
import * as fc from 'fast-check';

/** Each starts shortly before its zone's clocks change, but for the first. */
const EVENINGS = [
  { zone: 'Europe/Berlin', at: '2027-01-06T23:10' },
  { zone: 'Europe/Berlin', at: '2027-03-28T01:20' },
  { zone: 'America/New_York', at: '2027-11-07T00:40' },
  { zone: 'Australia/Lord_Howe', at: '2027-10-03T01:30' },
];
const ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'];

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const weighted = (...choices: [number, fc.Arbitrary<unknown>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const move = (type: string, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });

const slot = between(0, 2);
const seconds = weighted([4, between(1, 90)], [4, between(60, 1200)], [1, between(1200, 6 * 3600)]);

const setAlarm = move('setAlarm', {
  slot,
  inMinutes: weighted([3, between(1, 12)], [2, between(1, 180)]),
  repeatType: fc.constantFrom('once', 'once', 'custom', 'weekdays', 'weekends'),
});
const setRules = move('setRules', {
  reRingMinutes: between(1, 15),
  solveLimitMinutes: between(1, 15),
  giveUpAfter: between(1, 3),
});

const action = weighted(
  [8, move('sleepUntilRing')],
  [6, move('wait', { seconds })],
  [4, move('stop')],
  [4, move('silence')],
  [5, move('open')],
  [2, move('stopInApp')],
  [4, move('answer', { isRight: fc.constant(true), taps: between(1, 2) })],
  [3, move('answer', { isRight: fc.constant(false), taps: between(1, 2) })],
  [1, move('type')],
  [1, move('lowerLevel')],
  [2, move('giveUp')],
  [5, setAlarm],
  [1, move('switchAlarm', { slot })],
  [1, move('deleteAlarm', { slot })],
  [1, setRules],
  [1, move('testAlarm')],
  [1, move('moveClock', { minutes: weighted([3, between(-59, 59)], [1, between(-1500, 1500)]) })],
  [1, move('moveZone', { zone: fc.constantFrom(...ZONES) })],
  [1, move('setAllowed', { isAllowed: fc.constantFrom(true, true, false) })],
  [1, move('reboot', { seconds })],
  [3, move('kill')],
);

/** `call` counts the move's storage writes and calls to the system, from 0. */
const mishaps = (callsAMove: number) => {
  const call = weighted([4, between(0, 7)], [2, between(0, callsAMove / 2)], [1, between(0, callsAMove)]);
  return weighted(
    [12, fc.constant(null)],
    [2, move('killedBefore', { call })],
    [2, move('killedAfter', { call })],
    [1, move('callFails', { call, takesEffect: fc.boolean() })],
    [2, move('methodFails', { method: between(0, 4) })],
    [1, move('suspendedAfter', { call, seconds })],
    [1, move('notTold')],
    [1, move('stopsArriveLate')],
    [1, move('journalArrivesTwice')],
  );
};

export function nights(callsAMove: number) {
  const step = fc.tuple(action, mishaps(callsAMove));
  return fc
    .record({
      evening: fc.constantFrom(...EVENINGS),
      first: fc.tuple(setRules, setAlarm),
      steps: fc.noBias(fc.array(step, { maxLength: 50, size: 'max' })),
    })
    .map(({ evening, first, steps }) => ({
      ...evening,
      steps: [...first.map((each) => [each, null]), ...steps],
    }));
}
