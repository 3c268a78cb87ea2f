import type { SoundFiles } from './import-sound';

const folder = (): Promise<Cache> => caches.open('sounds');
const opened = new Map<string, string>();

export const soundFiles: SoundFiles = {
  secondsOf: (uri) =>
    new Promise((resolve, reject) => {
      const audio = new Audio(uri);
      audio.onloadedmetadata = () => resolve(audio.duration);
      audio.onerror = reject;
    }),
  keep: async (uri, fileName) =>
    (await folder()).put(`/${fileName}`, new Response(await (await fetch(uri)).blob())),
  discard: async (uri) => URL.revokeObjectURL(uri),
  remove: async (fileName) => void (await (await folder()).delete(`/${fileName}`)),
  async uriOf(fileName) {
    const file = await (await folder()).match(`/${fileName}`);
    if (!file) return null;
    if (!opened.has(fileName)) opened.set(fileName, URL.createObjectURL(await file.blob()));
    return opened.get(fileName) ?? null;
  },
};
