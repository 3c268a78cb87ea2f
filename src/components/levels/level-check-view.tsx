import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startingLevels } from '../../app/levels/level-check';
import type { LevelCheck } from '../../database/schemas';
import type { LogNotation, Problem } from '../../database/vocabulary';
import { Button } from '../button';
import { ProblemCaption } from '../ringing/problem-caption';
import { Screen } from '../screen';
import { ErrorText } from '../section';
import { Solver } from '../solver/solver';
import { Text } from '../text';
import { space } from '../theme';
import { LevelMeter, Steps } from './level-meter';

interface Props {
  check: LevelCheck;
  /** Null after the last answer. */
  problem: Problem | null;
  notation: LogNotation;
  error: string | null;
  submit: (input: string) => void;
  skip: () => void;
  close: () => void;
  onBack: () => void;
}

/** The questions, then the summary. Closing the summary clears the check. */
export function LevelCheckView(props: Props): ReactElement {
  const { check, problem, notation, error, submit, skip, close, onBack } = props;
  const { questions, results } = check;

  if (!problem) {
    const footer = (
      <>
        <ErrorText message={error} />
        <Button kind="primary" label="Continue" onPress={close} />
      </>
    );
    return (
      <Screen title="Starting levels" footer={footer}>
        <Text color="faint">
          {`${results.filter(Boolean).length} of ${questions.length} right. From here, each level follows your answers to alarms.`}
        </Text>
        {[...startingLevels(check)].map(([topicId, level]) => (
          <LevelMeter key={topicId} topicId={topicId} internalLevel={level} />
        ))}
      </Screen>
    );
  }

  const notice = (
    <>
      <View style={{ paddingHorizontal: space.l, paddingBottom: space.xs }}>
        <Steps label="Questions answered" value={results.length} count={questions.length} />
        <ErrorText message={error} />
      </View>
      <ProblemCaption problem={problem} />
    </>
  );
  return (
    <Screen
      fills
      title={`${results.length + 1} of ${questions.length}`}
      onBack={onBack}
      action={<Button kind="quiet" label="I don't know" onPress={skip} />}
    >
      <Solver key={problem.seed} problem={problem} notation={notation} notice={notice} onSubmit={submit} />
    </Screen>
  );
}
