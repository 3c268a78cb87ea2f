import { evaluate } from '../../utils/expression/evaluate';
import { parse } from '../../utils/expression/parse';
import { fairAnswer } from './fair-answer';

const answerTo = (formula) => fairAnswer(evaluate(parse(formula)));

test.each([
  ['zero', 'ln(6) - ln(2) - ln(3)'],
  ['too small', '1/101'],
  ['too large', 'e^12'],
  ['a four-digit number', '1001/3'],
  ['a negligible term', '1 + e^(-14)'],
  ['25 keys', '101π/103 + 107√2/109 + 11/997'],
])('refuses %s', (_, formula) => expect(answerTo(formula)).toBeNull());

test.each([
  ['1/100', '1/100'],
  ['-999', '−999'],
  ['1 + e^(-13)', '1+e^(−13)'],
  ['101π/103 + 107√2/109 + 1/997', '101π/103+1/997+107√2/109'],
])('allows %s', (formula, keypad) => expect(answerTo(formula).keypad).toBe(keypad));
