import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.centre}>
      <Icon name={icon} size={44} color="accent" />
      <Text variant="heading" centered>
        {title}
      </Text>
      {hint && (
        <Text color="faint" centered>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.l },
});
