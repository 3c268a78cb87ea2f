import { createEvaluator } from './evaluator';

/** A double, and how far from it the true value can lie. NaN or infinity in either means "can't tell". */
export interface Estimate {
  value: number;
  error: number;
}

const UNKNOWN: Estimate = { value: NaN, error: NaN };
/** Covers whatever an underflow loses. */
const TINY = 1e-300;

const rounded = (value: number, carried: number): Estimate => ({
  value,
  error: carried + 2 * Number.EPSILON * Math.abs(value) + TINY,
});

/** The error as a share of the smallest size that x can have, or NaN if x comes near zero. */
const spread = ({ value, error }: Estimate): number =>
  Math.abs(value) > 2 * error ? error / (Math.abs(value) - error) : NaN;

function pow(base: Estimate, exponent: Estimate): Estimate {
  if (base.value < 0 && exponent.error !== 0) return UNKNOWN;
  const slack = spread(base);
  const logError =
    Math.abs(exponent.value) * slack + exponent.error * (Math.abs(Math.log(Math.abs(base.value))) + slack);
  const value = base.value ** exponent.value;
  return logError < 1 ? rounded(value, Math.abs(value) * Math.expm1(logError)) : UNKNOWN;
}

/** Evaluates in doubles, which settles every ordinary answer. It knows no rule: doubt becomes NaN. */
export const estimate = createEvaluator<Estimate>({
  integer: (digits) => {
    const value = Number(digits);
    return Number.isSafeInteger(value) ? { value, error: 0 } : rounded(value, 0);
  },
  pi: rounded(Math.PI, 0),
  e: rounded(Math.E, 0),
  unaryMinus: (x) => ({ value: -x.value, error: x.error }),
  add: (x, y) => rounded(x.value + y.value, x.error + y.error),
  subtract: (x, y) => rounded(x.value - y.value, x.error + y.error),
  multiply: (x, y) =>
    rounded(x.value * y.value, Math.abs(x.value) * y.error + (Math.abs(y.value) + y.error) * x.error),
  divide: (x, y) =>
    rounded(x.value / y.value, (x.error + (Math.abs(x.value) + x.error) * spread(y)) / Math.abs(y.value)),
  pow,
  sqrt: (x) => rounded(Math.sqrt(x.value), Math.sqrt(x.value) * spread(x)),
  ln: (x) => rounded(Math.log(x.value), spread(x)),
});
