import { Decimal } from 'decimal.js';

import { createEvaluator } from './evaluator';
import { Refusal } from './refusal';

/** The true value lies between these two, which are equal while the arithmetic is exact. */
export interface Bounds {
  low: Decimal;
  high: Decimal;
}

const OUT_OF_REACH = 'These numbers are too large or too small to check: simplify first';
const DIVIDES_BY_ZERO = 'This divides by zero';

const DIGITS = 420;
/** Roots, logarithms and exponentials cost far more a digit. */
const SERIES_DIGITS = 60;
const PI = '3.14159265358979323846264338327950288419716939937510582097494459';
const E = '2.71828182845904523536028747135266249775724709369995957496696762';
/** Bounds closer than this are taken to pin one number down. */
const PINNED = 1e-45;
const MAX_DENOMINATOR = 1e20;
/** e to this power is beyond any answer, yet products of it stay within what a Decimal holds. */
const MAX_LOG = 1e12;

const Down = Decimal.clone({ precision: DIGITS, rounding: Decimal.ROUND_FLOOR });
const Up = Decimal.clone({ precision: DIGITS, rounding: Decimal.ROUND_CEIL });
const SeriesDown = Down.clone({ precision: SERIES_DIGITS });
const SeriesUp = Up.clone({ precision: SERIES_DIGITS });

const exactly = (value: Decimal.Value): Bounds => ({ low: new Down(value), high: new Up(value) });
const truncated = (digits: string): Bounds => ({ low: new Down(digits), high: SeriesUp.mul(digits, 1) });
const reach = ({ low, high }: Bounds): Decimal => Up.max(low.abs(), high.abs());
const negate = ({ low, high }: Bounds): Bounds => ({ low: high.neg(), high: low.neg() });
const add = (x: Bounds, y: Bounds): Bounds => ({ low: Down.add(x.low, y.low), high: Up.add(x.high, y.high) });

/** A rounding residue, such as that of √2×√2−2, counts as zero. */
function signOf(x: Bounds): -1 | 0 | 1 {
  if (x.low.gt(0)) return 1;
  if (x.high.lt(0)) return -1;
  const size = reach(x);
  const underflowed = size.e < -MAX_LOG / 10;
  if (size.lt(PINNED) && !underflowed) return 0;
  throw new Refusal(OUT_OF_REACH);
}

function multiply(x: Bounds, y: Bounds): Bounds {
  const corners = (Rounding: Decimal.Constructor): Decimal[] =>
    [x.low, x.high].flatMap((a) =>
      // An infinite bound stands for a finite number, so zero times it is zero.
      [y.low, y.high].map((b) => (a.isZero() || b.isZero() ? new Rounding(0) : Rounding.mul(a, b))),
    );
  return { low: Down.min(...corners(Down)), high: Up.max(...corners(Up)) };
}

function invert(x: Bounds): Bounds {
  if (signOf(x) === 0) throw new Refusal(DIVIDES_BY_ZERO);
  return { low: Down.div(1, x.high), high: Up.div(1, x.low) };
}

function sqrt(x: Bounds): Bounds {
  if (signOf(x) < 0) throw new Refusal('A negative number has no square root');
  return { low: SeriesDown.sqrt(Down.max(x.low, 0)), high: SeriesUp.sqrt(x.high) };
}

function ln(x: Bounds): Bounds {
  if (signOf(x) <= 0) throw new Refusal('Only a positive number has a logarithm');
  return { low: SeriesDown.ln(x.low), high: SeriesUp.ln(x.high) };
}

function exp({ low, high }: Bounds): Bounds {
  return {
    low: low.lt(-MAX_LOG) ? new Down(0) : SeriesDown.exp(seriesArgument(SeriesDown, low)),
    high: high.gt(MAX_LOG) ? new Up(Infinity) : SeriesUp.exp(seriesArgument(SeriesUp, high)),
  };
}

const seriesArgument = (Rounding: Decimal.Constructor, x: Decimal): Decimal =>
  new Rounding(x).clamp(-MAX_LOG, MAX_LOG).toDecimalPlaces(SERIES_DIGITS);

function powOfPositive(base: Bounds, exponent: Bounds): Bounds {
  const count = exponent.low.abs();
  const isWhole = exponent.low.eq(exponent.high) && count.isInteger();
  const baseDigits = Math.max(Math.abs(base.low.e), Math.abs(base.high.e)) + 1;
  if (!(isWhole && count.toNumber() * baseDigits < 10 * DIGITS)) return exp(multiply(exponent, ln(base)));
  const product = { low: Down.pow(base.low, count), high: Up.pow(base.high, count) };
  return exponent.low.isNegative() ? invert(product) : product;
}

function pow(base: Bounds, exponent: Bounds): Bounds {
  const sign = signOf(base);
  if (sign > 0) return powOfPositive(base, exponent);
  if (sign === 0) {
    if (signOf(exponent) === 0) throw new Refusal('0 to the power 0 has no value');
    if (signOf(exponent) < 0) throw new Refusal(DIVIDES_BY_ZERO);
    if (reach(base).isZero()) return base;
    const { high } = powOfPositive(exactly(reach(base)), exponent);
    return { low: high.neg(), high };
  }
  if (!isPinned(exponent)) throw new Refusal(OUT_OF_REACH);
  // An odd root of a negative number is real: (−8)^(1/3) is −2.
  const [numerator, denominator] = fractionIn(exponent) ?? [];
  if (!numerator || !denominator || isEven(denominator)) {
    throw new Refusal('This power of a negative number is not a real number');
  }
  const size = powOfPositive(negate(base), exponent);
  return isEven(numerator) ? size : negate(size);
}

const isEven = (whole: Decimal): boolean => whole.mod(2).isZero();

const isPinned = (x: Bounds): boolean => Up.sub(x.high, x.low).lt(PINNED) && reach(x).e < DIGITS;

/** The numerator and denominator of the fraction that the bounds pin down, if they do. */
export function fractionIn(x: Bounds): Decimal[] | undefined {
  if (!isPinned(x)) return undefined;
  // Not in `Down`: there x−x is −0, on which decimal.js's toFraction never returns.
  const fraction = new Up(x.low).toDecimalPlaces(2 * SERIES_DIGITS).toFraction(MAX_DENOMINATOR);
  const [numerator, denominator] = fraction as [Decimal, Decimal];
  const fits = Down.mul(x.low, denominator).lte(numerator) && Up.mul(x.high, denominator).gte(numerator);
  return fits ? fraction : undefined;
}

/** Whether x is within `tolerance` of `target`. Refuses if the bounds are too wide to tell. */
export function liesWithin(x: Bounds, target: number, tolerance: number): boolean {
  const least = Down.sub(target, tolerance);
  const most = Up.add(target, tolerance);
  if (x.high.lt(least) || x.low.gt(most)) return false;
  if (x.low.gte(least) && x.high.lte(most)) return true;
  throw new Refusal(OUT_OF_REACH);
}

/** Evaluates in long decimals rounded outwards, and refuses whatever has no real value. */
export const bound = createEvaluator<Bounds>({
  integer: exactly,
  pi: truncated(PI),
  e: truncated(E),
  unaryMinus: negate,
  add,
  subtract: (x, y) => add(x, negate(y)),
  multiply,
  divide: (x, y) => multiply(x, invert(y)),
  pow,
  sqrt,
  ln,
});
