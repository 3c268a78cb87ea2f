import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MIN_TARGET, outline, PRESSED_OPACITY, space, useColors, type ColorName } from './theme';

const KINDS = {
  primary: { ink: 'onAction', border: 'onAction', fill: 'action' },
  secondary: { ink: 'chalk', border: 'line' },
  danger: { ink: 'wrong', border: 'wrong' },
  quiet: { ink: 'accent' },
} satisfies Record<string, Look>;

interface Look {
  ink: ColorName;
  border?: ColorName;
  fill?: ColorName;
}

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows the icon alone; the label is then only spoken. */
  iconOnly?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  iconOnly,
  disabled,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { ink, border, fill }: Look = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        iconOnly && styles.iconOnly,
        { borderColor: border ? colors[border] : 'transparent', backgroundColor: fill && colors[fill] },
        (pressed || disabled) && { opacity: PRESSED_OPACITY },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={ink} />}
      {!iconOnly && (
        <Text variant="label" color={ink} centered style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...outline,
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
