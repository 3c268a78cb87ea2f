import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Text } from './text';
import { MAX_WIDTH, MIN_TARGET, space, useColors } from './theme';

interface BoardProps {
  children: ReactNode;
  /** In a tab, the tab bar already clears the home bar. */
  inTab?: boolean;
}

/** The ground of every screen: clear of the system's bars and of the keyboard. */
export function Board({ children, inTab }: BoardProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingBottom: inTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: useColors().board }]}>
      <View role="main" style={[styles.fill, styles.column, clear]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface Props extends BoardProps {
  title: string;
  onBack?: () => void;
  /** At the end of the title's row. */
  action?: ReactNode;
  /** Stays under the thumb while the content scrolls. */
  footer?: ReactNode;
  /** For content that scrolls or fills the screen by itself. It gets no margin. */
  fills?: boolean;
}

export function Screen({ title, onBack, action, footer, fills, inTab, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <Board inTab={inTab}>
      <View style={[styles.header, !onBack && !fills && styles.roomy, inTab && styles.roomy]}>
        {onBack && (
          <Button label="Back" icon="arrow-left" iconOnly kind="quiet" onPress={onBack} style={styles.back} />
        )}
        <View style={styles.fill}>
          <Text role="heading" variant={onBack ? 'heading' : 'title'}>
            {title}
          </Text>
          {!onBack && <View style={[styles.stroke, { backgroundColor: colors.action }]} />}
        </View>
        {action}
      </View>
      {fills ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, { borderColor: colors.rule }]}>{footer}</View>}
    </Board>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  header: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.l },
  roomy: { paddingTop: space.m, paddingBottom: space.xs },
  back: { marginLeft: -space.m },
  stroke: { width: 44, height: 4, borderRadius: 2, transform: [{ rotate: '-2deg' }] },
  content: { flexGrow: 1, padding: space.l, gap: space.xl },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s, borderTopWidth: 1 },
});
