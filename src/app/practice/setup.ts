import type { TrainingTemplate } from '../../database/schemas';
import { MAX_LEVEL, MIN_LEVEL, RANGES } from '../../database/vocabulary';

/** What a run of problems asks. */
export type Setup = Pick<TrainingTemplate, 'topicId' | 'level' | 'count'>;

export const FIRST_SETUP: Setup = { topicId: 'polynomial', level: MIN_LEVEL, count: 5 };

export const SETUP_RANGES = { level: [MIN_LEVEL, MAX_LEVEL], count: RANGES.trainingCount } as const;

export function isSameSetup(one: Setup, other: Setup): boolean {
  return one.topicId === other.topicId && one.level === other.level && one.count === other.count;
}
