import { useRef, useState } from 'react';

import { checkAnswer } from '../app/answers';
import { recordAttempt } from '../app/levels/attempts';
import type { Setup } from '../app/practice/templates';
import { drawProblem } from '../app/problems';
import { core } from '../app/wiring';
import type { LogNotation, Problem } from '../database/vocabulary';
import { useAppState } from './use-app-state';

interface DrillState {
  source: 'practice' | 'training';
  count: number;
  /** Null after the last problem of a training run. */
  problem: Problem | null;
  shownAt: number;
  results: boolean[];
  /** Whether the answer to the problem on screen was right, once it is submitted. */
  verdict: boolean | null;
}

interface DrillControls {
  notation: LogNotation;
  onSubmit: (input: string) => void;
  onNext: () => void;
  onClose: () => void;
}

/** A run of problems outside an alarm. Practice has no end; training has `count` problems. */
export function useDrill(
  source: DrillState['source'],
  setup: Setup,
): [(DrillState & DrillControls) | null, () => void] {
  const notation = useAppState(({ records }) => records.settings.logNotation);
  const [drill, setDrill] = useState<DrillState | null>(null);
  const answered = useRef<Problem>(null);
  const pose = (results: boolean[]): void => {
    const isOver = source === 'training' && results.length >= setup.count;
    const problem = isOver
      ? null
      : drawProblem({ ...setup, seed: core.newId(), notation, previous: drill?.problem });
    setDrill({ source, count: setup.count, problem, shownAt: core.now(), results, verdict: null });
  };
  const onSubmit = (input: string): void => {
    if (!drill?.problem || answered.current === drill.problem) return;
    const { problem, shownAt, results } = drill;
    answered.current = problem;
    const correct = checkAnswer(input, problem, notation).verdict === 'correct';
    setDrill({ ...drill, verdict: correct, results: [...results, correct] });
    void core.act((records, context) =>
      recordAttempt(records, { problem, source, correct, input, shownAt }, context),
    );
  };
  return [
    drill && {
      ...drill,
      notation,
      onSubmit,
      onNext: () => pose(drill.results),
      onClose: () => setDrill(null),
    },
    () => pose([]),
  ];
}
