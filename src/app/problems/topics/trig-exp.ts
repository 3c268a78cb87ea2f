import { ACUTE, coprime, range, signed, type Topic } from '../family';
import { integralOf, single } from '../integral-families';

const UP_TO_HALF_TURN = ['π/6', 'π/4', 'π/3', 'π/2', '2π/3', '3π/4', '5π/6', 'π'];

export const trigExp: Topic = {
  name: 'Trigonometric and exponential integrals',
  example: () => integralOf('sin(x) + e^x', { x: ['0', 'π'] }),
  levels: [
    {
      skill: 'One antiderivative from the table',
      families: () => [
        single({
          draw: { k: range(1, 20), β: ['π/6', 'π/4', 'π/3', 'π/2'] },
          integrand: 'k cos(x)',
          x: ['0', 'β'],
          antiderivative: 'k sin(x)',
        }),
        single({
          draw: { k: range(1, 12), β: ['π/4', 'π/3', 'π/2', '2π/3', 'π'] },
          integrand: 'k sin(x)',
          x: ['0', 'β'],
          antiderivative: '-k cos(x)',
        }),
        single({
          draw: { k: range(1, 12), p: range(0, 3), q: range(1, 5) },
          when: ({ p, q }) => p < q,
          integrand: 'ke^x',
          x: ['p', 'q'],
          antiderivative: 'ke^x',
        }),
      ],
    },
    {
      skill: 'Two terms',
      families: () => [
        single({
          draw: { a: range(1, 6), b: signed(6), β: ['π/3', 'π/2', 'π'] },
          integrand: 'a sin(x) + b cos(x)',
          x: ['0', 'β'],
          antiderivative: 'b sin(x) - a cos(x)',
        }),
        single({
          draw: { a: range(1, 6), b: signed(6), q: range(1, 3) },
          integrand: 'ae^x + b',
          x: ['0', 'q'],
          antiderivative: 'ae^x + bx',
        }),
      ],
    },
    {
      skill: 'An inner factor',
      families: () => [
        single({
          draw: { k: range(1, 6), c: range(2, 4), β: UP_TO_HALF_TURN },
          integrand: 'k sin(cx)',
          x: ['0', 'β/c'],
          antiderivative: '-k cos(cx)/c',
        }),
        single({
          draw: { k: range(1, 6), c: range(2, 4), β: UP_TO_HALF_TURN },
          integrand: 'k cos(cx)',
          x: ['0', 'β/c'],
          antiderivative: 'k sin(cx)/c',
        }),
        single({
          draw: { k: range(1, 9), c: [-3, -2, -1, 2, 3, 4], q: [1, 2] },
          integrand: 'ke^(cx)',
          x: ['0', 'q'],
          antiderivative: 'ke^(cx)/c',
        }),
      ],
    },
    {
      skill: 'Tangent, secant and logarithmic limits',
      families: () => [
        single({
          draw: { a: range(1, 6), b: signed(6), β: ['π/4', 'π/3'] },
          integrand: 'a sec(x)^2 + b tan(x)',
          x: ['0', 'β'],
          antiderivative: 'a tan(x) - b ln(cos(x))',
        }),
        single({
          draw: { a: range(1, 5), b: signed(5), q: range(2, 5) },
          integrand: 'ae^(2x) + be^(-x)',
          x: ['0', 'ln(q)'],
          antiderivative: 'ae^(2x)/2 - be^(-x)',
        }),
      ],
    },
    {
      skill: 'Reduce a square',
      families: () => [
        single({
          draw: { k: range(1, 8), c: range(1, 3), β: UP_TO_HALF_TURN },
          integrand: 'k sin(cx)^2',
          x: ['0', 'β/c'],
          antiderivative: 'k(2cx - sin(2cx))/4c',
        }),
        single({
          draw: { k: range(1, 8), c: range(1, 3), β: UP_TO_HALF_TURN },
          integrand: 'k cos(cx)^2',
          x: ['0', 'β/c'],
          antiderivative: 'k(2cx + sin(2cx))/4c',
        }),
        single({
          draw: { a: range(1, 3), b: signed(4), q: range(2, 4) },
          when: ({ a, b }) => coprime(a, b),
          integrand: '(ae^x + be^(-x))^2',
          x: ['0', 'ln(q)'],
          antiderivative: 'a^2e^(2x)/2 + 2abx - b^2e^(-2x)/2',
        }),
      ],
    },
    {
      skill: 'Turn a product into a sum',
      families: () => [
        single({
          draw: { k: range(1, 6), m: range(1, 5), n: range(1, 5), β: ['π/4', 'π/3', 'π/2'] },
          when: ({ m, n }) => m !== n,
          integrand: 'k sin(mx)cos(nx)',
          x: ['0', 'β'],
          antiderivative: '-k(cos((m + n)x)/(m + n) + cos((m - n)x)/(m - n))/2',
        }),
        single({
          draw: { k: range(1, 6), m: range(2, 5), n: range(1, 4), β: ['π/4', 'π/3', 'π/2'] },
          when: ({ m, n }) => m > n,
          integrand: 'k cos(mx)cos(nx)',
          x: ['0', 'β'],
          antiderivative: 'k(sin((m - n)x)/(m - n) + sin((m + n)x)/(m + n))/2',
        }),
        single({
          draw: { k: range(1, 6), m: range(2, 5), n: range(1, 4), β: ['π/4', 'π/3', 'π/2'] },
          when: ({ m, n }) => m > n,
          integrand: 'k sin(mx)sin(nx)',
          x: ['0', 'β'],
          antiderivative: 'k(sin((m - n)x)/(m - n) - sin((m + n)x)/(m + n))/2',
        }),
      ],
    },
    {
      skill: 'Peel a factor off an odd power',
      families: () => [
        single({
          draw: { k: range(1, 12), n: range(0, 4), β: ['π/4', 'π/3', 'π/2', '2π/3'] },
          integrand: 'k sin(x)^3cos(x)^n',
          x: ['0', 'β'],
          antiderivative: 'k(cos(x)^(n + 3)/(n + 3) - cos(x)^(n + 1)/(n + 1))',
        }),
        single({
          draw: { k: range(1, 12), β: ACUTE },
          integrand: 'k tan(x)^3',
          x: ['0', 'β'],
          antiderivative: 'k(tan(x)^2/2 + ln(cos(x)))',
        }),
        single({
          draw: { k: range(1, 12), n: [1, 3], β: ['π/4', 'π/3'] },
          integrand: 'k tan(x)^3sec(x)^n',
          x: ['0', 'β'],
          antiderivative: 'k(sec(x)^(n + 2)/(n + 2) - sec(x)^n/n)',
        }),
      ],
    },
    {
      skill: 'Expand, then use several identities',
      families: () => [
        single({
          draw: { a: range(1, 5), b: signed(5), β: ['π/6', 'π/4', 'π/3', '2π/3', '3π/4'] },
          when: ({ a, b }) => coprime(a, b),
          integrand: '(a sin(x) + b cos(x))^2',
          x: ['0', 'β'],
          antiderivative: '(a^2 + b^2)x/2 + (b^2 - a^2)sin(2x)/4 + ab sin(x)^2',
        }),
        single({
          draw: { a: range(1, 5), b: signed(5), β: ACUTE },
          when: ({ a, b }) => coprime(a, b),
          integrand: '(a sec(x) + b tan(x))^2',
          x: ['0', 'β'],
          antiderivative: '(a^2 + b^2)tan(x) + 2ab sec(x) - b^2x',
        }),
      ],
    },
    {
      skill: 'Fourth powers',
      families: () => [
        single({
          draw: { a: range(1, 8), b: range(-4, 4), β: ACUTE },
          integrand: 'a sin(x)^4 + b cos(x)^2',
          x: ['0', 'β'],
          antiderivative: '(3a + 4b)x/8 + (b - a)sin(2x)/4 + a sin(4x)/32',
        }),
        single({
          draw: { a: range(1, 4), b: range(-4, 4), β: ACUTE },
          integrand: 'a tan(x)^4 + b tan(x)^2',
          x: ['0', 'β'],
          antiderivative: 'a tan(x)^3/3 + (b - a)(tan(x) - x)',
        }),
      ],
    },
    {
      skill: 'Take a quotient apart',
      families: () => [
        single({
          draw: { a: range(1, 5), b: range(-5, 5), c: range(1, 3), d: range(1, 3) },
          when: ({ a, b, c, d }) => c !== d && b * c !== a * d,
          integrand: '(a sin(x) + b cos(x))/(c sin(x) + d cos(x))',
          x: ['0', 'π/2'],
          antiderivative: '((ac + bd)x + (bc - ad)ln(c sin(x) + d cos(x)))/(c^2 + d^2)',
        }),
        single({
          draw: { k: range(1, 6), b: range(1, 4), q: range(2, 5) },
          integrand: 'k/(e^(2x) + be^x)',
          x: ['0', 'ln(q)'],
          antiderivative: 'k(ln(e^x + b) - x - be^(-x))/b^2',
        }),
      ],
    },
  ],
};
