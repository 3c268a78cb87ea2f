import * as fc from 'fast-check';
import { renderToString } from 'katex';

import { checkAnswer, draftToInput, EMPTY_DRAFT, KEY_IDS, pressKey, typesetDraft } from '.';
import { repair } from './draft-marks';
import { estimate } from './estimate';
import { makeExplicit } from './make-explicit';
import { keysFor } from './testing/keys-for';
import { readLatex } from './testing/read-latex';
import { typed } from './testing/typing';
import { tokenise } from './tokenise';

const SEED = 4;
const notations = fc.constantFrom('lnLog', 'logLog10');
const anyKeys = fc.array(fc.constantFrom(...KEY_IDS.filter((id) => id !== 'clear')), {
  maxLength: 60,
  size: 'max',
});
/** Runs that tend to make complete answers, with editing keys between them. */
const likelyKeys = fc
  .array(fc.constantFrom(...'2 3 π e +2 −3 ×2 ÷3 /2 /π √2 √ ^2 ^−1 ln2 log₁₀3 (2 ) < < > > > ⌫'.split(' ')), {
    minLength: 3,
    maxLength: 12,
  })
  .map((runs) => keysFor(runs.join('')));
const anyDraft = fc.record({
  text: fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'([√^NL|)}1e+.'), size: 'medium' }),
  ),
  cursor: fc.oneof(fc.integer({ min: -2, max: 50 }), fc.double()),
});

function expectUsable(draft, notation) {
  const { latex, text, spoken } = typesetDraft(draft, notation);
  renderToString(latex, { trust: true, strict: (code) => (code === 'htmlExtension' ? 'ignore' : 'error') });
  expect(latex.match(/\{cursor\}/g)).toHaveLength(1);
  expect(text.match(/\|/g)).toHaveLength(1);
  expect(spoken).toMatch(/^[a-z0-9, ]+$/);
  checkAnswer(draftToInput(draft), { answerExpr: '1', answerValue: 1 }, notation);
}

test('any keys give a well-formed draft that KaTeX accepts, with one cursor', () => {
  fc.assert(
    fc.property(anyKeys, notations, (keys, notation) => {
      const draft = keys.reduce((before, key) => {
        const after = pressKey(before, key);
        expect(repair(after)).toEqual(after);
        return after;
      }, EMPTY_DRAFT);
      expectUsable(draft, notation);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('any stored text and cursor can be shown, judged and edited', () => {
  fc.assert(
    fc.property(anyDraft, fc.constantFrom(...KEY_IDS), notations, (draft, key, notation) => {
      expectUsable(draft, notation);
      expectUsable(pressKey(draft, key), notation);
    }),
    { seed: SEED, numRuns: 300 },
  );
  for (const run of ['(', '[', '^', '2^1)', 'N'])
    expectUsable({ text: run.repeat(1e5), cursor: 1e6 }, 'lnLog');
});

test('what is shown has the value that is judged', () => {
  let compared = 0;
  fc.assert(
    fc.property(likelyKeys, notations, (keys, notation) => {
      const draft = keys.reduce(pressKey, EMPTY_DRAFT);
      const input = draftToInput(draft);
      if (checkAnswer(input, { answerExpr: '1', answerValue: 1 }, notation).verdict === 'invalid') return;
      const shown = readLatex(typesetDraft(draft, notation).latex, notation);
      const { value, error } = estimate(makeExplicit(tokenise(input, notation)));
      if (!Number.isFinite(value + error)) return;
      compared++;
      expect(Math.abs(shown - value)).toBeLessThanOrEqual(2 * error);
    }),
    { seed: SEED, numRuns: 6000 },
  );
  expect(compared).toBeGreaterThan(1000);
});

test('backspace alone empties any draft from its end', () => {
  fc.assert(
    fc.property(anyKeys, (keys) => {
      const { text } = keys.reduce(pressKey, EMPTY_DRAFT);
      const presses = Array(2 * text.length).fill('backspace');
      expect(presses.reduce(pressKey, { text, cursor: text.length })).toEqual(EMPTY_DRAFT);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('logarithms are shown in the user’s notation, and judged the same in both', () => {
  const draft = typed('ln2)+log₁₀3)');
  expect(typesetDraft(draft, 'lnLog').text).toBe('ln(2)+log(3)|');
  expect(typesetDraft(draft, 'logLog10').text).toBe('log(2)+log₁₀(3)|');
  expect(draftToInput(draft)).toBe('ln(2)+log₁₀(3)');
});

test.each([
  ['', 'blank'],
  ['−12.5', 'minus 12 point 5'],
  ['√2/3>', 'fraction, square root of 2, end root, over 3, end fraction'],
  ['12^', '12 to the power blank cursor, end power'],
  ['ln2)^2>', 'natural log of 2, end log, all to the power 2, end power'],
])('%s is spoken as "%s"', (keys, spoken) => expect(typesetDraft(typed(keys), 'lnLog').spoken).toBe(spoken));
