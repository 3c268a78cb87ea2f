import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TARGET, outline, PRESSED_OPACITY, useColors } from './theme';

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
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.track, track]}>
        <View style={[styles.knob, { backgroundColor: isOn ? colors.board : colors.line }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, width: 60, justifyContent: 'center', alignItems: 'flex-end' },
  track: { ...outline, borderRadius: 16, width: 54, height: 32, padding: 3, justifyContent: 'center' },
  knob: { width: 22, height: 22, borderRadius: 11 },
});
