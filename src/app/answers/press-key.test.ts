import { checkAnswer, draftToInput, EMPTY_DRAFT, limitPassed, pressKey, typesetDraft } from '.';
import { typed } from './testing/typing';

/** In the keys, < and > move the cursor. In the result, | is the cursor. */
const shows = (keys, result) => expect(typesetDraft(typed(keys), 'lnLog').text).toBe(result);

describe('keys in reading order mean what the same line means', () => {
  test.each([
    ['√2/3', '√(2)/3'],
    ['(2√3−π)/6', '(2√(3)−π)/6'],
    ['√2π', '√(2)π'],
    ['√12+1', '√(12)+1'],
    ['√(2+√3)5', '√(2+√(3))5'],
    ['1/2+1/3', '1/2+1/3'],
    ['12/3/2', '(12/3)/2'],
    ['1/(1+e)^2', '1/(1+e)^(2)'],
    ['e^−2−1', 'e^(−2)−1'],
    ['e^2/4', 'e^(2)/4'],
    ['e^(π/2)π', 'e^(π/2)π'],
    ['2^3^2', '2^(3^(2))'],
    ['3/−4', '3/(−4)'],
    ['6÷−2/3', '(6÷−2)/3'],
    ['2ln(2)−1', '2ln(2)−1'],
    ['ln((1+e)/2)', 'ln((1+e)/2)'],
  ])('%s', (keys, input) => expect(draftToInput(typed(keys))).toBe(input));
});

describe('the fraction key', () => {
  test('takes the term before it', () => shows('1+2π√3/', '1+(2π√(3))/(|)'));
  test('leaves a leading minus outside', () => shows('−1/', '−1/(|)'));
  test('starts in the numerator when no term is before it', () => shows('1+/', '1+(|)/()'));
  test('holds a sum in its numerator', () => shows('/2√3−π>6', '(2√(3)−π)/(6|)'));
});

describe('one key leaves', () => {
  test.each([
    ['1/2>π', '(1/2)π|'],
    ['√2>3', '√(2)3|'],
    ['e^2>π', 'e^(2)π|'],
    ['ln2>+1', 'ln(2)+1|'],
    ['√2)+1', '√(2)+1|'],
    ['(1/√2)π', '(1/√(2))π|'],
  ])('%s', shows);

  test('going back in keeps the next keys inside', () => shows('e^π></2', 'e^(π/(2|))'));
  test('the cursor stops at both ends', () => shows('<1>>2<<<3', '3|12'));
});

describe('backspace', () => {
  test.each(['/', '√', '^', 'ln', 'log₁₀', '(', '√>', '/>', '/>>'])('removes an empty %s whole', (keys) => {
    shows(`1+${keys}⌫`, '1+|');
  });
  test('undoes the fraction key', () => shows('12/⌫', '12|'));
  test('takes a root off its content', () => shows('√12<<⌫', '|12'));
  test('steps into a structure that holds something', () => shows('√12>⌫', '√(12|)'));
  test('never joins a numerator to its denominator', () => shows('1/2<⌫', '(1|)/2'));
  test('clear removes everything', () => expect(pressKey(typed('1/√2'), 'clear')).toEqual(EMPTY_DRAFT));
});

describe('brackets', () => {
  test('need no closing', () => expect(draftToInput(typed('2(1+ln(3'))).toBe('2(1+ln(3))'));
  test('can be put around what is already typed', () => shows('1+2−3<<<<<(>>>)', '(1+2)|−3'));
  test('closing one that was never opened brackets all before it', () => shows('1+e)/2', '(1+e)/(2|)'));
  test('closing does nothing in an empty draft', () => shows(')', '|'));
});

describe('what position alone shows reaches the checker', () => {
  const verdictOf = (keys, answerValue) =>
    checkAnswer(draftToInput(typed(keys)), { answerExpr: '1', answerValue }, 'lnLog').verdict;

  test('a mixed number is neither a sum nor a product', () => {
    expect(verdictOf('1/2<<<<2', 2.5)).toBe('invalid');
    expect(verdictOf('1/2<<<<2', 1)).toBe('invalid');
    expect(verdictOf('π/2<<<<3', 1.5 * Math.PI)).toBe('correct');
  });
  test('a stacked fraction is one divisor', () => expect(verdictOf('6÷/2>3', 9)).toBe('correct'));
  test('a power of a fraction raises all of it', () => expect(verdictOf('2/3>^2', 4 / 9)).toBe('correct'));
  test('a power of a power raises all of it', () => expect(verdictOf('2^3>^2', 64)).toBe('correct'));
  test('an empty box is not judged', () => expect(verdictOf('1/', 1)).toBe('invalid'));
});

describe('limits', () => {
  test.each([
    ['1', '200 characters'],
    ['√', '20 levels'],
  ])('past the limit, %s adds nothing, the cause is named and backspace works', (key, cause) => {
    const full = typed(key.repeat(300));
    expect(full).toEqual(typed(key.repeat(250)));
    expect(limitPassed(full)).toContain(cause);
    expect(limitPassed(pressKey(full, 'backspace'))).toBeUndefined();
  });
});

describe('stored drafts', () => {
  test('keep their meaning', () => {
    const text = '[2√3}−π|6)+e^−1}×N(2))÷L.5)';
    expect(draftToInput({ text, cursor: 0 })).toBe('(2√(3)−π)/6+e^(−1)×ln(2)÷log₁₀(.5)');
  });
  test('are repaired around the cursor', () => {
    expect(pressKey({ text: ')x|1[2', cursor: 4 }, '7')).toEqual({ text: '17[2|)', cursor: 2 });
    expect(pressKey({ text: '12', cursor: NaN }, '3')).toEqual({ text: '123', cursor: 3 });
  });
});
