import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { MIN_TARGET, outline, PRESSED_OPACITY, space, useColors } from './theme';

export interface ChipOption<T> {
  value: T;
  label: string;
  /** Where the label is an abbreviation or a bare number. */
  spoken?: string;
}

interface Props<T> {
  label: string;
  options: readonly ChipOption<T>[];
  /** One value for a single choice; a list where several can be ticked. */
  selected: T | readonly T[];
  onPress: (value: T) => void;
  columns: number;
}

export function Chips<T extends string | number>({
  label,
  options,
  selected,
  onPress,
  columns,
}: Props<T>): ReactElement {
  const colors = useColors();
  const isMultiple = typeof selected === 'object';
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map(({ value, label: shown, spoken }) => {
        const isSelected = isMultiple ? selected.includes(value) : selected === value;
        const look = isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.line };
        return (
          <Pressable
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={spoken ?? shown}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            style={({ pressed }) => [styles.cell, { width: `${100 / columns}%` }, pressed && styles.pressed]}
          >
            <View style={[styles.chip, look]}>
              <Text
                variant="label"
                centered
                color={isSelected ? 'board' : 'chalk'}
                maxFontSizeMultiplier={1.4}
              >
                {shown}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  chip: { ...outline, flexGrow: 1, minHeight: MIN_TARGET, justifyContent: 'center', padding: space.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
