import { dequal } from 'dequal/lite';
import { useState } from 'react';

import { alarmErrors, NEW_ALARM, type AlarmErrors, type AlarmForm } from '../app/alarms/alarm-rules';
import { deleteAlarm, saveAlarm } from '../app/alarms/commands';
import { nextRingTime } from '../app/alarms/next-ring';
import { core } from '../app/wiring';
import { MINUTE } from '../utils/time';
import { formatWait } from '../utils/time-format';
import { useEdit } from './use-edit';
import { useNow } from './use-now';

interface AlarmFormState {
  form: AlarmForm;
  isNew: boolean;
  isChanged: boolean;
  /** Saved or deleted: nothing is left to lose by leaving. */
  isDone: boolean;
  errors: AlarmErrors;
  saveError: string | null;
  /** How long until the alarm would ring, if it can. */
  wait: string | null;
  change: (values: Partial<AlarmForm>) => void;
  save: () => void;
  remove: () => void;
}

/** An unknown id starts a new alarm. */
export function useAlarmForm(requestedId: string): AlarmFormState {
  const [stored] = useState(() => core.store.getState().records.alarms.find(({ id }) => id === requestedId));
  // Fixed from the start, so that a second tap on Save cannot add a second alarm.
  const [id] = useState(() => stored?.id ?? core.newId());
  const [form, setForm] = useState<AlarmForm>(stored ?? NEW_ALARM);
  const [isDone, setIsDone] = useState(false);
  const { error, run } = useEdit();
  const now = useNow(MINUTE);
  const errors = alarmErrors(form);
  return {
    form,
    isNew: !stored,
    isChanged: !dequal(form, stored ?? NEW_ALARM),
    isDone,
    errors,
    saveError: error,
    wait: errors.days ? null : formatWait(nextRingTime(form, now).getTime() - now),
    change: (values) => setForm((current) => ({ ...current, ...values })),
    save: async () => setIsDone(await run(saveAlarm(core, id, form))),
    remove: async () => setIsDone(await run(deleteAlarm(core, id))),
  };
}
