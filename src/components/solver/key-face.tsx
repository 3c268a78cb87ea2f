import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyId } from '../../app/answers';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { SLAB_FONT, textGrowth, useColors } from '../theme';

const ICONS: Partial<Record<KeyId, IconName>> = {
  left: 'arrow-left',
  right: 'arrow-right',
  backspace: 'delete',
};

export const KeyFace = memo(function KeyFace({ id, face }: { id: KeyId; face: string }): ReactElement {
  const { chalk } = useColors();
  const icon = ICONS[id];
  if (icon) return <Icon name={icon} color="accent" />;
  const box = [styles.box, { borderColor: chalk }];
  if (id === 'fraction') {
    return (
      <View style={styles.fraction}>
        <View style={box} />
        <View style={[styles.bar, { backgroundColor: chalk }]} />
        <View style={box} />
      </View>
    );
  }
  if (id === 'power') {
    return (
      <View style={styles.power}>
        <View style={[box, styles.base]} />
        <View style={[box, { backgroundColor: chalk }]} />
      </View>
    );
  }
  return (
    <Text
      color={id === 'clear' ? 'accent' : 'chalk'}
      maxFontSizeMultiplier={textGrowth.slight}
      numberOfLines={1}
      style={face.length > 1 ? styles.word : styles.sign}
    >
      {face}
    </Text>
  );
});

const styles = StyleSheet.create({
  // In the system face, "ln" reads as "In".
  word: { fontFamily: SLAB_FONT, fontSize: 17 },
  sign: { fontSize: 24, lineHeight: 30 },
  box: { width: 9, height: 9, borderWidth: 1.5, borderRadius: 1 },
  fraction: { alignItems: 'center', gap: 3 },
  bar: { width: 20, height: 1.5 },
  power: { flexDirection: 'row', gap: 2 },
  base: { width: 13, height: 16, marginTop: 7 },
});
