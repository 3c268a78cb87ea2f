/** A fraction in lowest terms, with a positive denominator. */
export interface Rational {
  readonly top: number;
  readonly bottom: number;
}

/** Whole numbers are held in doubles, which is exact up to 2^53. Past that this throws instead of rounding. */
export function whole(value: number): number {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${value} cannot be held exactly.`);
  return value === 0 ? 0 : value;
}

export function gcd(a: number, b: number): number {
  return b === 0 ? Math.abs(a) : gcd(b, a % b);
}

/** By repeated products, since Math.pow may round, and not alike on every engine. */
export function wholePower(base: number, exponent: number): number {
  let result = 1;
  for (let step = 0; step < exponent; step++) result = whole(result * base);
  return result;
}

/** The prime factors in rising order, with repeats. */
export function primeFactors(value: number): number[] {
  const factors: number[] = [];
  let rest = value;
  for (let prime = 2; prime * prime <= rest; prime++) {
    for (; rest % prime === 0; rest /= prime) factors.push(prime);
  }
  return rest > 1 ? [...factors, rest] : factors;
}

export function ratio(top: number, bottom = 1): Rational {
  if (bottom === 1) return { top: whole(top), bottom };
  if (bottom === 0) throw new RangeError('Division by zero.');
  const divisor = gcd(whole(top), whole(bottom)) * Math.sign(bottom);
  return { top: whole(top / divisor), bottom: bottom / divisor };
}

export const plus = (a: Rational, b: Rational): Rational =>
  ratio(whole(a.top * b.bottom) + whole(b.top * a.bottom), a.bottom * b.bottom);
export const times = (a: Rational, b: Rational): Rational => ratio(a.top * b.top, a.bottom * b.bottom);
export const over = (a: Rational, b: Rational): Rational => ratio(a.top * b.bottom, a.bottom * b.top);
export const opposite = (a: Rational): Rational => ratio(-a.top, a.bottom);
export const equal = (a: Rational, b: Rational): boolean => a.top === b.top && a.bottom === b.bottom;
export const decimal = (a: Rational): number => a.top / a.bottom;

/** The largest positive fraction of which each of `values` is a whole multiple. */
export function commonMeasure(values: readonly Rational[]): Rational {
  return values.reduce(
    (a, b) => ratio(gcd(a.top, b.top), (a.bottom * b.bottom) / gcd(a.bottom, b.bottom)),
    ratio(0),
  );
}
