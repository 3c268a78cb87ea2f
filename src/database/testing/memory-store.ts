import { OPEN_PAGE_KEY, countSealedPages, parsePage, sealedPageKey } from '../history-pages';

/** AsyncStorage in a Map. Set `failsReads` or `failsWrites` to make it refuse, the second as a full disk does. */
export function createMemoryStore(initial: Record<string, string> = {}) {
  const texts = new Map<string, string>(Object.entries(initial));
  const refuseIf = (fails: boolean) => {
    if (fails) throw new Error('Storage refused.');
  };
  const size = () => [...texts.values()].join('').length;
  let capacity = Infinity;
  const store = {
    texts,
    /** From now on, refuses a write that needs more than this many further characters. */
    leaveFree: (characters: number) => void (capacity = size() + characters),
    failsReads: false,
    failsWrites: false,
    async getAllKeys() {
      refuseIf(store.failsReads);
      return [...texts.keys()];
    },
    async multiGet(keys: readonly string[]) {
      refuseIf(store.failsReads);
      return keys.map((key) => [key, texts.get(key) ?? null] as const);
    },
    async setItem(key: string, value: string) {
      refuseIf(store.failsWrites);
      refuseIf(capacity < Infinity && size() + value.length - (texts.get(key)?.length ?? 0) > capacity);
      texts.set(key, value);
    },
    async removeItem(key: string) {
      texts.delete(key);
    },
  };
  return store;
}

/** Every history entry among stored texts, oldest first. */
export function storedHistory(texts: Map<string, string>) {
  const sealed = Array.from({ length: countSealedPages([...texts.keys()]) }, (_, index) =>
    sealedPageKey(index),
  );
  return [...sealed, OPEN_PAGE_KEY].flatMap((key) => parsePage(texts.get(key) ?? '').entries);
}
