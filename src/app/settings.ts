import type { Settings } from '../database/schemas';
import { MAX_LEVEL, MIN_LEVEL, RANGES } from '../database/vocabulary';
import type { Rule } from './context';

/** The step under the lowest level stands for no fixed level. */
export const FIXED_LEVEL_OFF = MIN_LEVEL - 1;

export const SETTING_RANGES = { ...RANGES, fixedLevel: [FIXED_LEVEL_OFF, MAX_LEVEL] } as const;

export function changeSettings(values: Partial<Settings>): Rule {
  return (records) => ({ ...records, settings: { ...records.settings, ...values } });
}
