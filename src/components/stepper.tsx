import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { space, useColors } from './theme';

interface Props {
  label: string;
  /** What the value means. */
  detail?: string;
  value: number;
  range: readonly [number, number];
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A row of a list. Where the words need the width, the buttons drop under them. */
export function Stepper({ label, detail, value, range, format = String, onChange }: Props): ReactElement {
  const [min, max] = range;
  return (
    <View role="group" aria-label={label} style={[styles.row, { borderColor: useColors().rule }]}>
      <View style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.controls}>
          <Button
            iconOnly
            repeats
            icon="minus"
            label={`Decrease ${label}`}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" color="accent" centered aria-live="polite" style={styles.value}>
            {format(value)}
          </Text>
          <Button
            iconOnly
            repeats
            icon="plus"
            label={`Increase ${label}`}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </View>
      {detail && (
        <Text variant="caption" color="faint">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.m, gap: space.xs, borderBottomWidth: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  label: { flexGrow: 1, flexBasis: 100 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { minWidth: 68 },
});
