import { ACUTE, QUARTER_HALF_WHOLE, range, signed, type Topic } from '../family';
import { integralOf, iterated, overArea } from '../integral-families';

/** The conditions that cut a disc down to the angles from 0 to β. */
const SECTORS: Readonly<Record<string, string>> = {
  'π/4': ', 0 ≤ y ≤ x',
  'π/2': ', x ≥ 0, y ≥ 0',
  π: ', y ≥ 0',
  '2π': '',
};
const sectorOf =
  (disc: string) =>
  ({ β }: { β: string }): string =>
    disc + SECTORS[β];

export const polar: Topic = {
  name: 'Polar double integrals',
  example: () => integralOf('r', { θ: ['0', 'π'], r: ['0', '2'] }),
  levels: [
    {
      skill: 'A sector, already in polar form',
      families: () => [
        iterated({
          draw: { k: range(1, 9), a: range(1, 6), β: ['π/4', 'π/3', 'π/2', 'π', '2π'] },
          integrand: 'kr',
          limits: { θ: ['0', 'β'], r: ['0', 'a'] },
          value: 'kβa^2/2',
        }),
        iterated({
          draw: { k: range(1, 6), a: range(1, 5), α: ['π/6', 'π/4', 'π/3'], β: ['π/2', 'π'] },
          integrand: 'kr',
          limits: { r: ['0', 'a'], θ: ['α', 'β'] },
          value: 'k(β - α)a^2/2',
        }),
      ],
    },
    {
      skill: 'A ring and a power of r',
      families: () => [
        iterated({
          draw: { k: range(1, 6), n: range(1, 3), p: [1, 2], q: range(2, 4), β: ['π/3', 'π/2', 'π', '2π'] },
          when: ({ n, p, q }) => p < q && (q < 4 || n < 3),
          integrand: 'kr^n',
          limits: { θ: ['0', 'β'], r: ['p', 'q'] },
          value: 'kβ(q^(n + 1) - p^(n + 1))/(n + 1)',
        }),
        iterated({
          draw: { k: range(1, 4), c: signed(4), p: [1, 2], q: [2, 3], β: QUARTER_HALF_WHOLE },
          when: ({ p, q }) => p < q,
          integrand: 'kr^2 + cr',
          limits: { θ: ['0', 'β'], r: ['p', 'q'] },
          value: 'β(k(q^3 - p^3)/3 + c(q^2 - p^2)/2)',
        }),
      ],
    },
    {
      skill: 'A factor that depends on the angle',
      families: () => [
        iterated({
          draw: { k: range(1, 6), n: range(1, 3), a: range(1, 3), β: ['π/4', 'π/3', 'π/2', '2π/3', 'π'] },
          integrand: 'kr^n sin(θ)',
          limits: { θ: ['0', 'β'], r: ['0', 'a'] },
          value: 'ka^(n + 1)(1 - cos(β))/(n + 1)',
        }),
        iterated({
          draw: { k: range(1, 4), c: signed(4), a: range(1, 3), β: ['π/6', 'π/2'] },
          integrand: 'r(k + c cos(θ))',
          limits: { θ: ['0', 'β'], r: ['0', 'a'] },
          value: 'a^2(kβ + c sin(β))/2',
        }),
      ],
    },
    {
      skill: 'Convert x² + y², and supply the r',
      families: () => [
        overArea({
          draw: { k: range(1, 5), c: range(-4, 4), a: range(1, 3), β: QUARTER_HALF_WHOLE },
          integrand: 'kx^2 + ky^2 + c',
          region: sectorOf('x^2 + y^2 ≤ a^2'),
          value: 'βa^2(ka^2 + 2c)/4',
        }),
        overArea({
          draw: { k: range(1, 9), a: range(1, 4), β: QUARTER_HALF_WHOLE },
          integrand: 'k√(x^2 + y^2)',
          region: sectorOf('x^2 + y^2 ≤ a^2'),
          value: 'kβa^3/3',
        }),
      ],
    },
    {
      skill: 'Convert x and y separately',
      families: () => [
        overArea({
          draw: { k: range(1, 5), c: signed(5), p: [1, 2], q: [2, 3], β: ['π/4', 'π/2', 'π'] },
          when: ({ p, q }) => p < q,
          integrand: 'kx + cy',
          region: sectorOf('p^2 ≤ x^2 + y^2 ≤ q^2'),
          value: '(q^3 - p^3)(k sin(β) + c(1 - cos(β)))/3',
        }),
        overArea({
          draw: { k: range(1, 6), c: range(0, 5), a: range(1, 3), β: QUARTER_HALF_WHOLE },
          when: ({ k, c }) => k !== c,
          integrand: 'kx^2 + cy^2',
          region: sectorOf('x^2 + y^2 ≤ a^2'),
          value: '(k + c)βa^4/8',
        }),
      ],
    },
    {
      skill: 'A substitution in r',
      families: () => [
        overArea({
          draw: { k: range(1, 6), c: [1, 2], m: range(1, 4), β: QUARTER_HALF_WHOLE },
          integrand: 'ke^(-c(x^2 + y^2))',
          region: sectorOf('x^2 + y^2 ≤ m'),
          value: 'kβ(1 - e^(-cm))/2c',
        }),
        overArea({
          draw: { k: range(1, 5), c: range(1, 4), a: range(1, 3), β: QUARTER_HALF_WHOLE },
          integrand: 'k/(x^2 + y^2 + c)',
          region: sectorOf('x^2 + y^2 ≤ a^2'),
          value: 'kβ ln((a^2 + c)/c)/2',
        }),
        overArea({
          draw: { k: range(1, 6), a: range(2, 4), m: [1, 3, 4, 5, 7, 8], β: ['π', '2π'] },
          when: ({ a, m }) => m < a * a,
          integrand: 'k√(a^2 - x^2 - y^2)',
          region: sectorOf('x^2 + y^2 ≤ m'),
          value: 'kβ(a^3 - (a^2 - m)^(3/2))/3',
        }),
      ],
    },
    {
      skill: 'Read the sector from Cartesian limits',
      families: () => [
        iterated({
          draw: { k: range(1, 5), c: range(-4, 4), a: range(1, 4), m: ['1/√3', '1', '√3'] },
          integrand: 'k√(x^2 + y^2) + cx',
          limits: { y: ['0', '{a sin(arctan(m))}'], x: ['y/m', '√(a^2 - y^2)'] },
          value: 'a^3(k arctan(m) + c sin(arctan(m)))/3',
        }),
        iterated({
          draw: { k: range(1, 9), n: [2, 3, 4], a: range(1, 3) },
          integrand: 'k(x^2 + y^2)^(n/2)',
          limits: { x: ['-a', 'a'], y: ['0', '√(a^2 - x^2)'] },
          value: 'kπa^(n + 2)/(n + 2)',
        }),
      ],
    },
    {
      skill: 'A radius that depends on θ',
      families: () => [
        iterated({
          draw: { k: range(1, 4), a: range(1, 5), b: signed(4), β: ['π/3', 'π/2', '2π/3'] },
          when: ({ a, b }) => Math.abs(b) <= a,
          integrand: 'kr',
          limits: { θ: ['0', 'β'], r: ['0', 'a + b cos(θ)'] },
          value: 'k((4a^2 + 2b^2)β + 8ab sin(β) + b^2 sin(2β))/8',
        }),
        iterated({
          draw: { k: range(1, 6), a: range(1, 4), n: [2, 3] },
          integrand: 'kr^2',
          limits: { θ: ['0', 'π/n'], r: ['0', 'a sin(nθ)'] },
          value: '4ka^3/9n',
        }),
      ],
    },
    {
      skill: 'A circle off the origin',
      families: () => [
        overArea({
          draw: { k: range(1, 6), c: range(-4, 4), a: range(1, 4) },
          integrand: 'k√(x^2 + y^2) + cy',
          region: 'x^2 + y^2 ≤ ax, y ≥ 0',
          value: 'a^3(8k + 3c)/36',
        }),
        overArea({
          draw: { k: range(1, 5), c: range(-4, 4), a: range(1, 3) },
          integrand: 'kx^2 + ky^2 + cy',
          region: 'x^2 + y^2 ≤ 2ay',
          value: 'πa^3(3ka + 2c)/2',
        }),
      ],
    },
    {
      skill: 'Find where two curves cross',
      families: () => [
        overArea({
          draw: { k: range(1, 6), c: range(-4, 4), a: range(1, 3), β: ['π/4', 'π/3'] },
          integrand: 'k + c/√(x^2 + y^2)',
          region: '{4a^2cos(β)^2} ≤ x^2 + y^2 ≤ 2ax',
          value: 'ka^2(sin(2β) - 2β cos(2β)) + 4ac(sin(β) - β cos(β))',
        }),
        overArea({
          draw: { k: range(1, 9), a: [2, 4, 6, 8], β: ACUTE },
          integrand: 'k/(x^2 + y^2)^(3/2)',
          region: 'x^2 + y^2 ≤ a^2, x ≥ {a cos(β)}',
          value: '2k(tan(β) - β)/a',
        }),
      ],
    },
  ],
};
