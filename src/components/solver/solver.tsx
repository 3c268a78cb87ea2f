import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Formula } from '../formula/formula';
import { space } from '../theme';
import { AnswerArea, type AnswerAreaProps } from './answer-area';

interface Props extends AnswerAreaProps {
  /** Drawn above the problem. */
  notice?: ReactNode;
}

/** Below this a 4×4 determinant is hard to read, so the whole solver scrolls instead. */
const MIN_PROBLEM_HEIGHT = 96;

/** A problem, its answer field and the keypad. Fills its parent. */
export function Solver({ notice, ...answering }: Props): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.solver}>
      {notice}
      <View style={styles.problem}>
        <Formula fill fontSize={28} formula={answering.problem} />
      </View>
      <AnswerArea {...answering} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  solver: { flexGrow: 1 },
  problem: { flex: 1, minHeight: MIN_PROBLEM_HEIGHT, marginHorizontal: space.s, marginBottom: space.xs },
});
