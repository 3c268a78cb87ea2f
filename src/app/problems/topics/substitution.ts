import { ACUTE, coprime, range, signed, type Topic } from '../family';
import { integralOf, iterated, single } from '../integral-families';

export const substitution: Topic = {
  name: 'Integration by substitution',
  example: () => integralOf('2x(x^2 + 1)^3', { x: ['0', '1'] }),
  levels: [
    {
      skill: 'A shift, u = x + b',
      families: () => [
        single({
          draw: { k: range(1, 9), b: signed(5), n: range(2, 4), h: range(1, 3) },
          when: ({ n, h }) => h < 3 || n === 2,
          integrand: 'k(x + b)^n',
          x: ['-b', 'h - b'],
          antiderivative: 'k(x + b)^(n + 1)/(n + 1)',
        }),
        single({
          draw: { k: range(1, 9), b: signed(5), h: range(2, 5) },
          integrand: 'k/(x + b)^2',
          x: ['1 - b', 'h - b'],
          antiderivative: '-k/(x + b)',
        }),
      ],
    },
    {
      skill: 'A linear inside, u = ax + b',
      families: () => [
        single({
          draw: { k: range(1, 8), a: range(2, 5), b: signed(3), n: range(2, 4) },
          when: ({ a, b }) => coprime(a, b) && a + b <= 4,
          integrand: 'k(ax + b)^n',
          x: ['0', '1'],
          antiderivative: 'k(ax + b)^(n + 1)/a(n + 1)',
        }),
        single({
          draw: { k: range(1, 6), a: range(2, 4), b: range(1, 3), n: [2, 3], q: [1, 2] },
          when: ({ a, b, n, q }) => coprime(a, b) && (n === 2 || q === 1),
          integrand: 'k/(ax + b)^n',
          x: ['0', 'q'],
          antiderivative: '-k/a(n - 1)(ax + b)^(n - 1)',
        }),
      ],
    },
    {
      skill: 'Logarithms and roots of a linear inside',
      families: () => [
        single({
          draw: { k: range(1, 6), a: range(2, 5), b: range(1, 5), q: range(1, 4) },
          when: ({ a, b }) => coprime(a, b),
          integrand: 'k/(ax + b)',
          x: ['0', 'q'],
          antiderivative: 'k ln(ax + b)/a',
        }),
        single({
          draw: { k: range(1, 6), a: range(2, 5), b: [1, 4, 9], q: range(1, 4) },
          when: ({ a, b }) => coprime(a, b),
          integrand: 'k/√(ax + b)',
          x: ['0', 'q'],
          antiderivative: '2k√(ax + b)/a',
        }),
      ],
    },
    {
      skill: 'Spot the derivative of x² + b',
      families: () => [
        single({
          draw: { k: range(1, 6), b: signed(3), n: [2, 3], q: [1, 2] },
          when: ({ b, q }) => q * q + b <= 5,
          integrand: 'kx(x^2 + b)^n',
          x: ['0', 'q'],
          antiderivative: 'k(x^2 + b)^(n + 1)/2(n + 1)',
        }),
        single({
          draw: { k: range(1, 6), b: range(1, 6), p: range(0, 2), q: range(1, 4) },
          when: ({ p, q }) => p < q,
          integrand: 'kx/(x^2 + b)',
          x: ['p', 'q'],
          antiderivative: 'k ln(x^2 + b)/2',
        }),
      ],
    },
    {
      skill: 'Spot a derivative beside a root or an exponential',
      families: () => [
        single({
          draw: { k: range(1, 6), b: range(1, 9), q: range(1, 4) },
          integrand: 'kx√(x^2 + b)',
          x: ['0', 'q'],
          antiderivative: 'k(x^2 + b)^(3/2)/3',
        }),
        single({
          draw: { k: range(1, 6), a: signed(3), n: [2, 3], q: [1, 2] },
          when: ({ a, n, q }) => q === 1 || Math.abs(a) + n <= 4,
          integrand: 'kx^(n - 1)e^(ax^n)',
          x: ['0', 'q'],
          antiderivative: 'ke^(ax^n)/an',
        }),
        single({
          draw: { k: range(1, 6), b: range(1, 9), q: [1, 2] },
          integrand: 'kx^2/√(x^3 + b)',
          x: ['0', 'q'],
          antiderivative: '2k√(x^3 + b)/3',
        }),
      ],
    },
    {
      skill: 'Substitute for a sine or a logarithm',
      families: () => [
        single({
          draw: { k: range(1, 6), a: range(1, 4), b: range(1, 5), β: ['π/6', 'π/2'] },
          when: ({ a, b }) => coprime(a, b),
          integrand: 'k cos(x)/(b + a sin(x))',
          x: ['0', 'β'],
          antiderivative: 'k ln(b + a sin(x))/a',
        }),
        single({
          draw: { k: range(1, 6), b: range(0, 3), n: [2, 3], q: range(1, 3) },
          when: ({ b, q }) => b + q <= 5,
          integrand: 'k(b + ln(x))^n/x',
          x: ['1', 'e^q'],
          antiderivative: 'k(b + ln(x))^(n + 1)/(n + 1)',
        }),
        single({
          draw: { k: range(1, 6), a: signed(2), β: ['π/6', 'π/2'] },
          integrand: 'ke^(a sin(x))cos(x)',
          x: ['0', 'β'],
          antiderivative: 'ke^(a sin(x))/a',
        }),
      ],
    },
    {
      skill: 'Rewrite the leftover x in terms of u',
      families: () => [
        single({
          draw: { a: range(1, 3), c: range(-3, 3), b: signed(4), p: range(0, 2), q: range(1, 3) },
          when: ({ a, c, b, p, q }) => p < q && c !== a * b && (c === 0 || coprime(a, c)),
          integrand: '(ax + c)√(x + b)',
          x: ['p^2 - b', 'q^2 - b'],
          antiderivative: '2a(x + b)^(5/2)/5 + 2(c - ab)(x + b)^(3/2)/3',
        }),
        single({
          draw: { a: range(1, 3), c: range(-3, 3), b: signed(4), p: [1, 2], q: range(2, 4) },
          when: ({ a, c, b, p, q }) => p < q && c !== a * b,
          integrand: '(ax + c)/√(x + b)',
          x: ['p^2 - b', 'q^2 - b'],
          antiderivative: '2a(x + b)^(3/2)/3 + 2(c - ab)√(x + b)',
        }),
      ],
    },
    {
      skill: 'Substitute, then divide',
      families: () => [
        single({
          draw: { k: range(1, 5), b: range(1, 5), p: range(0, 2), q: range(1, 5) },
          when: ({ p, q }) => p < q,
          integrand: 'k/(b + √x)',
          x: ['p^2', 'q^2'],
          antiderivative: '2k(√x - b ln(b + √x))',
        }),
        single({
          draw: { k: range(1, 5), b: range(1, 5), q: range(2, 7) },
          integrand: 'ke^(2x)/(e^x + b)',
          x: ['0', 'ln(q)'],
          antiderivative: 'k(e^x - b ln(e^x + b))',
        }),
      ],
    },
    {
      skill: 'A sine substitution, x = a sin t',
      families: () => [
        single({
          draw: { k: range(1, 8), a: range(1, 6), β: ACUTE },
          integrand: 'k√(a^2 - x^2)',
          x: ['0', '{a sin(β)}'],
          antiderivative: 'k(a^2 arcsin(x/a) + x√(a^2 - x^2))/2',
        }),
        single({
          draw: { k: range(1, 8), a: range(1, 6), β: ACUTE },
          integrand: 'kx^2/√(a^2 - x^2)',
          x: ['0', '{a sin(β)}'],
          antiderivative: 'k(a^2 arcsin(x/a) - x√(a^2 - x^2))/2',
        }),
      ],
    },
    {
      skill: 'A tangent substitution, after completing the square',
      families: () => [
        iterated({
          draw: { k: range(1, 4), c: signed(5), b: signed(3), a: range(1, 3), β: ['π/4', 'π/3'] },
          when: ({ k, c, b }) => c !== k * b,
          integrand: '(kx + c)/(x^2 + 2bx + b^2 + a^2)',
          limits: { x: ['-b', '{a tan(β) - b}'] },
          value: '(c - kb)β/a - k ln(cos(β))',
        }),
        single({
          draw: { k: range(1, 12), a: range(1, 3), β: ACUTE },
          integrand: 'k/(x^2 + a^2)^2',
          x: ['0', '{a tan(β)}'],
          antiderivative: 'k(arctan(x/a) + ax/(x^2 + a^2))/2a^3',
        }),
      ],
    },
  ],
};
