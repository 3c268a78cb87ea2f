import { coprime, range, signed, type Topic } from '../family';
import { integralOf, iterated, single } from '../integral-families';

const NON_SQUARES = [2, 3, 5, 6, 7];

export const polynomial: Topic = {
  name: 'Polynomial integrals',
  example: () => integralOf('3x^2 + 1', { x: ['0', '2'] }),
  levels: [
    {
      skill: 'The power rule on one term',
      families: () => [
        single({
          draw: { a: [2, 4, 6, 8, 10, 12, 14, 16], p: range(0, 4), q: range(1, 6) },
          when: ({ p, q }) => p < q,
          integrand: 'ax',
          x: ['p', 'q'],
          antiderivative: 'ax^2/2',
        }),
        single({
          draw: { a: range(1, 18), n: range(2, 4), q: range(1, 3) },
          when: ({ n, q }) => q < 3 || n === 2,
          integrand: 'ax^n',
          x: ['0', 'q'],
          antiderivative: 'ax^(n + 1)/(n + 1)',
        }),
      ],
    },
    {
      skill: 'Two terms, with both limits in play',
      families: () => [
        single({
          draw: { a: range(1, 8), b: signed(6), p: [1, 2], q: range(2, 5) },
          when: ({ p, q }) => p < q,
          integrand: 'ax + b',
          x: ['p', 'q'],
          antiderivative: 'ax^2/2 + bx',
        }),
        single({
          draw: { a: [3, 6, 9], b: signed(8), p: [1, 2], q: range(2, 4) },
          when: ({ p, q }) => p < q,
          integrand: 'ax^2 + b',
          x: ['p', 'q'],
          antiderivative: 'ax^3/3 + bx',
        }),
      ],
    },
    {
      skill: 'Three terms, adding fractions',
      families: () => [
        single({
          draw: { a: range(1, 6), b: signed(6), c: signed(5), q: range(1, 3) },
          integrand: 'ax^2 + bx + c',
          x: ['0', 'q'],
          antiderivative: 'ax^3/3 + bx^2/2 + cx',
        }),
        single({
          draw: { a: range(1, 5), b: signed(5), c: signed(5), q: [1, 2] },
          integrand: 'ax^3 + bx^2 + cx',
          x: ['0', 'q'],
          antiderivative: 'ax^4/4 + bx^3/3 + cx^2/2',
        }),
      ],
    },
    {
      skill: 'A negative limit',
      families: () => [
        single({
          draw: { a: signed(4), b: signed(5), c: signed(5), p: range(-3, -1), q: range(1, 3) },
          when: ({ p, q }) => p !== -q,
          integrand: 'ax^2 + bx + c',
          x: ['p', 'q'],
          antiderivative: 'ax^3/3 + bx^2/2 + cx',
        }),
        single({
          draw: { a: range(1, 5), b: signed(6), p: range(-3, -1), q: range(-1, 2) },
          when: ({ p, q }) => p < q && p !== -q,
          integrand: 'ax^3 + bx^2',
          x: ['p', 'q'],
          antiderivative: 'ax^4/4 + bx^3/3',
        }),
      ],
    },
    {
      skill: 'Expand before integrating',
      families: () => [
        single({
          draw: { a: range(1, 3), b: signed(4), c: signed(4), p: range(-1, 1), q: [2, 3] },
          when: ({ a, b, c }) => coprime(a, b) && b !== a * c,
          integrand: 'x(ax + b)(x + c)',
          x: ['p', 'q'],
          antiderivative: 'ax^4/4 + (ac + b)x^3/3 + bcx^2/2',
        }),
        single({
          draw: { a: range(1, 3), b: signed(5), p: range(-1, 1), q: [1, 2] },
          when: ({ a, b, p, q }) => coprime(a, b) && p < q && p !== -q,
          integrand: '(ax^2 + b)^2',
          x: ['p', 'q'],
          antiderivative: 'a^2x^5/5 + 2abx^3/3 + b^2x',
        }),
      ],
    },
    {
      skill: 'Odd terms vanish on a symmetric interval',
      families: () => [
        single({
          draw: { a: signed(3), b: signed(3), c: range(1, 3), m: signed(3), k: signed(3), q: [1, 2] },
          when: ({ a, c, m, k }) => coprime(c, m, k) && (c > 1 || m !== a),
          integrand: '(x^2 + ax + b)(cx^2 + mx + k)',
          x: ['-q', 'q'],
          antiderivative: 'cx^5/5 + (m + ac)x^4/4 + (k + am + bc)x^3/3 + (ak + bm)x^2/2 + bkx',
        }),
        single({
          draw: { a: range(1, 3), n: [5, 7], b: signed(5), c: signed(4), k: signed(5), q: range(1, 3) },
          integrand: 'ax^n + cx^3 + bx^2 + k',
          x: ['-q', 'q'],
          antiderivative: 'ax^(n + 1)/(n + 1) + cx^4/4 + bx^3/3 + kx',
        }),
      ],
    },
    {
      skill: 'Shift the variable to a repeated root',
      families: () => [
        iterated({
          draw: { p: signed(4), h: range(1, 3), n: range(3, 5), a: range(1, 3), b: signed(5) },
          when: ({ p, h, n, a, b }) => coprime(a, b) && a * p + b !== 0 && (h < 3 || n === 3),
          integrand: '(x - p)^n(ax + b)',
          limits: { x: ['p', 'p + h'] },
          value: 'ah^(n + 2)/(n + 2) + (ap + b)h^(n + 1)/(n + 1)',
        }),
        iterated({
          draw: { k: range(1, 6), p: signed(3), h: [1, 2], n: range(3, 5) },
          integrand: 'kx^2(x - p)^n',
          limits: { x: ['p', 'p + h'] },
          value: 'k(h^(n + 3)/(n + 3) + 2ph^(n + 2)/(n + 2) + p^2h^(n + 1)/(n + 1))',
        }),
      ],
    },
    {
      skill: 'Split an absolute value where its sign changes',
      families: () => [
        iterated({
          draw: { c: range(1, 6), p: range(1, 4), d: range(0, 2), q: range(2, 6) },
          when: ({ c, p, d, q }) => p < q && d <= c,
          integrand: 'abs(x^2 + (c - p)x - pc)',
          limits: { x: ['-d', 'q'] },
          value: '(q^3 - 2p^3 - d^3)/3 + (c - p)(q^2 - 2p^2 + d^2)/2 - pc(q - 2p - d)',
        }),
        iterated({
          draw: { b: range(-4, 4), p: signed(3), g: range(1, 3), h: range(1, 3) },
          when: ({ b, p }) => b !== -p,
          integrand: '(x + b)abs(x - p)',
          limits: { x: ['p - g', 'p + h'] },
          value: '(h^3 - g^3)/3 + (p + b)(g^2 + h^2)/2',
        }),
      ],
    },
    {
      skill: 'A square root as a limit',
      families: () => [
        single({
          draw: { a: range(1, 4), b: signed(4), c: signed(4), k: signed(4), p: [-2, -1, 1], m: NON_SQUARES },
          integrand: 'ax^3 + bx^2 + cx + k',
          x: ['p', '√m'],
          antiderivative: 'ax^4/4 + bx^3/3 + cx^2/2 + kx',
        }),
        single({
          draw: { a: range(1, 3), b: signed(4), c: signed(5), m: NON_SQUARES, n: NON_SQUARES },
          when: ({ a, b, m, n }) => m < n && coprime(a, b),
          integrand: '(ax + b)(x^2 + c)',
          x: ['√m', '√n'],
          antiderivative: 'ax^4/4 + bx^3/3 + acx^2/2 + bcx',
        }),
      ],
    },
    {
      skill: 'Conjugate limits: centre the variable, then use symmetry',
      families: () => [
        iterated({
          draw: { a: [1, 2], b: signed(4), c: signed(5), d: signed(5), p: signed(2), m: NON_SQUARES },
          integrand: 'ax^3 + bx^2 + cx + d',
          limits: { x: ['p - √m', 'p + √m'] },
          value: '2√m(ap^3 + bp^2 + cp + d + m(ap + b/3))',
        }),
        iterated({
          draw: { a: range(1, 3), b: signed(5), p: signed(3), m: NON_SQUARES },
          when: ({ a, b, p, m }) => coprime(a, b) && p * p !== m,
          integrand: '(ax + b)(x^2 - 2px + p^2 - m)',
          limits: { x: ['p - √m', 'p + √m'] },
          value: '-4m√m(ap + b)/3',
        }),
      ],
    },
  ],
};
