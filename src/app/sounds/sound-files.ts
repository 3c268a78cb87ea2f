import { createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { SECOND } from '../../utils/time';
import type { SoundFiles } from './import-sound';

const PATIENCE = 10 * SECOND;

/** The system-alarm module reads this folder too. */
const folder = (): Directory => new Directory(Paths.document, 'sounds');

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const soundFiles: SoundFiles = {
  async secondsOf(uri) {
    const player = createAudioPlayer({ uri });
    try {
      // The duration is 0 until it is known, and stays so for a file that cannot be played.
      for (let waited = 0; waited < PATIENCE && !(player.duration > 0); waited += 100) {
        await new Promise((resolve) => setTimeout(resolve, 100));
      }
      return player.duration;
    } finally {
      player.remove();
    }
  },
  async keep(uri, fileName) {
    folder().create({ idempotent: true });
    await new File(uri).move(new File(folder(), fileName));
  },
  discard: async (uri) => deleteIfThere(new File(uri)),
  remove: async (fileName) => deleteIfThere(new File(folder(), fileName)),
  async uriOf(fileName) {
    const file = new File(folder(), fileName);
    return file.exists ? file.uri : null;
  },
};
