import { range, signed, type Topic } from '../family';
import { integralOf, iterated, overArea } from '../integral-families';

export const double: Topic = {
  name: 'Double integrals',
  example: () => integralOf('xy', { x: ['0', '1'], y: ['0', '2'] }),
  levels: [
    {
      skill: 'One term over a rectangle',
      families: () => [
        iterated({
          draw: { k: range(1, 8), a: range(1, 4), b: range(1, 5) },
          integrand: 'kx',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'ka^2b/2',
        }),
        iterated({
          draw: { k: range(1, 8), a: range(1, 3), b: range(1, 3) },
          integrand: 'kxy',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'ka^2b^2/4',
        }),
        iterated({
          draw: { k: range(1, 6), a: range(1, 4), b: range(1, 3) },
          integrand: 'ky^2',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'kab^3/3',
        }),
      ],
    },
    {
      skill: 'A sum over a rectangle',
      families: () => [
        iterated({
          draw: { k: range(1, 5), c: signed(5), a: range(1, 3), b: range(1, 3) },
          integrand: 'kx + cy',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'ab(ka + cb)/2',
        }),
        iterated({
          draw: { k: range(1, 5), c: signed(5), a: range(1, 3), b: range(1, 3) },
          integrand: 'kxy + c',
          limits: { y: ['0', 'b'], x: ['0', 'a'] },
          value: 'ka^2b^2/4 + cab',
        }),
      ],
    },
    {
      skill: 'Higher powers, and a limit away from 0',
      families: () => [
        iterated({
          draw: { k: range(1, 6), c: signed(4), a: range(1, 3), p: [1, 2], q: range(2, 4) },
          when: ({ p, q }) => p < q,
          integrand: 'kx^2y + c',
          limits: { x: ['0', 'a'], y: ['p', 'q'] },
          value: 'ka^3(q^2 - p^2)/6 + ca(q - p)',
        }),
        iterated({
          draw: { k: range(1, 4), c: signed(4), b: [1, 2], p: [-1, 1], q: [2, 3] },
          integrand: 'kx^2 + cy^3',
          limits: { y: ['0', 'b'], x: ['p', 'q'] },
          value: 'kb(q^3 - p^3)/3 + cb^4(q - p)/4',
        }),
      ],
    },
    {
      skill: 'Separate into two single integrals',
      families: () => [
        iterated({
          draw: { k: range(1, 8), n: [1, 2], a: range(1, 3), b: range(1, 3) },
          integrand: 'kx^ne^y',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'ka^(n + 1)(e^b - 1)/(n + 1)',
        }),
        iterated({
          draw: { k: range(1, 8), b: range(2, 6), β: ['π/3', 'π/2', '2π/3', 'π'] },
          integrand: 'k sin(x)/y',
          limits: { x: ['0', 'β'], y: ['1', 'b'] },
          value: 'k(1 - cos(β))ln(b)',
        }),
      ],
    },
    {
      skill: 'An inner limit that depends on the outer variable',
      families: () => [
        iterated({
          draw: { k: range(1, 5), c: signed(5), m: range(1, 3), a: range(1, 3) },
          integrand: 'kx + cy',
          limits: { x: ['0', 'a'], y: ['0', 'mx'] },
          value: 'ma^3(2k + cm)/6',
        }),
        iterated({
          draw: { k: range(1, 8), c: range(-4, 4), a: range(1, 3) },
          integrand: 'kxy + c',
          limits: { y: ['0', 'a'], x: ['y', 'a'] },
          value: 'ka^4/8 + ca^2/2',
        }),
      ],
    },
    {
      skill: 'Between a parabola and a line',
      families: () => [
        iterated({
          draw: { k: range(1, 6), c: signed(6), m: range(1, 3), a: [1, 2] },
          integrand: 'kx + cy',
          limits: { x: ['0', 'a'], y: ['mx^2', 'amx'] },
          value: 'kma^4/12 + cm^2a^5/15',
        }),
        iterated({
          draw: { k: range(1, 6), c: signed(6), a: [1, 2] },
          integrand: 'kx^2 + cy',
          limits: { x: ['-a', 'a'], y: ['x^2', 'a^2'] },
          value: '4a^5(k + 3c)/15',
        }),
      ],
    },
    {
      skill: 'An integrand that does not separate',
      families: () => [
        iterated({
          draw: { k: range(1, 6), c: signed(2), a: range(1, 3), b: range(1, 3) },
          when: ({ c, a, b }) => Math.abs(a * b * c) <= 8,
          integrand: 'kxe^(cxy)',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'k(e^(abc) - 1)/bc^2 - ka/c',
        }),
        iterated({
          draw: { k: range(1, 5), c: range(1, 4), a: range(1, 3), b: range(1, 3) },
          integrand: 'k/(x + y + c)^2',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'k ln((a + c)(b + c)/c(a + b + c))',
        }),
        iterated({
          draw: { k: range(1, 6), b: range(1, 3), β: ['π/3', 'π/2', '2π/3', 'π'] },
          integrand: 'kx cos(xy)',
          limits: { x: ['0', 'β/b'], y: ['0', 'b'] },
          value: 'k(1 - cos(β))/b',
        }),
      ],
    },
    {
      skill: 'Reverse the order of integration',
      families: () => [
        iterated({
          draw: { k: range(1, 6), c: signed(2), m: range(1, 4), a: [1, 2] },
          integrand: 'ke^(cx^2)',
          limits: { y: ['0', 'ma'], x: ['y/m', 'a'] },
          value: 'km(e^(ca^2) - 1)/2c',
        }),
        iterated({
          draw: { k: range(1, 8), c: range(1, 6), a: range(1, 3) },
          integrand: 'k/(x^3 + c)',
          limits: { y: ['0', 'a^2'], x: ['√y', 'a'] },
          value: 'k ln((a^3 + c)/c)/3',
        }),
        iterated({
          draw: { k: range(1, 9), c: [1, 8, 9], a: [1, 2] },
          integrand: 'k√(y^3 + c)',
          limits: { x: ['0', 'a^2'], y: ['√x', 'a'] },
          value: '2k((a^3 + c)^(3/2) - c^(3/2))/9',
        }),
      ],
    },
    {
      skill: 'Find the limits yourself, or split the region',
      families: () => [
        overArea({
          draw: { k: range(1, 6), a: range(2, 5), b: range(1, 4), c: range(1, 4) },
          when: ({ a, b }) => b < a,
          integrand: 'kxy',
          region: ({ a, b, c }) => [
            [0, 0],
            [a, 0],
            [b, c],
          ],
          value: 'kac^2(a + 2b)/24',
        }),
        iterated({
          draw: { k: range(1, 6), a: [1, 2], b: range(1, 6) },
          when: ({ a, b }) => b >= a * a,
          integrand: 'k abs(y - x^2)',
          limits: { x: ['0', 'a'], y: ['0', 'b'] },
          value: 'k(a^5/5 - ba^3/3 + ab^2/2)',
        }),
        overArea({
          draw: { k: range(1, 6), c: range(-3, 3), p: [-2, -1], q: range(1, 3) },
          when: ({ p, q }) => p !== -q,
          integrand: 'ky + c',
          region: 'y^2 ≤ x ≤ (p + q)y - pq',
          value: '(q - p)^3(k(p + q) + 2c)/12',
        }),
      ],
    },
    {
      skill: 'Change variables, with a Jacobian',
      families: () => [
        overArea({
          draw: { k: range(1, 4), n: [1, 2], m: range(1, 3), p: [0, 1], q: [2, 3], c: [1, 2] },
          integrand: 'k(x + y)^ne^(x - my)',
          region: 'p ≤ x + y ≤ q, 0 ≤ x - my ≤ c',
          value: 'k(q^(n + 1) - p^(n + 1))(e^c - 1)/(n + 1)(m + 1)',
        }),
        overArea({
          draw: { k: range(1, 4), m: range(1, 4), p: [1, 2], q: range(2, 4), c: range(2, 4) },
          when: ({ p, q }) => p < q,
          integrand: 'kxy + my^2',
          region: 'p ≤ xy ≤ q, 0 ≤ x ≤ y ≤ cx',
          value: '(q^2 - p^2)(k ln(c) + m(c - 1))/4',
        }),
      ],
    },
  ],
};
