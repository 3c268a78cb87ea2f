import * as fc from 'fast-check';

import { createAndroidPhone } from '../../../src/app/scheduler/testing/android-phone';
import { describeContract } from '../../../src/app/scheduler/testing/contract';
import {
  heardAt,
  journalOf,
  liveInBerlin,
  once,
  payloadWith,
  solve,
  today,
  weekly,
} from '../../../src/app/scheduler/testing/examples';
import { android } from '../../../src/app/testing/nights/platforms';
import { playNights } from '../../../src/app/testing/nights/play';
import { DAY, MINUTE, SECOND } from '../../../src/utils/time';
import { startKotlinBridge } from './kotlin-half';

const bridge = startKotlinBridge();
const createPhone = (options?) => createAndroidPhone(options, bridge.createHalf);
afterAll(() => void bridge.close());

describe('the contract', () => describeContract({ createPhone, runsCodeAtRingTime: true }));

test('random nights with the whole app break no promise', async () => {
  const counts = await playNights(android(bridge.createHalf), { seed: 7, numRuns: 300 });
  expect(counts['right answers']).toBeGreaterThan(200);
});

describe('what only Android does', () => {
  let phone;
  liveInBerlin();
  beforeEach(async () => {
    phone = createPhone();
    await phone.scheduler.schedule(weekly(6, 30), payloadWith());
  });

  async function solveAt0630() {
    await phone.advanceTo(today('06:30:20'));
    await solve(phone);
  }

  it('arms again at the first look after a force-stop', async () => {
    await phone.forceStop();
    expect(phone.nextEventAt()).toBeNull();
    await phone.scheduler.inspect();
    await phone.advanceTo(today('06:30'));
    expect(heardAt(phone)).toEqual(['Wed 06:30']);
  });

  it('arms again when the permission comes back, with the app shut', async () => {
    await phone.setAllowed(false);
    await phone.scheduler.inspect();
    await phone.setAllowed(true);
    await phone.advanceTo(today('06:30'));
    expect(heardAt(phone)).toEqual(['Wed 06:30']);
  });

  it.each([
    [1, 'Wed 06:31'],
    [45, 'Wed 07:15'],
  ])('sounds again after %i minutes off in the middle of a ring', async (minutes, time) => {
    await phone.advanceTo(today('06:30'));
    await phone.reboot(minutes * MINUTE);
    expect(heardAt(phone)).toEqual(['Wed 06:30', time]);
  });

  it('neither skips nor doubles a ring for stray wake-ups around its time', async () => {
    await phone.advanceTo(today('06:29:59.999'));
    await phone.runDueEvents();
    await phone.moveClock(2);
    await phone.runDueEvents();
    await phone.moveClock(-3 * SECOND);
    await phone.advance(MINUTE);
    expect(await journalOf(phone)).toEqual(['Wed 06:30 alarm rang']);
  });

  it('does not ring a second time after crossing into an earlier zone', async () => {
    await solveAt0630();
    await phone.moveToZone('Europe/London');
    await phone.advanceTo('2027-01-13T06:30');
    expect(phone.rings.map(({ at }) => new Date(at).toISOString())).toEqual([
      '2027-01-06T05:30:00.000Z',
      '2027-01-13T06:30:00.000Z',
    ]);
  });

  it('rings late, and once, when a later zone jumps over the time', async () => {
    await phone.moveToZone('Europe/Helsinki');
    await solve(phone);
    await phone.advance(6 * DAY);
    expect(heardAt(phone)).toEqual(['Wed 07:00']);
  });

  it('rings at the real time after the clock was moved ahead to try the alarm', async () => {
    await phone.moveClock(29 * MINUTE);
    await solveAt0630();
    await phone.moveClock(-25 * MINUTE);
    await phone.advanceTo(today('06:31'));
    expect(heardAt(phone)).toEqual(['Wed 06:30', 'Wed 06:30']);
  });

  it('journals one miss for a clock that is years wrong, and rings once it is put right', async () => {
    await phone.moveClock(3000 * DAY);
    expect(await journalOf(phone)).toHaveLength(1);
    await phone.moveClock(-3000 * DAY);
    await phone.advanceTo(today('06:30'));
    expect(heardAt(phone)).toEqual(['Wed 06:30']);
  });
});

describe('the stand-in that `npm test` uses', () => {
  liveInBerlin();

  const minutes = fc.integer({ min: 1, max: 15 });
  const step = fc.oneof(
    fc.integer({ min: 1, max: 1500 }).map((seconds) => (phone) => phone.advance(seconds * SECOND)),
    fc.integer({ min: 1, max: 50 }).map((hours) => (phone) => phone.advance(hours * 60 * MINUTE)),
    fc.constantFrom(
      (phone) => phone.stop(),
      (phone) => phone.silence(),
      solve,
    ),
  );

  async function stateOf(phone) {
    const { armed, journal, ringId } = await phone.scheduler.inspect();
    const withoutId = ({ id, ...rest }) => rest;
    return {
      armed: armed.map(withoutId),
      journal: journal.map(withoutId),
      ringId: !!ringId,
      rings: phone.rings,
    };
  }

  it('rings, journals and arms as the Kotlin does on random mornings', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 3 }),
        fc.record({ reRingMinutes: minutes, solveLimitMinutes: minutes }),
        fc.array(step, { minLength: 5, maxLength: 25 }),
        async (times, intervals, steps) => {
          const phones = [createPhone(), createAndroidPhone()];
          for (const phone of phones) {
            for (const minute of times) {
              await phone.scheduler.schedule((minute % 2 ? once : weekly)(6, minute), payloadWith(intervals));
            }
          }
          for (const take of steps) {
            for (const phone of phones) await take(phone);
            expect(await stateOf(phones[0])).toEqual(await stateOf(phones[1]));
          }
        },
      ),
      { seed: 6, numRuns: 150 },
    ));
});
