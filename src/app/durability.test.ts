import { readFileSync } from 'node:fs';

import { createPhone } from './testing/phone';

async function ringingPhone(form = {}) {
  const phone = await createPhone().launch();
  await phone.addAlarm({ hour: 6, minute: 30, ...form });
  await phone.wait(30);
  return phone;
}

test('records stored in format 1 open whole', async () => {
  const stored = JSON.parse(readFileSync('fixtures/format-1.json', 'utf8'));
  const phone = await createPhone({ stored, at: JSON.parse(stored.session).touchedAt }).launch();
  expect(phone.records).toMatchObject({
    damagedKeys: [],
    alarms: [{ label: 'Exam', hour: 6, minute: 30, soundId: 'song' }],
    session: { state: 'solving', problem: JSON.parse(stored.session).problem },
    draft: { text: '12' },
    levelCheck: { results: [] },
    templates: [{ name: 'Morning' }],
    sounds: [{ fileUri: 'song.mp3' }],
    entitlement: { pro: true },
  });
  expect((await phone.core.database().readSealedPage(0)).entries).toHaveLength(200);
  expect(phone.history('attempt')).toHaveLength(205);
});

test('killed at any write of a correct answer, the attempt, level and snapshot are stored together, once', async () => {
  const outcomes = new Set();
  for (let writesLeft = 0; writesLeft < 9; writesLeft++) {
    const phone = await ringingPhone();
    await phone.press('stop');
    const real = { ...phone.storage };
    let left = writesLeft;
    await new Promise((die) => {
      for (const name of ['setItem', 'removeItem']) {
        phone.storage[name] = (...args) => (left-- > 0 ? real[name](...args) : new Promise(() => die(null)));
      }
      phone.answer({ rightly: true }).then(die);
    });
    Object.assign(phone.storage, real);
    await phone.launch();

    const count = Number(phone.session.state === 'solved');
    outcomes.add(count);
    expect([phone.history('attempt').length, phone.history('snapshot').length]).toEqual([count, count]);
    expect(phone.records.topics.find(({ id }) => id === phone.session.topicId).internalLevel).toBe(
      1 + count / 4,
    );
    expect(await phone.armed()).toHaveLength(1 - count);
  }
  expect(outcomes).toEqual(new Set([0, 1]));
});

test('a failed read cancels no alarm, and one that rings can still be solved', async () => {
  const phone = await createPhone().launch();
  await phone.addAlarm({ hour: 6, minute: 30, repeatType: 'weekdays' });
  phone.storage.failsReads = true;
  await phone.launch();
  await phone.wait(30);
  expect(phone.state.status).toBe('unreadable');
  await phone.answer({ rightly: true });
  expect(phone.sound).toBeNull();
  expect(await phone.armed()).toHaveLength(5);
});

test('a damaged alarm is set aside, takes no other with it and still rings', async () => {
  const phone = await createPhone().launch();
  const key = `alarms/${await phone.addAlarm({ hour: 6, minute: 30 })}`;
  await phone.addAlarm({ hour: 9 });
  phone.storage.texts.set(key, '{"hou');
  await phone.launch();
  expect(phone.records).toMatchObject({ alarms: [{ hour: 9 }], damagedKeys: [key] });
  expect(phone.storage.texts.get(`damaged/${phone.now()}/${key}`)).toBe('{"hou');
  await phone.wait(30);
  expect(phone.session.state).toBe('ringing');
});

test('a damaged session is no way out', async () => {
  const phone = await ringingPhone();
  await phone.press('stop');
  phone.storage.texts.set('session', '{');
  await phone.launch();
  await phone.wait(5);
  expect(phone.session.state).toBe('ringing');
});

test('with the app shut for eight days, every weekday rings and the last shows as missed', async () => {
  const phone = await ringingPhone({ repeatType: 'weekdays' });
  phone.kill();
  await phone.waitUntil('2027-01-14T12:00');
  const atHalfPastSix = phone.rings
    .map(({ at }) => new Date(at))
    .filter((at) => at.getHours() === 6 && at.getMinutes() === 30);
  expect(atHalfPastSix.map((at) => at.getDate())).toEqual([6, 7, 8, 11, 12, 13, 14]);
  await phone.launch();
  expect(phone.records.ringLog.missedAt).toBe(new Date('2027-01-14T06:30').getTime());
});

test('when the clock is set back mid-session, the next ring is one interval away', async () => {
  const phone = await ringingPhone();
  await phone.press('silence');
  await phone.moveClock(-90);
  await phone.wait(5);
  expect(phone.session).toMatchObject({ state: 'ringing', ringCount: 2 });
});

test('a lapse puts the default sound into an armed alarm, and deletes nothing', async () => {
  const phone = await createPhone().launch();
  const sounds = [{ id: 'song', name: 'Song', kind: 'custom', fileUri: 'song.mp3' }];
  await phone.core.edit((records) => ({ ...records, sounds }));
  await phone.change('entitlement', { pro: true });
  await phone.addAlarm({ soundId: 'song' });
  expect(await phone.armed()).toMatchObject([{ payload: { sound: { name: 'song.mp3' } } }]);
  await phone.change('entitlement', { pro: false });
  expect(await phone.armed()).toMatchObject([{ payload: { sound: { name: 'bells' } } }]);
  expect(phone.records).toMatchObject({ sounds, alarms: [{ soundId: 'song' }] });
});
