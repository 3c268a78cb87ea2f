import { parse } from '../../utils/expression/parse';
import { createRandom } from '../../utils/random';
import { fairAnswer } from './fair-answer';
import { integralOf, iterated, overArea, overSolid, single } from './integral-families';
import { audit } from './testing/audit';
import { everyDraw } from './testing/every-draw';
import { numberOf } from './testing/numeric';
import { oracle } from './testing/oracle';
import { readExpression, readStatement } from './testing/read-latex';

function auditFamily(family) {
  const { statement, value } = family(createRandom('planted'));
  return audit(statement, fairAnswer(value));
}

const draw = { a: [2] };

describe('the audit passes a right formula and catches a planted wrong one', () => {
  const line = (antiderivative) => single({ draw, integrand: 'xe^(ax)', x: ['0', '1'], antiderivative });
  const box = (value) => iterated({ draw, integrand: 'x', limits: { x: ['0', 'a'], y: ['0', 'x'] }, value });
  const disc = (region) => overArea({ draw, integrand: 'x^2 + y^2', region, value: 'πa^4/4' });
  const ball = (value) => overSolid({ draw, integrand: 'z', region: 'x^2 + y^2 + z^2 ≤ a^2, z ≥ 0', value });

  test.each([
    ['a sign slip', line('(ax - 1)e^(ax)/a^2'), line('(ax + 1)e^(ax)/a^2')],
    ['a constant inner limit', box('a^3/3'), box('a^3/2')],
    ['a condition left off the region', disc('x^2 + y^2 ≤ a^2, y ≥ 0'), disc('x^2 + y^2 ≤ a^2')],
    ['the volume in place of the integral', ball('πa^4/4'), ball('2πa^3/3')],
  ])('%s', (_, right, wrong) => {
    expect(auditFamily(right)).toBeLessThan(1e-12);
    expect(() => auditFamily(wrong)).toThrow(/the displayed tree comes to/);
  });

  test('a wrong determinant', () => {
    const rows = [
      ['1', '2'],
      ['3', '4'],
    ].map((row) => row.map((entry) => parse(entry)));
    const answer = (value) => ({ tree: parse(String(value)), keypad: String(value), value });
    expect(audit({ kind: 'determinant', rows }, answer(-2))).toBeLessThan(1e-12);
    expect(() => audit({ kind: 'determinant', rows }, answer(2))).toThrow(/comes to -2/);
  });
});

describe('the oracle refuses what a teacher would', () => {
  test.each([
    ['an improper integral', integralOf('1/√x', { x: ['0', '1'] }), /undefined on an edge/],
    ['a tangent up to π/2', integralOf('tan(x)', { x: ['0', 'π/2'] }), /undefined on an edge/],
    ['limits that cross', integralOf('x', { x: ['0', '2'], y: ['x^2', 'x'] }), /out of order/],
    ['a variable that nothing binds', integralOf('xy', { x: ['0', '1'] }), /undefined/],
    ['an unbounded region', readStatement('\\iint_{D} x\\,dA \\\\ D\\colon 0\\le y\\le x'), /unbounded/],
  ])('%s', (_, statement, fault) => expect(() => oracle(statement)).toThrow(fault));
});

describe('LaTeX is read as a student reads it', () => {
  test('a bare argument takes all that follows', () => {
    expect(numberOf(readExpression('\\ln 2\\pi'))).toBeCloseTo(Math.log(2 * Math.PI), 12);
  });

  test.each(['\\int_{0}^{1} x+1\\,dx', '\\int_{0}^{1/2\\pi} x\\,dx', '\\int_{0}^{1} \\ln x/2\\,dx'])(
    '%s is refused',
    (latex) => expect(() => readStatement(latex)).toThrow(SyntaxError),
  );
});

test('walking a family meets each allowed draw once', () => {
  const family = single({
    draw: { p: [0, 1, 2], q: [1, 2] },
    when: ({ p, q }) => p < q,
    integrand: '2x',
    x: ['p', 'q'],
    antiderivative: 'x^2',
  });
  expect([...everyDraw(family)].map(({ value }) => fairAnswer(value).keypad)).toEqual(['1', '4', '3']);
});
