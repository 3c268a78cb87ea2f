import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from './tappable';
import { MIN_TARGET, outline, useColors } from './theme';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const colors = useColors();
  const track = isOn
    ? ({ backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' } as const)
    : { borderColor: colors.line };
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, track]}>
        <View style={[styles.knob, { backgroundColor: isOn ? colors.board : colors.line }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, width: 60, justifyContent: 'center', alignItems: 'flex-end' },
  track: { ...outline, borderRadius: 16, width: 54, height: 32, padding: 3, justifyContent: 'center' },
  knob: { width: 22, height: 22, borderRadius: 11 },
});
