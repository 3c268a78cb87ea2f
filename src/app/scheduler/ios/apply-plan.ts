import { addMinutes } from '../../../utils/time';
import { dueTime } from '../due-time';
import type { IosModule, Phone } from '../native-module';
import { isStale } from '../read-fresh';
import type { Ledger } from './ledger';
import { isFollowUp, planSlots, slotKey } from './plan';
import type { Slot, Snapshot } from './slot';

export interface Failures {
  /** Alarms that the system would not take, by id, each with the reason. */
  refused: Map<string, unknown>;
  /** Why slots that should be gone are still held. */
  stuck: unknown[];
}

/** The slots of rings that have come due, and that the plan therefore no longer names. */
function ringSlotIds({ ring, alerting, alarms, spent, seenUntil }: Ledger, held: string[]): string[] {
  const session = alarms.find(isFollowUp)?.payload;
  if (!ring || !session || !spent.includes(ring.slotId)) return alerting;
  const mayStartLate = ring.isAwaited && seenUntil < addMinutes(ring.at, session.ringMinutes);
  // The stop intent can run a moment after its alarm has vanished, and needs the slot.
  const mayBeStopped = !held.includes(ring.slotId);
  return mayStartLate || mayBeStopped ? [...alerting, ring.slotId] : alerting;
}

/**
 * Changes only the differences, because wholesale rescheduling makes AlarmKit misfire. The new comes first.
 * It breaks off once the ledger is stale, as when the app is suspended, because slots may have rung since.
 */
export async function applyPlan(
  native: IosModule,
  snapshot: Snapshot,
  ledger: Ledger,
  { now, newId }: Phone,
): Promise<Failures> {
  const failures: Failures = { refused: new Map(), stuck: [] };
  const waiting = snapshot.slots.filter(({ id }) => snapshot.held.includes(id) && !ledger.spent.includes(id));
  const idsByKey = new Map(waiting.map((slot) => [slotKey(slot), slot.id]));
  const planned = planSlots(ledger.alarms, ledger.seenUntil).map((slot) => ({ ...slot, key: slotKey(slot) }));
  const kept = [
    ...ringSlotIds(ledger, snapshot.held),
    ...planned.flatMap(({ key }) => idsByKey.get(key) ?? []),
  ];
  // Ids without a slot are strays: AlarmKit's alarms can outlive an install.
  const obsolete = new Set([...snapshot.held, ...snapshot.slots.map(({ id }) => id)]);
  kept.forEach((id) => obsolete.delete(id));

  const dueAt = ({ trigger }: Pick<Slot, 'trigger'>): number => dueTime(trigger, ledger.seenUntil);
  async function disarm(id: string): Promise<void> {
    if (isStale(ledger.seenUntil, now())) return;
    obsolete.delete(id);
    await native.disarm(id).catch((error: unknown) => failures.stuck.push(error));
  }

  for (const { neededBy, key, ...slot } of planned) {
    if (isStale(ledger.seenUntil, now())) break;
    if (idsByKey.has(key)) continue;
    const id = newId();
    const replaced = waiting.filter((old) => obsolete.has(old.id) && dueAt(old) === dueAt(slot));
    try {
      await native.arm(JSON.stringify({ id, ...slot }));
      idsByKey.set(key, id);
      // At once, because two alarms at one moment mute each other.
      for (const old of replaced) await disarm(old.id);
    } catch (error) {
      const standIn = isFollowUp(slot) && replaced.find(isFollowUp);
      if (standIn) obsolete.delete(standIn.id);
      // Any other slot is tried again at the next chance.
      else if (neededBy) failures.refused.set(neededBy, error);
    }
  }

  // After a refusal the plan is made again, and may want some of these.
  if (failures.refused.size === 0) for (const id of [...obsolete]) await disarm(id);
  return failures;
}
