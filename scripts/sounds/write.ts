import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE, synthesiseSounds } from './synthesise';

for (const [name, samples] of Object.entries(synthesiseSounds())) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(`assets/sounds/${name}.wav`, file.toBuffer());
}
