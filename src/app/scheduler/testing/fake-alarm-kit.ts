// AlarmKit as it is documented and reported. It agrees with what we believe, so it cannot show that we are right.
import { MINUTE } from '../../../utils/time';
import { dueTime } from '../due-time';
import type { RingSound, Trigger } from '../scheduler';
import type { Surroundings } from './fake-phone';

/** How long an untouched alert lasts is not documented. */
const ALERT_LENGTH = 10 * MINUTE;

interface HeldAlarm {
  trigger: Trigger;
  sound: RingSound;
  dueAt: number;
  alertedAt: number | null;
}

export function createFakeAlarmKit({ now, heard }: Surroundings, onAlertsChanged: () => void) {
  const alarms = new Map<string, HeldAlarm>();
  const alerting = () =>
    [...alarms]
      .filter(([, { alertedAt }]) => alertedAt !== null)
      .sort(([, a], [, b]) => a.alertedAt - b.alertedAt);

  function heldAlarm(id: string) {
    if (!alarms.has(id)) throw new Error('No such alarm.');
    return alarms.get(id);
  }

  const kit = {
    permission: 'granted',
    /** How many alarms fit, how late each alert starts, and whether `stop` fails. */
    limit: Infinity,
    lateness: 0,
    refusesToStop: false,
    /** How many times `schedule` and `cancel` were called. */
    changes: 0,
    alarms,
    /** The id of every alert that has begun. */
    started: [] as string[],
    alertingIds: () => alerting().map(([id]) => id),
    sound: () => alerting().at(-1)?.[1].sound ?? null,

    schedule(id: string, trigger: Trigger, sound: RingSound) {
      kit.changes++;
      if (kit.permission !== 'granted') throw new Error('Not authorised.');
      if (!/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(id)) throw new Error('Not a UUID.');
      if (alarms.has(id)) throw new Error('That id is in use.');
      if (dueTime(trigger, now()) <= now()) throw new Error('That date has passed.');
      if (alarms.size >= kit.limit) throw new Error('maximumLimitReached');
      alarms.set(id, { trigger, sound, dueAt: dueTime(trigger, now()), alertedAt: null });
    },
    cancel(id: string) {
      kit.changes++;
      const wasAlerting = heldAlarm(id).alertedAt !== null;
      alarms.delete(id);
      if (wasAlerting) onAlertsChanged();
    },
    /** A weekly alarm stays, and a finished one-shot vanishes. */
    endAlert(id: string) {
      const alarm = heldAlarm(id);
      alarm.alertedAt = null;
      if (alarm.trigger.kind !== 'weekly') alarms.delete(id);
      onAlertsChanged();
    },

    nextEventAt() {
      const times = [...alarms.values()].map(({ dueAt, alertedAt }) =>
        Math.min(dueAt + kit.lateness, (alertedAt ?? Infinity) + ALERT_LENGTH),
      );
      return times.length > 0 ? Math.min(...times) : null;
    },
    runDueEvents() {
      for (const [id, { alertedAt }] of alerting()) if (alertedAt + ALERT_LENGTH <= now()) kit.endAlert(id);
      const due = [...alarms].filter(([, { dueAt }]) => dueAt + kit.lateness <= now());
      for (const [id, alarm] of due) {
        kit.started.push(id);
        alarm.alertedAt = now();
        const isWeekly = alarm.trigger.kind === 'weekly';
        alarm.dueAt = isWeekly ? dueTime(alarm.trigger, Math.max(now(), alarm.dueAt)) : Infinity;
      }
      // Alarms that start together mute each other.
      if (due.length === 1) heard(due[0][1].sound);
      if (due.length > 0) onAlertsChanged();
    },
    clockChanged() {
      for (const alarm of alarms.values()) {
        if (alarm.alertedAt > now()) alarm.alertedAt = now();
        if (alarm.dueAt > now() && alarm.dueAt !== Infinity) alarm.dueAt = dueTime(alarm.trigger, now());
      }
      kit.runDueEvents();
    },
    /** Alarms outlive a reboot, but one whose time passed meanwhile is taken not to ring. */
    boot() {
      kit.alertingIds().forEach(kit.endAlert);
      for (const [id, alarm] of alarms) {
        if (alarm.dueAt > now()) continue;
        if (alarm.trigger.kind === 'weekly') alarm.dueAt = dueTime(alarm.trigger, now());
        else alarms.delete(id);
      }
    },
  };
  return kit;
}
