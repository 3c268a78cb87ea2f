import { KEY_IDS, KEYS_IN, type KeyId } from '../keys';

const SPELLED: Record<string, KeyId> = {
  ln: 'naturalLog',
  'log₁₀': 'commonLog',
  '<': 'left',
  '>': 'right',
  '⌫': 'backspace',
};

/** The keys for keypad text, in reading order. `<`, `>` and `⌫` stand for the editing keys. */
export function keysFor(text: string): KeyId[] {
  return (text.match(/ln|log₁₀|\S/g) ?? []).map((sign) => {
    const key = SPELLED[sign] ?? KEY_IDS.find((id) => KEYS_IN.lnLog[id].face === sign);
    if (!key) throw new Error(`No key types ${sign}`);
    return key;
  });
}
