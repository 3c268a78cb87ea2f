import { BUILTIN_SOUNDS } from '../app/sounds/catalogue';
import type { Sound } from '../database/schemas';

export function useSounds(): Sound[] {
  return BUILTIN_SOUNDS;
}
