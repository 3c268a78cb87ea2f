import { createPhone } from '../testing/phone';
import { importSound } from './import-sound';

const fail = () => Promise.reject(new Error('The file system refused.'));

async function importFile(name, files = {}) {
  const phone = await createPhone().launch();
  await phone.change('entitlement', { pro: true });
  const device = {
    secondsOf: async () => 1800,
    keep: jest.fn(),
    discard: jest.fn(),
    remove: jest.fn(),
    ...files,
  };
  const result = await importSound(phone.core, device, 'id', { name, uri: 'picked' });
  return { result, device, sounds: phone.records.sounds };
}

test.each([
  ['My Song.MP3', 'My Song', 'id.mp3'],
  ['Cafe\u0301  del Mar .m4a', 'Café del Mar', 'id.m4a'],
  ['01. Intro (v1.2).flac', '01. Intro (v1.2)', 'id.flac'],
  ['Sonata Op.27', 'Sonata Op.27', 'id'],
  ['memo.3gp', 'memo', 'id.3gp'],
  [`${'🎵'.repeat(51)}.mp3`, `${'🎵'.repeat(50)}…`, 'id.mp3'],
  ['.wav', 'My sound', 'id.wav'],
])('the file %j is listed as %j', async (fileName, name, fileUri) => {
  const { sounds, device } = await importFile(fileName);
  expect(sounds).toEqual([{ id: 'id', kind: 'custom', name, fileUri }]);
  expect(device.keep).toHaveBeenCalledWith('picked', fileUri);
  expect(device.remove).not.toHaveBeenCalled();
});

test('a refusal is reported even if cleaning up fails', async () => {
  const { result, sounds } = await importFile('a.mp3', { secondsOf: fail, discard: fail, remove: fail });
  expect(result).toEqual({ ok: false, message: "This file can't be used" });
  expect(sounds).toEqual([]);
});

test("a sound is imported even if the picker's copy cannot be deleted", async () => {
  const { result, sounds } = await importFile('a.mp3', { discard: fail });
  expect(result).toEqual({ ok: true });
  expect(sounds).toHaveLength(1);
});
