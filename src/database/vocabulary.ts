// The names and ranges that stored records use. Imports nothing, so that any rule can share them.

export const TOPIC_IDS = [
  'polynomial',
  'substitution',
  'byParts',
  'trigExp',
  'double',
  'polar',
  'triple',
  'determinant',
] as const;
export type TopicId = (typeof TOPIC_IDS)[number];

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 10;
export const LEVELS = Array.from({ length: MAX_LEVEL }, (_, index) => MIN_LEVEL + index);

export const LOG_NOTATIONS = ['lnLog', 'logLog10'] as const;
export type LogNotation = (typeof LOG_NOTATIONS)[number];

export const REPEAT_TYPES = ['once', 'weekdays', 'weekends', 'custom'] as const;

export const ATTEMPT_SOURCES = ['alarm', 'levelCheck', 'practice', 'training'] as const;

export const RANGES = {
  reRingMinutes: [1, 15],
  solveLimitMinutes: [1, 15],
  giveUpAfter: [1, 10],
  trainingCount: [1, 10],
} as const;

/** One formula in each form that the app shows or speaks. */
export interface Typeset {
  latex: string;
  text: string;
  spoken: string;
}

export interface Problem extends Typeset {
  seed: string;
  topicId: TopicId;
  level: number;
  /** The exact answer in keypad text. Logarithms are `ln`, which reads the same in both notations. */
  answerExpr: string;
  answerValue: number;
  /** The exact answer as it is shown, in the user's notation. */
  answer: Typeset;
}

/** An answer being typed. Any text and any cursor make a usable draft. */
export interface Draft {
  text: string;
  cursor: number;
}
