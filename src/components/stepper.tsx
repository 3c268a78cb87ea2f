import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { space } from './theme';

interface Props {
  label: string;
  value: number;
  range: readonly [number, number];
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range: [min, max], format = String, onChange }: Props): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        <Text variant="heading" color="accent" aria-live="polite">
          {format(value)}
        </Text>
      </View>
      <Button
        iconOnly
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Button
        iconOnly
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
