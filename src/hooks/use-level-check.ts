import { useEffect, useMemo, useRef } from 'react';

import { checkAnswer } from '../app/answers';
import { answerLevelCheck, closeSummary, currentProblem } from '../app/levels/level-check';
import { core } from '../app/wiring';
import type { LevelCheck } from '../database/schemas';
import type { LogNotation, Problem } from '../database/vocabulary';
import { useAppState } from './use-app-state';
import { useEdit } from './use-edit';

/** The second tap of a double tap lands on the next question, sooner than anyone could read it. */
const DOUBLE_TAP_MS = 500;

export interface LevelCheckRun {
  /** Null after the last answer. */
  problem: Problem | null;
  notation: LogNotation;
  error: string | null;
  submit: (input: string) => void;
  skip: () => void;
  close: () => Promise<boolean>;
}

export function useLevelCheck(check: LevelCheck | null): LevelCheckRun {
  const notation = useAppState(({ records }) => records.settings.logNotation);
  const problem = useMemo(() => check && currentProblem(check, notation), [check, notation]);
  const { error, run } = useEdit();
  const shownAt = useRef(0);
  const answeredAt = useRef(-Infinity);
  useEffect(() => {
    shownAt.current = core.now();
  }, [problem]);

  const answer = (correct: boolean, input: string): void => {
    if (!problem) return;
    answeredAt.current = core.now();
    void run(core.edit(answerLevelCheck({ problem, correct, input, shownAt: shownAt.current })));
  };
  const isSecondTap = (): boolean => Math.abs(core.now() - answeredAt.current) < DOUBLE_TAP_MS;

  return {
    problem,
    notation,
    error,
    submit(input) {
      const verdict = problem && checkAnswer(input, problem, notation).verdict;
      if (verdict === 'correct' || verdict === 'wrong') answer(verdict === 'correct', input);
    },
    skip() {
      if (!isSecondTap()) answer(false, '');
    },
    close: async () => !isSecondTap() && run(core.edit(closeSummary)),
  };
}
