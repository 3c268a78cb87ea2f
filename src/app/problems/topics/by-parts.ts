import { range, signed, type Topic } from '../family';
import { integralOf, iterated, single } from '../integral-families';

export const byParts: Topic = {
  name: 'Integration by parts',
  example: () => integralOf('xe^x', { x: ['0', '1'] }),
  levels: [
    {
      skill: 'One round with eˣ',
      families: () => [
        single({
          draw: { a: range(1, 7), b: range(-6, 6), q: range(1, 3) },
          integrand: '(ax + b)e^x',
          x: ['0', 'q'],
          antiderivative: '(ax + b - a)e^x',
        }),
        single({
          draw: { a: range(1, 7), b: signed(4), q: [1, 2] },
          integrand: 'axe^x + b',
          x: ['0', 'q'],
          antiderivative: 'a(x - 1)e^x + bx',
        }),
      ],
    },
    {
      skill: 'One round with a sine or a cosine',
      families: () => [
        single({
          draw: { a: range(1, 9), b: range(-4, 4), β: ['π/2', 'π'] },
          integrand: '(ax + b)sin(x)',
          x: ['0', 'β'],
          antiderivative: 'a sin(x) - (ax + b)cos(x)',
        }),
        single({
          draw: { a: range(1, 9), b: range(-4, 4), β: ['π/2', '3π/2'] },
          integrand: '(ax + b)cos(x)',
          x: ['0', 'β'],
          antiderivative: '(ax + b)sin(x) + a cos(x)',
        }),
      ],
    },
    {
      skill: 'Differentiate the logarithm',
      families: () => [
        single({
          draw: { k: range(1, 12), n: range(0, 3), q: ['2', '3', '4', 'e', 'e^2'] },
          integrand: 'kx^n ln(x)',
          x: ['1', 'q'],
          antiderivative: 'kx^(n + 1)((n + 1)ln(x) - 1)/(n + 1)^2',
        }),
        single({
          draw: { k: range(1, 6), b: signed(4), h: range(2, 5) },
          integrand: 'k ln(x + b)',
          x: ['1 - b', 'h - b'],
          antiderivative: 'k((x + b)ln(x + b) - x)',
        }),
      ],
    },
    {
      skill: 'An inner factor',
      families: () => [
        single({
          draw: { a: range(1, 4), b: range(-3, 3), c: [-3, -2, -1, 2, 3], q: [1, 2] },
          integrand: '(ax + b)e^(cx)',
          x: ['0', 'q'],
          antiderivative: '(c(ax + b) - a)e^(cx)/c^2',
        }),
        single({
          draw: { k: range(1, 9), c: range(2, 4), β: ['π/6', 'π/4', 'π/3', 'π'] },
          integrand: 'kx sin(cx)',
          x: ['0', 'β/c'],
          antiderivative: 'k(sin(cx) - cx cos(cx))/c^2',
        }),
        single({
          draw: { k: range(1, 9), c: range(2, 4), β: ['π/6', 'π/3', 'π/2', 'π'] },
          integrand: 'kx cos(cx)',
          x: ['0', 'β/c'],
          antiderivative: 'k(cos(cx) + cx sin(cx))/c^2',
        }),
      ],
    },
    {
      skill: 'A logarithm against a sum or a negative power',
      families: () => [
        single({
          draw: { a: range(1, 6), b: signed(5), q: ['2', '3', '4', 'e'] },
          integrand: '(ax + b)ln(x)',
          x: ['1', 'q'],
          antiderivative: '(ax^2/2 + bx)ln(x) - ax^2/4 - bx',
        }),
        single({
          draw: { k: range(1, 9), n: [2, 3], q: ['2', '3', '4', 'e'] },
          integrand: 'k ln(x)/x^n',
          x: ['1', 'q'],
          antiderivative: '-k(1 + (n - 1)ln(x))/(n - 1)^2x^(n - 1)',
        }),
        single({
          draw: { k: range(1, 9), q: ['4', '9', 'e^2', 'e^4'] },
          integrand: 'k ln(x)/√x',
          x: ['1', 'q'],
          antiderivative: '2ke^(ln(x)/2)(ln(x) - 2)',
        }),
      ],
    },
    {
      skill: 'Two rounds',
      families: () => [
        single({
          draw: { a: range(1, 3), b: range(-3, 3), c: range(-3, 3), q: [1, 2] },
          integrand: '(ax^2 + bx + c)e^x',
          x: ['0', 'q'],
          antiderivative: '(ax^2 + (b - 2a)x + c - b + 2a)e^x',
        }),
        single({
          draw: { a: range(1, 5), b: range(-5, 5), β: ['π/2', 'π'] },
          integrand: '(ax^2 + bx)sin(x)',
          x: ['0', 'β'],
          antiderivative: '(2ax + b)sin(x) + (2a - ax^2 - bx)cos(x)',
        }),
        single({
          draw: { a: range(1, 5), b: range(-5, 5), β: ['π/2', '3π/2'] },
          integrand: '(ax^2 + b)cos(x)',
          x: ['0', 'β'],
          antiderivative: '(ax^2 + b - 2a)sin(x) + 2ax cos(x)',
        }),
      ],
    },
    {
      skill: 'An arctangent, or a squared logarithm',
      families: () => [
        single({
          draw: { a: range(0, 8), b: range(-6, 6), q: ['1', '√3'] },
          when: ({ a, b, q }) => q === '1' || a * b === 0,
          integrand: '(ax + b)arctan(x)',
          x: ['0', 'q'],
          antiderivative: '(a(x^2 + 1)/2 + bx)arctan(x) - ax/2 - b ln(x^2 + 1)/2',
        }),
        single({
          draw: { k: range(1, 12), n: range(1, 3), q: ['2', 'e', 'e^2'] },
          integrand: 'kx^(n - 1)ln(x)^2',
          x: ['1', 'q'],
          antiderivative: 'kx^n(n^2 ln(x)^2 - 2n ln(x) + 2)/n^3',
        }),
      ],
    },
    {
      skill: 'The integral comes back',
      families: () => [
        single({
          draw: { k: range(1, 5), a: signed(3), b: range(1, 3), β: ['π/2', 'π'] },
          integrand: 'ke^(ax)sin(bx)',
          x: ['0', 'β'],
          antiderivative: 'ke^(ax)(a sin(bx) - b cos(bx))/(a^2 + b^2)',
        }),
        single({
          draw: { k: range(1, 5), a: signed(3), b: range(1, 3), β: ['π/2', 'π'] },
          integrand: 'ke^(ax)cos(bx)',
          x: ['0', 'β'],
          antiderivative: 'ke^(ax)(a cos(bx) + b sin(bx))/(a^2 + b^2)',
        }),
      ],
    },
    {
      skill: 'Substitute first, then go by parts',
      families: () => [
        single({
          draw: { a: range(0, 4), b: range(-4, 4), q: range(1, 3) },
          integrand: '(a√x + b)e^√x',
          x: ['0', 'q^2'],
          antiderivative: '2(ax + (b - 2a)(√x - 1))e^√x',
        }),
        single({
          draw: { a: range(1, 4), b: range(-3, 3), c: signed(2), q: [1, 2] },
          integrand: '(ax^3 + bx)e^(cx^2)',
          x: ['0', 'q'],
          antiderivative: '(c(ax^2 + b) - a)e^(cx^2)/2c^2',
        }),
        iterated({
          draw: { k: range(1, 9), β: ['π/6', 'π/4', 'π/3', 'π/2', 'π'] },
          integrand: 'k sin(√x)',
          limits: { x: ['0', '{β^2}'] },
          value: '2k(sin(β) - β cos(β))',
        }),
      ],
    },
    {
      skill: 'Three rounds, or parts on an integral that comes back',
      families: () => [
        iterated({
          draw: { a: range(1, 4), b: signed(6), c: range(1, 3) },
          integrand: '(ax^3 + bx)sin(cx)',
          limits: { x: ['0', 'π/2c'] },
          value: '3a(π^2 - 8)/4c^4 + b/c^2',
        }),
        single({
          draw: { a: range(1, 6), b: range(-5, 5), β: ['π/2', 'π'] },
          integrand: '(ax + b)e^x sin(x)',
          x: ['0', 'β'],
          antiderivative: 'e^x((ax + b)(sin(x) - cos(x)) + a cos(x))/2',
        }),
      ],
    },
  ],
};
