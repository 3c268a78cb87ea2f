import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useColors } from './theme';

interface Props {
  label: string;
  /** A fraction fills part of a step. */
  value: number;
  count: number;
}

export function Steps({ label, value, count }: Props): ReactElement {
  const { rule, accent } = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={Math.floor(value)}
      style={styles.steps}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.step, { backgroundColor: rule }]}>
          <View style={{ flex: Math.min(1, Math.max(0, value - index)), backgroundColor: accent }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
