// Which records exist, under which keys, and what stands in for one that was never saved.
import * as v from 'valibot';

import * as schemas from './schemas';
import { MIN_LEVEL, TOPIC_IDS } from './vocabulary';

/** One key each. */
const SINGLES = {
  settings: schemas.settingsSchema,
  session: v.nullable(schemas.sessionSchema),
  draft: v.nullable(schemas.draftSchema),
  ringLog: schemas.ringLogSchema,
  levelCheck: v.nullable(schemas.levelCheckSchema),
  entitlement: schemas.entitlementSchema,
  /** Keys of records that were set aside as damaged, until the user dismisses the notice. */
  damagedKeys: v.array(v.string()),
};

/** One key an item, "alarms/<id>", so that a damaged item takes no other with it. */
const LISTS = {
  alarms: schemas.alarmSchema,
  topics: schemas.topicSchema,
  templates: schemas.templateSchema,
  sounds: schemas.soundSchema,
};

type SingleName = keyof typeof SINGLES;
type ListName = keyof typeof LISTS;

/** Everything stored but the history. Never mutated: a changed record is a new object. */
export type Records = { [Name in SingleName]: v.InferOutput<(typeof SINGLES)[Name]> } & {
  [Name in ListName]: v.InferOutput<(typeof LISTS)[Name]>[];
} & {
  /** Joins the stored history with the next save. */
  unsavedHistory: schemas.HistoryEntry[];
};

export const DEFAULT_RECORDS: Records = {
  settings: {
    reRingMinutes: 5,
    solveLimitMinutes: 5,
    giveUpAfter: 3,
    logNotation: 'lnLog',
    fixedLevel: null,
    levelCheckTakes: 0,
    onboarded: false,
  },
  session: null,
  draft: null,
  ringLog: { replayedIds: [], testAt: null, missedAt: null },
  levelCheck: null,
  entitlement: { pro: false, expiresAt: null, checkedAt: 0 },
  damagedKeys: [],
  alarms: [],
  topics: TOPIC_IDS.map((id) => ({ id, excluded: false, internalLevel: MIN_LEVEL })),
  templates: [],
  sounds: [],
  unsavedHistory: [],
};

const SINGLE_NAMES = Object.keys(SINGLES) as SingleName[];
const LIST_NAMES = Object.keys(LISTS) as ListName[];

export const itemKey = (list: ListName, id: string): string => `${list}/${id}`;

export function schemaOfKey(key: string): v.GenericSchema | undefined {
  const single = SINGLE_NAMES.find((name) => key === name);
  const list = LIST_NAMES.find((name) => key.startsWith(itemKey(name, '')));
  return single ? SINGLES[single] : list && LISTS[list];
}

export function valuesByKey(records: Records): Map<string, unknown> {
  const values = new Map<string, unknown>(SINGLE_NAMES.map((name) => [name, records[name]]));
  for (const name of LIST_NAMES) {
    for (const item of records[name]) values.set(itemKey(name, item.id), item);
  }
  return values;
}

/** The inverse of `valuesByKey`, for values that passed their schema. */
export function recordsFrom(stored: Map<string, unknown>): Records {
  const values = [...new Map([...valuesByKey(DEFAULT_RECORDS), ...stored])];
  const lists = LIST_NAMES.map((name) => [
    name,
    values.filter(([key]) => key.startsWith(itemKey(name, ''))).map(([, item]) => item),
  ]);
  const singles = values.filter(([key]) => key in SINGLES);
  return { ...DEFAULT_RECORDS, ...Object.fromEntries([...singles, ...lists]) };
}
