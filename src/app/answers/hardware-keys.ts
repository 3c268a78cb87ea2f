import type { LogNotation } from '../../database/vocabulary';
import { KEY_IDS, KEYS_IN, type KeyId } from './keys';

/** Letters on the way to a word such as "sqrt", or a key of the keypad, or neither. */
export interface Typing {
  letters: string;
  key?: KeyId;
}

/** What a hardware key means, given the letters typed just before it. `name` is a keyboard event's `key`. */
export function readHardwareKey(letters: string, name: string, notation: LogNotation): Typing {
  const keys = KEYS_IN[notation];
  if (name === 'Shift') return { letters };
  if (name.length > 1) return { letters: '', key: KEY_IDS.find((id) => keys[id].pressed === name) };

  for (const word of [letters + name, name].map((text) => text.toLowerCase())) {
    const key = KEY_IDS.find((id) => keys[id].typed?.includes(word));
    if (key) return { letters: '', key };
    if (KEY_IDS.some((id) => keys[id].typed?.some((whole) => whole.startsWith(word))))
      return { letters: word };
  }
  return { letters: '' };
}
