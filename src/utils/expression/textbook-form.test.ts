import { evaluate } from './evaluate';
import { latexPrinter } from './latex';
import { parse } from './parse';
import { keypadText } from './text';
import { textbookForm } from './textbook-form';

test.each([
  ['14/21', '2/3', '\\frac{2}{3}'],
  ['1/2 - 1/2', '0', '0'],
  ['√8/6', '√2/3', '\\frac{\\sqrt{2}}{3}'],
  ['√12 + √27', '5√3', '5\\sqrt{3}'],
  ['-9 + 5e', '5e−9', '5e-9'],
  ['-e^(-2) + 1', '1−e^(−2)', '1-e^{-2}'],
  ['-7/3 + 7e/3', '7(e−1)/3', '\\frac{7(e-1)}{3}'],
  ['-1/2 - e^π/2', '−(e^π+1)/2', '-\\frac{e^{\\pi}+1}{2}'],
  ['3√3/8 + π/2', 'π/2+3√3/8', '\\frac{\\pi}{2}+\\frac{3\\sqrt{3}}{8}'],
  ['19π/12 - 2π√2/3', 'π(19−8√2)/12', '\\frac{\\pi(19-8\\sqrt{2})}{12}'],
  ['-27 + 36ln(4)', '72ln(2)−27', '72\\ln 2-27'],
  ['3ln(2) - ln(3)', 'ln(8/3)', '\\ln(8/3)'],
  ['2 + 3ln(2/3)', '2−3ln(3/2)', '2-3\\ln(3/2)'],
  ['ln(512/243)', '9ln(2)−5ln(3)', '9\\ln 2-5\\ln 3'],
  ['ln(4)^2', '4(ln(2))^2', '4(\\ln 2)^{2}'],
  ['1/2π', '1/(2π)', '\\frac{1}{2\\pi}'],
  ['√3π^2', 'π^2×√3', '\\pi^{2}\\sqrt{3}'],
  ['e√2', '√2×e', '\\sqrt{2}\\,e'],
])('%s is typed as %s', (formula, keypad, latex) => {
  const tree = textbookForm(evaluate(parse(formula)));
  expect(keypadText(tree)).toBe(keypad);
  expect(latexPrinter('ln').expression(tree)).toBe(latex);
});
