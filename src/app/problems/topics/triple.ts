import { ACUTE, QUARTER_HALF_WHOLE, range, signed, type Topic } from '../family';
import { integralOf, iterated, overSolid } from '../integral-families';

/** The inside of the cone at the angle γ from the z-axis. */
const CONE = 'z ≥ √({1/tan(γ)^2}(x^2 + y^2))';

export const triple: Topic = {
  name: 'Triple and spherical integrals',
  example: () => integralOf('xyz', { x: ['0', '1'], y: ['0', '1'], z: ['0', '2'] }),
  levels: [
    {
      skill: 'One variable over a box',
      families: () => [
        iterated({
          draw: { k: range(1, 6), a: range(1, 3), b: range(1, 4), c: range(1, 4) },
          integrand: 'kx',
          limits: { x: ['0', 'a'], y: ['0', 'b'], z: ['0', 'c'] },
          value: 'ka^2bc/2',
        }),
        iterated({
          draw: { k: range(1, 6), a: range(1, 3), b: range(1, 3), c: range(1, 3) },
          integrand: 'kz^2',
          limits: { x: ['0', 'a'], y: ['0', 'b'], z: ['0', 'c'] },
          value: 'kabc^3/3',
        }),
      ],
    },
    {
      skill: 'A product over a box',
      families: () => [
        iterated({
          draw: { k: range(1, 8), n: [1, 2], a: range(1, 3), b: [1, 2], c: range(1, 3) },
          integrand: 'kxy^nz',
          limits: { x: ['0', 'a'], y: ['0', 'b'], z: ['0', 'c'] },
          value: 'ka^2b^(n + 1)c^2/4(n + 1)',
        }),
        iterated({
          draw: { k: range(1, 8), a: range(1, 3), b: [1, 2], c: [1, 2] },
          integrand: 'kxye^z',
          limits: { x: ['0', 'a'], y: ['0', 'b'], z: ['0', 'c'] },
          value: 'ka^2b^2(e^c - 1)/4',
        }),
      ],
    },
    {
      skill: 'A sum over a box',
      families: () => [
        iterated({
          draw: { k: range(1, 4), m: signed(4), a: range(1, 3), b: [1, 2], c: range(1, 3) },
          integrand: 'kx + myz',
          limits: { x: ['0', 'a'], y: ['0', 'b'], z: ['0', 'c'] },
          value: 'abc(2ka + mbc)/4',
        }),
        iterated({
          draw: { k: range(1, 4), m: signed(4), a: range(1, 3), b: [1, 2], c: [1, 2] },
          integrand: 'kx^2 + mz',
          limits: { z: ['0', 'c'], y: ['0', 'b'], x: ['0', 'a'] },
          value: 'abc(ka^2/3 + mc/2)',
        }),
      ],
    },
    {
      skill: 'Cylindrical form, with a sloping top or floor',
      families: () => [
        iterated({
          draw: { k: range(1, 4), n: [1, 2], a: range(1, 3), h: range(1, 9), β: QUARTER_HALF_WHOLE },
          when: ({ n, a, h }) => h >= (n === 1 ? a : a * a),
          integrand: 'kr',
          limits: { θ: ['0', 'β'], r: ['0', 'a'], z: ['0', 'h - r^n'] },
          value: 'kβ(ha^2/2 - a^(n + 2)/(n + 2))',
        }),
        iterated({
          draw: { k: range(1, 6), a: range(1, 3), h: range(1, 4), β: QUARTER_HALF_WHOLE },
          when: ({ a, h }) => h >= a,
          integrand: 'krz',
          limits: { θ: ['0', 'β'], r: ['0', 'a'], z: ['r', 'h'] },
          value: 'kβa^2(2h^2 - a^2)/8',
        }),
      ],
    },
    {
      skill: 'Spherical form, with the limits given',
      families: () => [
        iterated({
          draw: {
            k: range(1, 5),
            n: range(2, 4),
            a: range(1, 3),
            γ: ['π/4', 'π/3', 'π/2', '2π/3', 'π'],
            β: QUARTER_HALF_WHOLE,
          },
          integrand: 'kρ^n sin(φ)',
          limits: { θ: ['0', 'β'], φ: ['0', 'γ'], ρ: ['0', 'a'] },
          value: 'kβ(1 - cos(γ))a^(n + 1)/(n + 1)',
        }),
        iterated({
          draw: { k: range(1, 5), a: range(1, 3), γ: ['π/6', 'π/4', 'π/3', 'π/2'], β: QUARTER_HALF_WHOLE },
          integrand: 'kρ^3 sin(φ)cos(φ)',
          limits: { θ: ['0', 'β'], φ: ['0', 'γ'], ρ: ['0', 'a'] },
          value: 'kβa^4 sin(γ)^2/8',
        }),
      ],
    },
    {
      skill: 'Limits nested in limits',
      families: () => [
        iterated({
          draw: { k: range(1, 6), c: range(-5, 5), m: [1, 2], a: [1, 2] },
          integrand: 'kx + cy',
          limits: { x: ['0', 'a'], y: ['0', 'mx'], z: ['0', 'x + y'] },
          value: 'ma^4(6k + 3(k + c)m + 2cm^2)/24',
        }),
        iterated({
          draw: { k: range(1, 9), c: range(-3, 3), a: range(1, 3) },
          integrand: 'kx + c',
          limits: { x: ['0', 'a'], y: ['0', 'a - x'], z: ['0', 'a - x - y'] },
          value: 'ka^4/24 + ca^3/6',
        }),
      ],
    },
    {
      skill: 'Convert a ball or a shell',
      families: () => [
        overSolid({
          draw: { k: range(1, 6), c: range(-4, 4), a: range(1, 3) },
          integrand: 'k(x^2 + y^2 + z^2) + c',
          region: 'x^2 + y^2 + z^2 ≤ a^2',
          value: '4πa^3(3ka^2 + 5c)/15',
        }),
        overSolid({
          draw: { k: range(1, 6), c: range(-4, 4), p: [1, 2], q: [2, 3] },
          when: ({ p, q }) => p < q,
          integrand: 'kz + c',
          region: 'p^2 ≤ x^2 + y^2 + z^2 ≤ q^2, z ≥ 0',
          value: 'π(k(q^4 - p^4)/4 + 2c(q^3 - p^3)/3)',
        }),
      ],
    },
    {
      skill: 'Choose cylindrical coordinates for a bowl or a cone',
      families: () => [
        overSolid({
          draw: { k: range(1, 5), c: range(-4, 4), h: range(1, 4) },
          integrand: 'k(x^2 + y^2) + cz',
          region: 'x^2 + y^2 ≤ z ≤ h',
          value: 'πh^3(k + 2c)/6',
        }),
        overSolid({
          draw: { k: range(1, 5), c: range(-4, 4), h: range(1, 3) },
          integrand: 'kz + c√(x^2 + y^2)',
          region: '√(x^2 + y^2) ≤ z ≤ h',
          value: 'πh^4(3k + 2c)/12',
        }),
        overSolid({
          draw: { k: range(1, 6), c: range(-3, 3), h: range(1, 4) },
          integrand: 'kz + c',
          region: '0 ≤ z ≤ h - x^2 - y^2',
          value: 'πh^2(kh + 3c)/6',
        }),
      ],
    },
    {
      skill: 'A ball cut by a cone',
      families: () => [
        overSolid({
          draw: { k: range(1, 6), c: signed(4), a: range(1, 3), γ: ACUTE },
          integrand: 'kz + c',
          region: `x^2 + y^2 + z^2 ≤ a^2, ${CONE}`,
          value: 'πa^3(3ka sin(γ)^2 + 8c(1 - cos(γ)))/12',
        }),
        overSolid({
          draw: { k: range(1, 8), a: range(1, 3), γ: ACUTE },
          integrand: 'k√(x^2 + y^2 + z^2)',
          region: `x^2 + y^2 + z^2 ≤ a^2, ${CONE}`,
          value: 'kπa^4(1 - cos(γ))/2',
        }),
      ],
    },
    {
      skill: 'A radius that depends on φ',
      families: () => [
        overSolid({
          draw: { k: range(1, 6), c: range(-4, 4), a: range(1, 3) },
          integrand: 'k√(x^2 + y^2 + z^2) + cz',
          region: 'x^2 + y^2 + z^2 ≤ az',
          value: 'πa^4(6k + 5c)/60',
        }),
        overSolid({
          draw: { k: range(1, 9), a: range(2, 6), h: range(1, 4) },
          when: ({ a, h }) => h < a,
          integrand: 'k/√(x^2 + y^2 + z^2)',
          region: 'x^2 + y^2 + z^2 ≤ a^2, z ≥ h',
          value: 'πk(a - h)^2',
        }),
        overSolid({
          draw: { k: range(1, 6), a: range(2, 4), h: range(1, 3) },
          when: ({ a, h }) => h < a,
          integrand: 'kz/(x^2 + y^2 + z^2)',
          region: 'x^2 + y^2 + z^2 ≤ a^2, z ≥ h',
          value: 'πk((a^2 - h^2)/2 - h^2 ln(a/h))',
        }),
      ],
    },
  ],
};
