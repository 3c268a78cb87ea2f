import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { BUILTIN_SOUNDS } from '../../src/app/sounds/catalogue';
import { SAMPLE_RATE, synthesiseSounds } from './synthesise';

const sounds = synthesiseSounds();
const power = (samples) => samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;

test('every sound of the catalogue is synthesised', () => {
  expect(Object.keys(sounds)).toEqual(BUILTIN_SOUNDS.map(({ id }) => id));
});

describe.each(Object.keys(sounds))('%s', (name) => {
  const samples = sounds[name];

  test('the shipped file holds what the script makes', () => {
    const shipped = new WaveFile(readFileSync(`assets/sounds/${name}.wav`)).getSamples(false, Int16Array);
    expect(shipped.length).toBe(samples.length);
    expect(samples.findIndex((sample, index) => Math.abs(sample - shipped[index]) > 1)).toBe(-1);
  });

  test('is under 30 seconds, averages above −9 dB and loops without a click', () => {
    expect(samples.length / SAMPLE_RATE).toBeLessThan(30);
    expect(10 * Math.log10(power(samples) / 32768 ** 2)).toBeGreaterThan(-9);
    expect(Math.abs(samples.at(-1) - samples[0])).toBeLessThan(50);
  });

  test('is unlike the others', () => {
    for (const other of Object.values(sounds).filter((sound) => sound !== samples)) {
      const shared = samples.reduce((sum, sample, index) => sum + sample * other[index], 0) / samples.length;
      expect(Math.abs(shared) / Math.sqrt(power(samples) * power(other))).toBeLessThan(0.2);
    }
  });
});
