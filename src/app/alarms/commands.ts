import { SECOND } from '../../utils/time';
import type { Core, EditResult } from '../core';
import { alarmErrors, putAlarm, removeAlarm, switchAlarm, type AlarmForm } from './alarm-rules';

const TEST_DELAY = 5 * SECOND;

export async function saveAlarm(core: Core, id: string, form: AlarmForm): Promise<EditResult> {
  const { days, label } = alarmErrors(form);
  const message = days ?? label;
  return message ? { ok: false, message } : core.edit(putAlarm(id, form));
}

export function setAlarmEnabled(core: Core, id: string, enabled: boolean): Promise<EditResult> {
  return core.edit(switchAlarm(id, enabled));
}

export function deleteAlarm(core: Core, id: string): Promise<EditResult> {
  return core.edit(removeAlarm(id));
}

export function startTestAlarm(core: Core): Promise<EditResult> {
  return core.edit((records, { now }) => ({
    ...records,
    ringLog: { ...records.ringLog, testAt: now + TEST_DELAY },
  }));
}

export function dismissMissed(core: Core): Promise<EditResult> {
  return core.edit((records) => ({ ...records, ringLog: { ...records.ringLog, missedAt: null } }));
}

export function dismissDamage(core: Core): Promise<EditResult> {
  return core.edit((records) => ({ ...records, damagedKeys: [] }));
}

/** Shows the system's own prompts, where it still will. */
export async function requestPermission(core: Core): Promise<void> {
  await core.scheduler.requestPermission().catch(() => {});
  await core.sync();
}
