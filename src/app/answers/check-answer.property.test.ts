import * as fc from 'fast-check';
import { all, create } from 'mathjs';

import { checkAnswer } from '.';
import { bound } from './bounds';
import { estimate } from './estimate';
import { makeExplicit } from './make-explicit';
import { tokenise } from './tokenise';

const SEED = 4;
const ONE = { answerExpr: '1', answerValue: 1 };
const oracle = create(all, {
  number: 'BigNumber',
  precision: 80,
  predictable: true,
  relTol: 1e-70,
  absTol: 1e-70,
});

/** One expression as it is typed, and as stock mathjs reads it. */
const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    fc.integer({ min: 1, max: 999 }).map((n) => [`${n}`, `${n}`]),
    fc.constantFrom(['π', 'pi'], ['e', 'e'], ['10^17', '10^17']),
    fc
      .tuple(tie('expression'), fc.constantFrom('++', '−-', '×*', '÷/', ' *'), tie('expression'))
      .map(([a, sign, b]) => [`(${a[0]})${sign[0]}(${b[0]})`, `(${a[1]})${sign[1]}(${b[1]})`]),
    fc
      .tuple(tie('expression'), fc.integer({ min: -3, max: 3 }))
      .map(([a, n]) => [`(${a[0]})^${n}`, `(${a[1]})^(${n})`]),
    fc
      .tuple(fc.constantFrom(['√', 'sqrt'], ['ln', 'log'], ['log', 'log10'], ['−', '-']), tie('expression'))
      .map(([f, a]) => [`${f[0]}(${a[0]})`, `${f[1]}(${a[1]})`]),
  ),
}));

test('verdicts agree with stock mathjs at 80 digits', () => {
  let judged = 0;
  fc.assert(
    fc.property(expression, ([input, stock]) => {
      const value = oracle.evaluate(stock).toNumber();
      const verdictAt = (answerValue) =>
        checkAnswer(input, { answerExpr: '1', answerValue }, 'lnLog').verdict;
      if (!Number.isFinite(value) || verdictAt(value) === 'invalid') return;
      judged++;
      expect(verdictAt(value)).toBe('correct');
      expect(verdictAt(value + Math.max(Math.abs(value) * 2e-9, 2e-12))).toBe('wrong');
    }),
    { seed: SEED, numRuns: 600 },
  );
  expect(judged).toBeGreaterThan(500);
});

test('the doubles’ error bound always reaches the true value', () => {
  fc.assert(
    fc.property(expression, ([input]) => {
      const explicit = makeExplicit(tokenise(input, 'lnLog'));
      const { value, error } = estimate(explicit);
      fc.pre(Number.isFinite(value + error));
      const { low, high } = bound(explicit);
      expect(
        low.minus(value.toPrecision(100)).lte(error) && high.minus(value.toPrecision(100)).gte(-error),
      ).toBe(true);
    }),
    { seed: SEED, numRuns: 400 },
  );
});

const nearlyAnswers = fc
  .array(fc.constantFrom(...'0129+−×/^()πe√ ²½', 'ln', 'log', '^−', '9^9^9', '10^400', '(−1)'), {
    maxLength: 14,
  })
  .map((pieces) => pieces.join(''));

test.each([
  ['arbitrary text', fc.string({ unit: 'binary', maxLength: 30 })],
  ['ASCII text', fc.string({ maxLength: 12 })],
  ['keypad signs in any order', nearlyAnswers],
])('%s gets a verdict, with a message unless it was judged', (_, text) => {
  fc.assert(
    fc.property(text, fc.constantFrom('lnLog', 'logLog10'), (input, notation) => {
      const { verdict, message } = checkAnswer(input, ONE, notation);
      expect(message === undefined).toBe(verdict === 'correct' || verdict === 'wrong');
      expect(message ?? '').not.toContain('undefined');
    }),
    { seed: SEED, numRuns: 3000 },
  );
});
