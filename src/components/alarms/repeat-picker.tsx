import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  DAY_NAMES,
  MONDAY_FIRST,
  REPEAT_NAMES,
  repeatDays,
  SHORT_DAY_NAMES,
  type Repeat,
} from '../../app/alarms/repeat';
import { Chips } from '../chips';
import { Section } from '../section';
import { space } from '../theme';

const TYPES = Object.entries(REPEAT_NAMES).map(([value, label]) => ({
  value: value as Repeat['repeatType'],
  label,
}));
const DAYS = MONDAY_FIRST.map((value) => ({
  value,
  label: SHORT_DAY_NAMES[value] ?? '',
  spoken: DAY_NAMES[value],
}));

interface Props {
  repeat: Repeat;
  error: string | null;
  onChange: (repeat: Repeat) => void;
}

export function RepeatPicker({ repeat, error, onChange }: Props): ReactElement {
  const days = repeatDays(repeat);
  const toggleDay = (day: number): void =>
    onChange({
      repeatType: 'custom',
      days: days.includes(day) ? days.filter((other) => other !== day) : [...days, day],
    });
  return (
    <Section title="Repeat" error={error}>
      <Chips
        label="Repeat"
        options={TYPES}
        columns={2}
        selected={repeat.repeatType}
        onPress={(repeatType) => onChange({ repeatType, days })}
      />
      {repeat.repeatType !== 'once' && (
        <View style={{ marginTop: space.s }}>
          <Chips label="Days" options={DAYS} columns={5} selected={days} onPress={toggleDay} />
        </View>
      )}
    </Section>
  );
}
