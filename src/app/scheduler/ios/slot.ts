// The records that cross to Swift. Models.swift holds their twins.
import type { Payload, Permission, Trigger } from '../scheduler';

/** The group of the slots that carry the open session's follow-up. */
export const FOLLOW_UP_GROUP = 'followUp';

/** Without `stopAt`, so that a follow-up which only moves its `stopAt` keeps its slots. */
export type SlotPayload = Omit<Payload, 'stopAt'>;

/** One AlarmKit alarm. AlarmKit gives back nothing but ids, so Swift keeps these in a table. */
export interface Slot {
  id: string;
  /** The id of the alarm that this slot rings or guards, or `FOLLOW_UP_GROUP`. */
  group: string;
  trigger: Trigger;
  payload: SlotPayload;
  /** When the stop intent cancelled it. */
  cancelledAt?: number;
}

/** One run of the stop intent. */
export interface Stop {
  id: string;
  slotId: string;
  at: number;
  payload: SlotPayload;
}

export interface Snapshot {
  permission: Exclude<Permission, 'unavailable'>;
  /** The ids that AlarmKit holds, and those of them that are alerting. */
  held: string[];
  alerting: string[];
  slots: Slot[];
  stops: Stop[];
  /** Absent until the first commit. */
  ledger?: string;
}
