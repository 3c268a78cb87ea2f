import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogNotation, Problem } from '../../database/vocabulary';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { Formula } from '../formula/formula';
import { ProblemCaption } from '../ringing/problem-caption';
import { Screen } from '../screen';
import { Solver } from '../solver/solver';
import { Text } from '../text';
import { MIN_TARGET, space } from '../theme';

interface Props {
  source: 'practice' | 'training';
  count: number;
  problem: Problem | null;
  results: boolean[];
  verdict: boolean | null;
  notation: LogNotation;
  onSubmit: (input: string) => void;
  onNext: () => void;
  onClose: () => void;
}

export function DrillView({
  source,
  count,
  problem,
  results,
  verdict,
  notation,
  onSubmit,
  onNext,
  onClose,
}: Props): ReactElement {
  if (!problem) {
    return (
      <Screen title="Score" footer={<Button kind="primary" label="Done" onPress={onClose} />}>
        <EmptyState icon="award" title={`${results.filter(Boolean).length} of ${count} right`} />
      </Screen>
    );
  }
  const revealed = (
    <View style={styles.revealed}>
      <Text role="alert" variant="heading" centered color={verdict ? 'right' : 'wrong'}>
        {verdict ? 'Correct' : 'Not quite. The answer is'}
      </Text>
      <Formula formula={problem.answer} fontSize={26} maxHeight={90} />
      <Button kind="primary" label="Next" onPress={onNext} />
    </View>
  );
  const number = results.length + Number(verdict === null);
  return (
    <Screen fills title={source === 'practice' ? 'Practice' : `${number} of ${count}`} onBack={onClose}>
      <Solver
        {...{ problem, notation, onSubmit }}
        notice={<ProblemCaption problem={problem} />}
        cover={verdict === null ? undefined : revealed}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Next stays clear of where Submit was, so that a double tap cannot skip the answer.
  revealed: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.m,
    padding: space.l,
    paddingBottom: MIN_TARGET + space.xl,
  },
});
