// One schema for each stored record, which also gives its type. Times are milliseconds since the epoch.
import * as v from 'valibot';

import {
  ATTEMPT_SOURCES,
  LOG_NOTATIONS,
  MAX_LEVEL,
  MIN_LEVEL,
  RANGES,
  REPEAT_TYPES,
  TOPIC_IDS,
  type Problem,
} from './vocabulary';

const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max = Infinity): v.GenericSchema<number> =>
  v.pipe(between(min, max), v.integer());

const text = v.string();
const instant = v.number();
const topicId = v.picklist(TOPIC_IDS);
const level = whole(MIN_LEVEL, MAX_LEVEL);
const internalLevel = between(MIN_LEVEL, MAX_LEVEL);

const typeset = v.object({ latex: text, text, spoken: text });
const problem: v.GenericSchema<Problem> = v.object({
  ...typeset.entries,
  seed: text,
  topicId,
  level,
  answerExpr: text,
  answerValue: v.number(),
  answer: typeset,
});

export const alarmSchema = v.pipe(
  v.object({
    id: text,
    hour: whole(0, 23),
    minute: whole(0, 59),
    repeatType: v.picklist(REPEAT_TYPES),
    days: v.array(whole(0, 6)),
    soundId: text,
    label: text,
    enabled: v.boolean(),
    systemAlarmIds: v.array(text),
    createdAt: instant,
  }),
  v.check(({ repeatType, days }) => repeatType !== 'custom' || days.length > 0),
);
export type Alarm = v.InferOutput<typeof alarmSchema>;

export const soundSchema = v.object({
  id: text,
  name: text,
  kind: v.picklist(['builtin', 'custom']),
  /** Relative to the folder of imported sounds, because the app's own path changes with an update. */
  fileUri: v.nullable(text),
});
export type Sound = v.InferOutput<typeof soundSchema>;

export const topicSchema = v.object({ id: topicId, excluded: v.boolean(), internalLevel });
export type Topic = v.InferOutput<typeof topicSchema>;

const sessionRulesSchema = v.object({
  reRingMinutes: whole(...RANGES.reRingMinutes),
  solveLimitMinutes: whole(...RANGES.solveLimitMinutes),
  giveUpAfter: whole(...RANGES.giveUpAfter),
  logNotation: v.picklist(LOG_NOTATIONS),
});

export const settingsSchema = v.object({
  ...sessionRulesSchema.entries,
  fixedLevel: v.nullable(level),
  levelCheckTakes: whole(0),
  onboarded: v.boolean(),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const sessionSchema = v.object({
  id: text,
  state: v.picklist(['ringing', 'silenced', 'solving', 'solved', 'gaveUp', 'missed']),
  /** With `label`, `soundId` and `isTest`: of the alarm that rang last. */
  alarmId: text,
  label: text,
  soundId: text,
  isTest: v.boolean(),
  ringCount: whole(1),
  startedAt: instant,
  rangAt: instant,
  touchedAt: instant,
  /** Set while silenced or solving. */
  nextRingAt: v.nullable(instant),
  /** Set while solving. */
  deadlineAt: v.nullable(instant),
  /** With `topicId`, `baseLevel` and `startingInternalLevel`: fixed by the first ring. */
  rules: sessionRulesSchema,
  topicId,
  baseLevel: level,
  startingInternalLevel: internalLevel,
  levelOffset: whole(MIN_LEVEL - MAX_LEVEL, 0),
  problem,
  problemCount: whole(1),
  problemShownAt: v.nullable(instant),
  /** The answer to the problem just missed. */
  missedAnswer: v.nullable(typeset),
});
export type RingSession = v.InferOutput<typeof sessionSchema>;

/** The answer being typed to the session's problem with this seed. */
export const draftSchema = v.object({ seed: text, text, cursor: whole(0) });

export const ringLogSchema = v.object({
  /** Journal entries already replayed, in case one is delivered again. */
  replayedIds: v.array(text),
  /** When the test alarm is to ring. */
  testAt: v.nullable(instant),
  /** The start of the last missed session, until the user dismisses the notice. */
  missedAt: v.nullable(instant),
});

/** A level check under way. */
export const levelCheckSchema = v.object({
  seed: text,
  questions: v.array(v.object({ topicId, level })),
  /** Whether each question so far was answered correctly. */
  results: v.array(v.boolean()),
});
export type LevelCheck = v.InferOutput<typeof levelCheckSchema>;

export const templateSchema = v.object({
  id: text,
  name: text,
  topicId,
  level,
  count: whole(...RANGES.trainingCount),
});
export type TrainingTemplate = v.InferOutput<typeof templateSchema>;

export const entitlementSchema = v.object({
  pro: v.boolean(),
  expiresAt: v.nullable(instant),
  checkedAt: instant,
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

const attemptSchema = v.object({
  kind: v.literal('attempt'),
  id: text,
  topicId,
  level,
  seed: text,
  source: v.picklist(ATTEMPT_SOURCES),
  correct: v.boolean(),
  input: text,
  secondsTaken: whole(0),
  at: instant,
});
export type Attempt = v.InferOutput<typeof attemptSchema>;

const snapshotSchema = v.object({ kind: v.literal('snapshot'), topicId, internalLevel, at: instant });

export const historyEntrySchema = v.variant('kind', [attemptSchema, snapshotSchema]);
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

/** The value that `json` holds, or undefined if it is damaged. */
export function parseRecord<T>(schema: v.GenericSchema<unknown, T>, json: string): T | undefined {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}
