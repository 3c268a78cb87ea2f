import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkAnswer } from '.';

const cases = readFileSync(join(__dirname, '../../../fixtures/answers.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(cases)(
  '$input against $answerExpr is $verdict: $why',
  ({ input, notation, verdict, ...answer }) => {
    expect(checkAnswer(input, answer, notation).verdict).toBe(verdict);
  },
);
