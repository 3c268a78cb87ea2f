import * as fc from 'fast-check';
import { add, approximate, divide, fraction, multiply, subtract } from './exact';
import { arcsin, arctan, cos, E, exp, ln, PI, raise, sin, sqrt, tan } from './functions';
import { ratio } from './rational';

const angle = (degrees) => multiply(fraction(degrees, 180), PI);
const expectSame = (a, b) => expect(subtract(a, b)).toEqual([]);

const rational = fc.tuple(fc.integer({ min: -9, max: 9 }), fc.integer({ min: 1, max: 6 }));
const constant = fc.constantFrom(
  ...[fraction(1), PI, E, exp(angle(-90))],
  ...[2, 6, 12].flatMap((value) => [sqrt(fraction(value)), ln(fraction(value))]),
);
const exact = fc
  .array(fc.tuple(rational, constant), { maxLength: 3 })
  .map((terms) => terms.map(([parts, unit]) => multiply(fraction(...parts), unit)).reduce(add, []));

test('sums and products agree with floating point, and distribute exactly', () => {
  fc.assert(
    fc.property(exact, exact, exact, (a, b, c) => {
      const value = multiply(a, add(b, c));
      expect(approximate(value)).toBeCloseTo(approximate(a) * (approximate(b) + approximate(c)), 8);
      expectSame(value, add(multiply(c, a), multiply(b, a)));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('one number has one form', () => {
  expectSame(sqrt(fraction(1, 2)), divide(fraction(1), sqrt(fraction(2))));
  expectSame(add(ln(fraction(2)), ln(fraction(3))), ln(fraction(6)));
  expectSame(exp(multiply(fraction(-2), ln(fraction(3)))), fraction(1, 9));
  expectSame(raise(fraction(8), ratio(3, 2)), multiply(fraction(16), sqrt(fraction(2))));
  expectSame(ln(exp(angle(90))), angle(90));
});

test('sine and cosine are right at every standard angle, over three turns', () => {
  for (let degrees = -360; degrees <= 720; degrees += 15) {
    if (degrees % 30 !== 0 && degrees % 45 !== 0) continue;
    expect(approximate(sin(angle(degrees)))).toBeCloseTo(Math.sin((degrees * Math.PI) / 180), 12);
    expect(approximate(cos(angle(degrees)))).toBeCloseTo(Math.cos((degrees * Math.PI) / 180), 12);
  }
});

test.each([-60, -30, 0, 45, 60])('the inverse functions give back %i°', (degrees) => {
  expectSame(arcsin(sin(angle(degrees))), angle(degrees));
  expectSame(arctan(tan(angle(degrees))), angle(degrees));
});

test.each([
  ['sin 1', () => sin(fraction(1))],
  ['sin 15°', () => sin(angle(15))],
  ['tan 90°', () => tan(angle(90))],
  ['arctan 2', () => arctan(fraction(2))],
  ['ln 0', () => ln(fraction(0))],
  ['ln −1', () => ln(fraction(-1))],
  ['ln(1 + e)', () => ln(add(fraction(1), E))],
  ['√−1', () => sqrt(fraction(-1))],
  ['a cube root', () => raise(fraction(2), ratio(1, 3))],
  ['e to the e', () => exp(E)],
  ['3 to the 40th, which a double would round', () => raise(fraction(3), ratio(40))],
])('%s throws instead of approximating', (_, work) => expect(work).toThrow(RangeError));
