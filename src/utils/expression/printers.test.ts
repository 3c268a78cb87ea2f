import { latexPrinter } from './latex';
import { parse } from './parse';
import { spokenPrinter } from './spoken';
import { textPrinter } from './text';

const [latex, text, spoken] = [latexPrinter, textPrinter, spokenPrinter].map((printer) => printer('ln'));

test.each([
  ['ax^n + b', { a: 1, n: 1, b: -3 }, 'x − 3'],
  ['ax^2 + bx + c', { a: -1, b: 0, c: 2 }, '2 − x²'],
  ['k(ax + b)e^x', { k: 2, a: 3, b: 0 }, '6xe^x'],
  ['kx^n ln(x)', { k: 1, n: 0 }, 'ln(x)'],
  ['x^2 - pc', { p: 2, c: -3 }, 'x² + 6'],
  ['z + c(x + y)', { c: -1 }, 'z − (x + y)'],
  ['β/c', { β: '2π/3', c: 4 }, 'π/6'],
  ['{a sin(β)}', { a: 2, β: 'π/3' }, '√3'],
])('%s with %j is tidied to %s', (formula, letters, shown) => {
  expect(text.expression(parse(formula, letters))).toBe(shown);
});

test.each(['', 'x +', '(x', 'x)', 'kx', 'sin x', 'x/2/3'])('the formula "%s" is refused', (formula) => {
  expect(() => parse(formula)).toThrow(SyntaxError);
});

test.each([
  [
    'sin(2x)cos(x)^2',
    '\\sin 2x\\cos^{2} x',
    'sine of open bracket, 2 x, close bracket times cosine squared of x',
  ],
  ['sin(x)y', '\\sin(x)y', 'sine of x times y'],
  ['x ln(x)^2', 'x(\\ln x)^{2}', 'x times open bracket, natural log of x, close bracket squared'],
  ['e^(x/2) + 1', 'e^{x/2}+1', 'e to the power x over 2, end power plus 1'],
  ['1/(x + 1)', '\\frac{1}{x+1}', 'the fraction 1, over x plus 1, end fraction'],
  ['ρ^2 sin(φ)', '\\rho^{2}\\sin\\varphi', 'rho squared times sine of phi'],
  ['x(1/x - 2)', 'x\\left(\\frac{1}{x}-2\\right)', 'x times open bracket, 1 over x minus 2, close bracket'],
])('%s is typeset and spoken', (formula, typeset, said) => {
  expect(latex.expression(parse(formula))).toBe(typeset);
  expect(spoken.expression(parse(formula))).toBe(said);
});

const limits = (variable, from, to) => ({ variable, from: parse(from), to: parse(to) });

test('differentials run from the inside out', () => {
  const statement = {
    kind: 'iterated',
    integrand: parse('r + 1'),
    limits: [limits('θ', '0', 'π/2'), limits('r', '1', '2')],
  };
  expect(latex.statement(statement)).toBe(
    '\\int_{0}^{\\pi/2}\\!\\int_{1}^{2}\\allowbreak(r+1)\\,dr\\,d\\theta',
  );
  expect(text.statement(statement)).toBe('∫[0, π/2] ∫[1, 2] (r + 1) dr dθ');
  expect(spoken.statement(statement)).toBe(
    'the integral from 0 to pi over 2 of the integral from 1 to 2 of r plus 1, d r, d theta',
  );
});

test.each([
  ['x^3 + x^2 - x + 1', '(x^{3}+x^{2}\\allowbreak{}-x+1)'],
  ['x^3 - x^2 + x + 1', '(x^{3}-x^{2}\\allowbreak{}+x+1)'],
  ['(x + 2)(x^2 - x + 1)', '(x+2)\\allowbreak{}\\cdot(x^{2}-x+1)'],
  ['(x + 2)(x - 1)', '(x+2)(x-1)'],
])('the integrand %s may break only if it is long, and then before a sign', (formula, typeset) => {
  const statement = { kind: 'iterated', integrand: parse(formula), limits: [limits('x', '0', '1')] };
  expect(latex.statement(statement)).toBe(`\\int_{0}^{1} ${typeset}\\,dx`);
});

test('a region has its own line, and may break between conditions', () => {
  const chain = (relation, ...sides) => ({ relation, sides: sides.map((side) => parse(side)) });
  const region = {
    kind: 'inequalities',
    inequalities: [chain('≤', '1', 'x^2 + y^2', '4'), chain('≥', 'y', '0')],
  };
  const statement = { kind: 'overRegion', dimension: 2, integrand: parse('x'), region };
  expect(latex.statement(statement)).toBe(
    '\\iint_{D} x\\,dA \\\\ D\\colon 1\\le x^{2}+y^{2}\\le 4,\\ \\allowbreak y\\ge 0',
  );
  expect(text.statement(statement)).toBe('∬ x dA over 1 ≤ x² + y² ≤ 4, y ≥ 0');
  expect(spoken.statement(statement)).toBe(
    'the double integral of x, d A, over the region where 1 is at most x squared plus y squared, which is at most 4, and y is at least 0',
  );
});

test('a determinant is read row by row', () => {
  const rows = [
    ['1', '-2'],
    ['3', '4'],
  ].map((row) => row.map((entry) => parse(entry)));
  const statement = { kind: 'determinant', rows };
  expect(latex.statement(statement)).toBe('\\begin{vmatrix*}[r]1 & -2 \\\\ 3 & 4\\end{vmatrix*}');
  expect(text.statement(statement)).toBe('det [1, −2; 3, 4]');
  expect(spoken.statement(statement)).toBe(
    'the determinant of a 2 by 2 matrix. Row 1: 1, minus 2. Row 2: 3, 4',
  );
});
