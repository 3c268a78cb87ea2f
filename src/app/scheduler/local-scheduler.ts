import { addMinutes, MINUTE } from '../../utils/time';
import { dueTime } from './due-time';
import type {
  ArmedAlarm,
  JournalEntry,
  Payload,
  Permission,
  RingSound,
  Scheduler,
  Trigger,
} from './scheduler';

export interface LocalScheduler extends Scheduler {
  /** Carries out whatever is due by the clock. */
  advance(): void;
  /** When `advance` next has work, if ever. */
  nextDueAt(): number | null;
  /** Rings an armed alarm now, whatever its time. */
  fire(id: string): void;
  stop(): void;
  silence(): void;
  /** The system's notice that the clock or the time zone was changed. */
  clockChanged(): void;
  setPermission(permission: Permission): void;
}

interface Options {
  now: () => number;
  newId: () => string;
  /** Told what should be sounding whenever that changes. */
  play?: (sound: RingSound | null) => void;
}

interface Entry extends ArmedAlarm {
  dueAt: number;
}

interface Ring {
  id: string;
  payload: Payload;
  stopAt: number;
  endsAt: number;
}

/** A Scheduler whose list is in memory. It has no timer of its own: its owner calls `advance`. */
export function createLocalScheduler({ now, newId, play }: Options): LocalScheduler {
  const entries = new Map<string, Entry>();
  const listeners = new Set<() => void>();
  let journal: JournalEntry[] = [];
  let ring: Ring | null = null;
  let permission: Permission = 'granted';

  const notify = (): void => listeners.forEach((listener) => listener());
  const followUps = (): Entry[] => [...entries.values()].filter(({ payload }) => payload.role === 'followUp');
  const earliest = (): Entry | undefined => [...entries.values()].sort((a, b) => a.dueAt - b.dueAt)[0];

  function arm(trigger: Trigger, payload: Payload): string {
    const id = newId();
    entries.set(id, { id, trigger, payload, dueAt: dueTime(trigger, now()) });
    return id;
  }

  function armFollowUp(payload: Payload, at: number, stopAt: number | null): void {
    followUps().forEach(({ id }) => entries.delete(id));
    if (permission === 'granted') arm({ kind: 'instant', at }, { ...payload, role: 'followUp', stopAt });
  }

  function record(type: JournalEntry['type'], payload: Payload, at: number): string {
    const id = newId();
    journal.push({ id, type, at, payload });
    return id;
  }

  function setRing(next: Ring | null): void {
    ring = next;
    play?.(next?.payload.sound ?? null);
    notify();
  }

  function startRing(payload: Payload): void {
    const at = now();
    const stopAt = payload.stopAt ?? addMinutes(at, payload.abandonMinutes);
    const id = record('rang', payload, at);
    armFollowUp(payload, addMinutes(at, payload.reRingMinutes), stopAt);
    setRing({ id, payload, stopAt, endsAt: addMinutes(at, payload.ringMinutes) });
  }

  function consume(entry: Entry): void {
    if (entry.trigger.kind === 'weekly') entry.dueAt = dueTime(entry.trigger, entry.dueAt);
    else entries.delete(entry.id);
  }

  function comeDue(entry: Entry): void {
    const { payload, dueAt } = entry;
    const isTooLate = now() >= (payload.stopAt ?? addMinutes(dueAt, payload.abandonMinutes));
    consume(entry);
    if (payload.role === 'followUp' && ring) {
      armFollowUp(payload, addMinutes(dueAt, payload.reRingMinutes), payload.stopAt);
    } else if (!isTooLate) {
      startRing(payload);
    } else {
      if (payload.role !== 'followUp') record('rang', payload, dueAt);
      notify();
    }
  }

  function touchRing(type: 'stopped' | 'silenced'): void {
    if (!ring) return;
    const { payload } = ring;
    const at = now();
    const wait = type === 'stopped' ? payload.solveLimitMinutes : payload.reRingMinutes;
    record(type, payload, at);
    armFollowUp(payload, addMinutes(at, wait), addMinutes(at, payload.abandonMinutes));
    setRing(null);
  }

  function advance(): void {
    for (;;) {
      const entry = earliest();
      if (ring && ring.endsAt <= Math.min(now(), entry?.dueAt ?? Infinity)) {
        // The app moves `stopAt` when the sleeper answers during the ring.
        const stopAt = Math.max(ring.stopAt, ...followUps().map(({ payload }) => payload.stopAt ?? 0));
        armFollowUp(ring.payload, addMinutes(ring.endsAt, ring.payload.reRingMinutes), stopAt);
        setRing(null);
      } else if (entry && entry.dueAt <= now()) {
        comeDue(entry);
      } else {
        return;
      }
    }
  }

  return {
    async schedule(trigger, payload) {
      if (permission !== 'granted') throw new Error('Alarms are not allowed.');
      if (trigger.kind === 'instant' && trigger.at <= now()) throw new RangeError('That time has passed.');
      return arm(trigger, payload);
    },
    async cancel(id) {
      entries.delete(id);
    },
    async cancelAll(ids) {
      ids.forEach((id) => entries.delete(id));
    },
    async inspect() {
      advance();
      const armed = [...entries.values()].map(({ id, trigger, payload }) => ({ id, trigger, payload }));
      return { permission, armed, ringId: ring?.id ?? null, journal: [...journal] };
    },
    async acknowledge(entryIds) {
      journal = journal.filter(({ id }) => !entryIds.includes(id));
    },
    async endRing(ringId) {
      if (ring?.id === ringId) setRing(null);
    },
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    // A list in memory has no page in the system's settings.
    async openSettings() {},
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    advance,
    nextDueAt() {
      const dueAt = Math.min(earliest()?.dueAt ?? Infinity, ring?.endsAt ?? Infinity);
      return dueAt === Infinity ? null : dueAt;
    },
    fire(id) {
      const entry = entries.get(id);
      if (!entry) throw new Error(`Nothing is armed as ${id}.`);
      consume(entry);
      startRing(entry.payload);
    },
    stop: () => touchRing('stopped'),
    silence: () => touchRing('silenced'),
    clockChanged() {
      // An alarm that the change jumped over stays due, and rings late.
      for (const entry of entries.values()) {
        if (entry.dueAt > now()) entry.dueAt = dueTime(entry.trigger, now());
      }
      if (ring) ring.endsAt = Math.min(ring.endsAt, addMinutes(now(), ring.payload.ringMinutes));
      for (const { payload, dueAt } of followUps()) {
        if (dueAt - now() <= Math.max(payload.reRingMinutes, payload.solveLimitMinutes) * MINUTE) continue;
        armFollowUp(payload, addMinutes(now(), payload.reRingMinutes), payload.stopAt);
      }
      advance();
    },
    setPermission(next) {
      permission = next;
      if (next !== 'granted') entries.clear();
      notify();
    },
  };
}
