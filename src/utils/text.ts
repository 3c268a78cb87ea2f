/** Soft hyphens, zero-width spaces and direction marks, which come along with pasted text. */
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** What an emoji has beyond its first code point: joined parts, a variant, a skin tone, half of a flag. */
const EMOJI_TAILS =
  /\u200d[\u2190-\u2bff\u{1f300}-\u{1faff}]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|([\u{1f1e6}-\u{1f1ff}])[\u{1f1e6}-\u{1f1ff}]/gu;

const MAX_NAME_LENGTH = 30;

/** A name as it is stored: composed, on one line, with no stray or invisible spaces. */
export function tidyName(typed: string): string {
  return typed
    .replace(UNSEEN, '')
    .normalize('NFC')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .trim();
}

/** Whether two names differ only in capitals, or in a keyboard's choice of apostrophe. */
export function isSameName(one: string, other: string): boolean {
  const fold = (name: string): string => tidyName(name).toLowerCase().replace(/[‘’]/g, "'");
  return fold(one) === fold(other);
}

/** Why a label or name is too long, or null if it fits. */
export function nameLengthError(typed: string): string | null {
  const { length } = [...tidyName(typed).replace(EMOJI_TAILS, '$1')];
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters (now ${length}).` : null;
}
