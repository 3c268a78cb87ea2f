import { addMinutes } from '../../../utils/time';
import type { IosModule } from '../native-module';
import type { Ledger } from './ledger';
import { isFollowUp, planSlots, slotKey } from './plan';
import type { Snapshot } from './slot';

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

/** Changes only the differences, because wholesale rescheduling makes AlarmKit misfire. The new comes first. */
export async function applyPlan(
  native: IosModule,
  snapshot: Snapshot,
  ledger: Ledger,
  newId: () => string,
): Promise<Failures> {
  const failures: Failures = { refused: new Map(), stuck: [] };
  const waiting = snapshot.slots.filter(({ id }) => snapshot.held.includes(id) && !ledger.spent.includes(id));
  const idsByKey = new Map(waiting.map((slot) => [slotKey(slot), slot.id]));
  const kept = new Set(ringSlotIds(ledger, snapshot.held));

  for (const { neededBy, ...slot } of planSlots(ledger.alarms, ledger.seenUntil)) {
    const key = slotKey(slot);
    const id = idsByKey.get(key) ?? newId();
    try {
      if (!idsByKey.has(key)) await native.arm(JSON.stringify({ id, ...slot }));
      idsByKey.set(key, id);
      kept.add(id);
    } catch (error) {
      // Any other slot is tried again at the next chance.
      if (neededBy) failures.refused.set(neededBy, error);
    }
  }

  // Ids without a slot are strays: AlarmKit's alarms can outlive an install.
  for (const id of new Set([...snapshot.held, ...snapshot.slots.map((slot) => slot.id)])) {
    if (!kept.has(id)) await native.disarm(id).catch((error: unknown) => failures.stuck.push(error));
  }
  return failures;
}
