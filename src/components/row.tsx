import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { MIN_TARGET, space, useColors } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  /** A `radio` or `checkbox` row draws its own mark from `checked`. */
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  detail?: string;
  /** At the start of a `button` row. */
  mark?: IconName;
  /** At the end of the pressable part, such as a chevron or a lock. */
  icon?: IconName;
  /** A second control, beside the pressable part. */
  trailing?: ReactNode;
  /** Under the label. */
  children?: ReactNode;
}

const MARKS = { radio: ['circle', 'check-circle'], checkbox: ['square', 'check-square'] } as const;

/** One line of a list, over a rule. */
export function Row({
  label,
  onPress,
  role = 'button',
  checked,
  detail,
  mark,
  icon,
  trailing,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.row, { borderColor: useColors().rule }]}>
      <Tappable
        role={role}
        aria-label={[label, detail, icon === 'lock' && 'Pro'].filter(Boolean).join(', ')}
        aria-checked={checked}
        onPress={onPress}
        style={styles.target}
      >
        {mark && <Icon name={mark} color="accent" size={24} />}
        {role !== 'button' && (
          <Icon name={MARKS[role][checked ? 1 : 0]} color={checked ? 'accent' : 'line'} size={24} />
        )}
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail && (
            <Text variant="caption" color="faint">
              {detail}
            </Text>
          )}
          {children}
        </View>
        {icon && <Icon name={icon} color="faint" size={20} />}
      </Tappable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  target: {
    flex: 1,
    minHeight: MIN_TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
});
