import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { expect, PRO, test } from './support/app';

function wav(seconds) {
  const file = new WaveFile();
  file.fromScratch(1, 4000, '8', new Uint8Array(4000 * seconds).fill(128));
  return Buffer.from(file.toBuffer());
}

async function choose(app, page, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose file…' }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

const ringingSeconds = (page) =>
  page.evaluate(() => [...(window as any).players].find((player) => !player.paused).duration);

for (const [outcome, seconds] of [
  ['rings after a restart', 3],
  ['gives way to the default once its file is gone', 24],
] as const) {
  test(`an imported sound ${outcome}`, async ({ app, page }) => {
    await app.open({ entitlement: PRO }, { path: '/alarm/new' });
    await choose(app, page, 'Утро 朝 v1.2.WAV', wav(3));
    await expect(page.getByRole('radio', { name: 'Утро 朝 v1.2', exact: true })).toBeChecked();
    await app.press('Save');
    await expect(app.button('Add alarm')).toBeVisible();
    if (seconds === 24) await page.evaluate(() => caches.delete('sounds'));
    await page.reload();
    await page.getByRole('heading', { name: 'Alarms' }).click();
    await app.sleepUntil('2027-01-06T07:00:01+01:00');
    await app.expectRinging(1);
    expect(await ringingSeconds(page)).toBe(seconds);
  });
}

for (const [kind, contents] of Object.entries({
  empty: () => Buffer.alloc(0),
  text: () => Buffer.from('Not a sound.'),
  'too long': () => wav(1801),
})) {
  test(`a sound file that is ${kind} is refused and leaves nothing behind`, async ({ app, page }) => {
    await app.open({ entitlement: PRO }, { path: '/alarm/new' });
    await choose(app, page, 'song.wav', contents());
    await expect(app.text("This file can't be used")).toBeVisible();
    expect(await app.storedList('sounds')).toEqual([]);
    expect(await page.evaluate(async () => (await (await caches.open('sounds')).keys()).length)).toBe(0);
  });
}

for (const extension of ['mp3', 'm4a']) {
  test(`an ${extension} file is imported and can be previewed`, async ({ app, page }) => {
    await app.open({ entitlement: PRO }, { path: '/alarm/new' });
    await choose(app, page, `My Song.${extension.toUpperCase()}`, readFileSync(`fixtures/tone.${extension}`));
    await app.press('Preview My Song');
    const heardSeconds = () => page.evaluate(() => [...(window as any).players].at(-1)?.currentTime ?? 0);
    await expect.poll(heardSeconds).toBeGreaterThan(0.5);
    expect(await page.evaluate(() => [...(window as any).players].at(-1).duration)).toBeLessThan(2);
  });
}
