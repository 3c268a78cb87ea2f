/** A name as it is stored: composed, on one line, with no stray spaces. */
export function tidyName(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export const MAX_NAME_LENGTH = 30;

/** Why a label or name is too long, or null if it fits. */
export function nameLengthError(typed: string): string | null {
  const { length } = [...tidyName(typed)];
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters (now ${length}).` : null;
}
