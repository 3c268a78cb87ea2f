import type { Exact } from '../../utils/exact/exact';
import { gcd } from '../../utils/exact/rational';
import type { Statement } from '../../utils/expression/statement';
import type { Random } from '../../utils/random';

export interface Posed {
  statement: Statement;
  value: Exact;
}

/** Problems of one shape. Null asks for another draw. Tests walk every `pick`, so it is the only chance here. */
export type Family = (random: Pick<Random, 'pick'>) => Posed | null;

export interface Level {
  /** The one skill that this level adds, as the Level Guide shows it. */
  skill: string;
  /** A function, so that loading the app builds none of them. */
  families(): Family[];
}

export interface Topic {
  name: string;
  /** A small problem by which a student knows the topic. */
  example(): Statement;
  levels: readonly Level[];
}

export const ACUTE = ['π/6', 'π/4', 'π/3'];
export const QUARTER_HALF_WHOLE = ['π/2', 'π', '2π'];

/** The whole numbers from `min` to `max`. */
export function range(min: number, max: number): number[] {
  const values: number[] = [];
  for (let value = min; value <= max; value++) values.push(value);
  return values;
}

/** ±1 to ±`max`. */
export function signed(max: number): number[] {
  return range(-max, -1).concat(range(1, max));
}

/** For keeping out forms that a teacher would simplify first, such as 4/(2x + 6). */
export function coprime(...values: number[]): boolean {
  return values.reduce(gcd) === 1;
}
