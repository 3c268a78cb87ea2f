import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkAnswer } from '.';

const { PI, E, SQRT2, LN2 } = Math;

const cases = readFileSync(join(__dirname, '../../../fixtures/answers.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const check = (input, answerValue, answerExpr = '1') =>
  checkAnswer(input, { answerExpr, answerValue }, 'lnLog');

test.each(cases)(
  '$input against $answerExpr is $verdict: $why',
  ({ input, notation, verdict, ...answer }) => {
    expect(checkAnswer(input, answer, notation).verdict).toBe(verdict);
  },
);

describe('other spellings', () => {
  test.each([
    ['（１２＋３）／５', 3],
    ['–3', -3],
    ['5‐2—1', 2],
    ['2·3⋅4∗5', 120],
    ['7⁄2∕7', 0.5],
    ['2**3', 8],
    ['2²', 4],
    ['10⁻²', 0.01],
    ['e²π', E * E * PI],
    ['½π', PI / 2],
    ['2×¾', 1.5],
    ['2PI', 2 * PI],
    ['2E+1', 2 * E + 1],
    ['SQRT(2)Ln(2)', SQRT2 * LN2],
    ['2𝜋𝑒', 2 * PI * E],
    ['pie', PI * E],
    ['\ufeff2\u00a0π\u200b\u3000\n', 2 * PI],
    ['e^{2}[1+(2)]', 3 * E * E],
    ['log_10(100)+log_{10}10', 3],
  ])('%s', (input, value) => expect(check(input, value).verdict).toBe('correct'));

  test('a full-width point is a decimal point', () => {
    expect(check('０．５', 0.5)).toEqual({ verdict: 'decimal', message: 'Use exact form' });
  });
});

describe('text with one reading', () => {
  test.each([
    ['√2^2', 2],
    ['ln2/2', LN2 / 2],
    ['ln2ln2', LN2 * LN2],
    ['e^(2)π', E * E * PI],
    ['(1/2)π', PI / 2],
    ['1/2×π', PI / 2],
    ['(1+2)3', 9],
    ['2^−1^2', 0.5],
    ['2×−3^2', -18],
    ['(−8)^(1/3)', -2],
    ['(−8)^(2/3)', 4],
    ['(−2)^(6/2)', -8],
    ['(−2)^ln(e^2)', 4],
    ['(−2)^−3', -0.125],
    ['(−1)^(10^100+1)', -1],
    ['0^2+√0+1', 1],
  ])('%s', (input, value) => expect(check(input, value).verdict).toBe('correct'));
});

describe('what doubles get wrong', () => {
  test.each([
    // The input, its true value, and what doubles make of it.
    ['(10^20+1)−10^20', 1, 0],
    ['(10^150+7)−10^150+1', 8, 1],
    ['10^30+π−10^30+1', PI + 1, 1],
    ['9007199254740993−9007199254740992+1', 2, 1],
    ['10^400/10^399', 10, 1],
    ['1+10^−400×10^300×10^100', 2, 1],
    ['1+10^308/10^309', 1.1, 1],
    ['e^1000/e^999', E, 1],
    ['ln(e^−1000)', -1000, 0],
    ['(1+1/10^20)^(10^20)', E, 1],
    ['1+√(2−√2×√2)', 1, 1 + 2e-8],
    ['1+(√2×√2−2)^(1/2)', 1, 1 + 2e-8],
    ['1+(√2×√2−2)×10^15', 1, 1.4440892098500626],
    ['1+0×9^9^9^9', 1, 0],
  ])('%s', (input, value, illusion) => {
    expect(check(input, value).verdict).toBe('correct');
    expect(check(input, illusion).verdict).toBe('wrong');
  });
});

describe('tolerances', () => {
  test.each([
    ['1000+1/10^6', 1000, 'correct'],
    ['1000+1001/10^9', 1000, 'wrong'],
    ['−1000−999/10^9', -1000, 'correct'],
    ['1/10^12', 0, 'correct'],
    ['1001/10^15', 0, 'wrong'],
  ])('%s against %d is %s', (input, value, verdict) => expect(check(input, value).verdict).toBe(verdict));
});

describe('decimals in disguise', () => {
  test.each([
    ['3141592653589793/10^15', 'π', PI, 'decimal'],
    ['31415926535897932384626433832795028841971/10^40', 'π', PI, 'decimal'],
    ['3141592654×10^(−9)', 'π', PI, 'decimal'],
    ['3141592654/10^9+0π', 'π', PI, 'decimal'],
    ['3141592654ln(e)/√(10^18)', 'π', PI, 'decimal'],
    ['14142135624/10^10', '2^(1/2)', SQRT2, 'decimal'],
    ['π+1/10^10', 'π', PI, 'correct'],
    ['2^(1/2)', '√(2)', SQRT2, 'correct'],
    ['2^2^−1', '√(2)', SQRT2, 'correct'],
    ['2', '√(4)', 2, 'correct'],
    ['2/3', 'ln(4)/ln(8)', 2 / 3, 'correct'],
    ['1', 'e^(0)', 1, 'correct'],
    ['0', 'π−π', 0, 'correct'],
    ['2', '(1+√3)(√3−1)', 2, 'correct'],
    ['2', 'not keypad text', 2, 'correct'],
  ])('%s against %s', (input, answerExpr, value, verdict) => {
    expect(check(input, value, answerExpr).verdict).toBe(verdict);
  });
});

describe('a refusal names its cause', () => {
  test.each([
    [' ', 'Type an answer'],
    ['2 3', 'Two numbers'],
    ['1 1/2', 'Two numbers'],
    ['1½', 'Two numbers'],
    ['π2', 'follows π'],
    ['1/2(3)', 'two ways'],
    ['1/2√3', 'two ways'],
    ['6÷−(2)π', 'two ways'],
    ['e^2π', 'the exponent'],
    ['2^3π', 'the exponent'],
    ['ln2π', 'the logarithm'],
    ['ln2^3', 'the logarithm'],
    ['log10(100)', 'the logarithm'],
    ['log₂8', 'base'],
    ['log_100', 'base'],
    ['2+', 'after +'],
    ['×2', 'before ×'],
    ['^2', 'no base'],
    ['2^', 'exponent is missing'],
    ['2√', 'root has nothing'],
    ['(1', 'not closed'],
    ['1)', 'never opened'],
    ['(1]', 'don’t match'],
    ['1/()', 'empty'],
    ['1,5', 'comma'],
    ['2sin(1)', '“sin”'],
    ['exp(1)', '“exp”'],
    ['constructor', '“constructor”'],
    ['2😀', '“😀”'],
    ['1/(√2×√2−2)', 'divides by zero'],
    ['1/(1/10+2/10−3/10)', 'divides by zero'],
    ['0×(1/0)', 'divides by zero'],
    ['(1/0)^0', 'divides by zero'],
    ['0^0', 'power 0'],
    ['ln(√2×√2−2)', 'positive'],
    ['√(1−π)', 'square root'],
    ['(−4)^(1/2)', 'not a real'],
    ['(−1)^π', 'not a real'],
    ['9^9^9^9−9^9^9^9', 'too large'],
    ['1/9^−9^9^9', 'too large'],
    ['10^100×π+1−10^100×π', 'too large'],
  ])('%s: %s', (input, cause) => {
    expect(check(input, 1)).toEqual({ verdict: 'invalid', message: expect.stringContaining(cause) });
  });
});

describe('limits', () => {
  test('200 characters are judged, and 201 refused', () => {
    expect(check(`${'0'.repeat(199)}1`, 1).verdict).toBe('correct');
    expect(check(`${'0'.repeat(200)}1`, 1).message).toContain('200 characters');
  });

  test.each([
    ['(', ')'],
    ['√(', ')'],
    ['√', ''],
    ['1^', ''],
    ['1^(', ')'],
  ])('20 levels of %s are judged, and 21 refused', (before, after) => {
    const nest = (levels) => `${before.repeat(levels)}1${after.repeat(levels)}`;
    expect(check(nest(20), 1).verdict).toBe('correct');
    expect(check(nest(21), 1).message).toContain('20 levels');
  });
});
