import { tidyName } from '../../utils/text';
import { isPro } from '../billing/entitlement';
import type { Core, EditResult } from '../core';

const MAX_SECONDS = 30 * 60;
const REFUSED: EditResult = { ok: false, message: "This file can't be used" };

/** The device's side of imported sounds. A `uri` is the picker's temporary copy. */
export interface SoundFiles {
  /** Rejects if the file cannot be played. */
  secondsOf(uri: string): Promise<number>;
  keep(uri: string, fileName: string): Promise<void>;
  discard(uri: string): void;
  remove(fileName: string): Promise<void>;
  /** Null if the file is gone. */
  uriOf(fileName: string): Promise<string | null>;
}

/** Stores a picked file as the sound `id`. A refused file leaves nothing behind. */
export async function importSound(
  core: Core,
  files: SoundFiles,
  id: string,
  picked: { name: string; uri: string; size?: number },
): Promise<EditResult> {
  const [, title = '', extension = ''] = /^(.*?)(\.[a-z0-9]{2,4})?$/i.exec(tidyName(picked.name)) ?? [];
  const fileUri = `${id}${extension.toLowerCase()}`;
  let result = REFUSED;
  try {
    const seconds = picked.size === 0 ? 0 : await files.secondsOf(picked.uri);
    if (
      seconds > 0 &&
      seconds <= MAX_SECONDS &&
      isPro(core.store.getState().records.entitlement, core.now())
    ) {
      await files.keep(picked.uri, fileUri);
      const sound = { id, name: title || 'My sound', kind: 'custom' as const, fileUri };
      result = await core.edit((records) => ({ ...records, sounds: [...records.sounds, sound] }));
    }
  } catch {
    // An unreadable file is refused like any other.
  }
  files.discard(picked.uri);
  if (!result.ok) await files.remove(fileUri);
  return result;
}
