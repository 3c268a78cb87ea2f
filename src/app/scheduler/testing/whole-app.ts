// The real application on a fake phone, through random mornings.
import * as fc from 'fast-check';

import { createMemoryStore } from '../../../database/testing/memory-store';
import { MINUTE, SECOND } from '../../../utils/time';
import { NEW_ALARM } from '../../alarms/alarm-rules';
import { saveAlarm } from '../../alarms/commands';
import { createCore } from '../../core';
import { comeOnScreen } from '../../lifecycle';
import { send, submitAnswer } from '../../ring/commands';
import { isOpen } from '../../ring/session';
import { clockText, liveInBerlin, today } from './examples';
import type { FakePhone } from './fake-phone';

const MOVES = ['stop', 'silence', 'stopInApp', 'open', 'kill', 'reboot'] as const;

function runApp(phone: FakePhone) {
  const storage = createMemoryStore({});
  let lastId = 0;
  const app = {
    core: null,
    session: () => app.core.store.getState().records.session,
    async open() {
      app.core ??= createCore({
        storage,
        scheduler: phone.scheduler,
        now: phone.now,
        newId: () => `${++lastId}`,
      });
      await comeOnScreen(app.core);
    },
    sync: () => app.core?.sync(),
    stop: () => phone.stop(),
    silence: () => phone.silence(),
    async stopInApp() {
      await app.open();
      await send(app.core, 'stopped');
    },
    kill() {
      app.core = null;
    },
    reboot() {
      app.kill();
      return phone.reboot();
    },
  };
  return app;
}

export function describeWholeApp(createPhone: () => FakePhone) {
  const minutes = fc.integer({ min: 3, max: 15 });
  // Short enough for iOS's guards to last even if the app never runs.
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 130 }), fc.constantFrom(...MOVES)), {
    maxLength: 8,
    size: 'max',
  });
  liveInBerlin();

  it('rings until the problem is solved, then not until the next morning', () =>
    fc.assert(
      fc.asyncProperty(minutes, minutes, steps, async (reRingMinutes, solveLimitMinutes, moves) => {
        const phone = createPhone();
        const app = runApp(phone);
        await app.open();
        await app.core.edit((records) => ({
          ...records,
          settings: { ...records.settings, reRingMinutes, solveLimitMinutes },
        }));
        await saveAlarm(app.core, 'lecture', { ...NEW_ALARM, hour: 6, minute: 30, repeatType: 'weekdays' });
        app.kill();
        await phone.advanceTo(today('06:30'));

        for (const [seconds, move] of moves) {
          await phone.advance(seconds * SECOND, app.sync);
          await app[move]();
          await app.sync();
        }
        // Whatever the sleeper did, a sound is playing or is one interval away.
        const heard = phone.rings.length;
        if (!phone.sound()) {
          await phone.advance(Math.max(reRingMinutes, solveLimitMinutes) * MINUTE, app.sync);
          expect(phone.rings.length).toBeGreaterThan(heard);
        }

        await app.open();
        expect(isOpen(app.session())).toBe(true);
        expect(app.session().ringCount).toBeLessThanOrEqual(phone.rings.length);
        expect(app.core.store.getState().hasSchedulerFault).toBe(false);
        const { seed, answerExpr } = app.session().problem;
        await submitAnswer(app.core, seed, answerExpr);
        expect(phone.sound()).toBeNull();

        app.kill();
        phone.rings.length = 0;
        await phone.advanceTo('2027-01-07T06:30');
        expect(phone.rings.map(({ at }) => clockText(at))).toEqual(['Thu 06:30']);
      }),
      { seed: 6, numRuns: 25 },
    ));
}
