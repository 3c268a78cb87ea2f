// Families of integrals, written as formulas in their parameters. See `parse` for how a formula reads.

import { subtract } from '../../utils/exact/exact';
import { evaluate } from '../../utils/expression/evaluate';
import { type Letters, parse } from '../../utils/expression/parse';
import type { Inequality, Region, Statement } from '../../utils/expression/statement';
import type { Family, Posed } from './family';

type Range = readonly [from: string, to: string];
type Corners = readonly (readonly [number, number])[];

interface Drawn<P> {
  /** The values that each letter may take, all equally likely. */
  draw: { [Name in keyof P]: readonly P[Name][] };
  when?: (letters: P) => boolean;
  integrand: string;
}

function familyOf<P extends Letters>({ draw, when }: Drawn<P>, pose: (letters: P) => Posed): Family {
  return (random) => {
    const letters = {} as P;
    for (const name in draw) letters[name] = random.pick(draw[name]);
    return !when || when(letters) ? pose(letters) : null;
  };
}

/** `limits` lists the variables from the outermost integral inwards. */
export function integralOf(
  integrand: string,
  limits: Readonly<Record<string, Range>>,
  letters?: Letters,
): Extract<Statement, { kind: 'iterated' }> {
  return {
    kind: 'iterated',
    integrand: parse(integrand, letters),
    limits: Object.entries(limits).map(([variable, [from, to]]) => ({
      variable,
      from: parse(from, letters),
      to: parse(to, letters),
    })),
  };
}

/** An integral in x, whose value comes from its antiderivative. */
export function single<P extends Letters>(spec: Drawn<P> & { x: Range; antiderivative: string }): Family {
  return familyOf(spec, (letters) => {
    const statement = integralOf(spec.integrand, { x: spec.x }, letters);
    const { from, to } = statement.limits[0]!;
    const antiderivative = parse(spec.antiderivative, letters);
    const value = subtract(evaluate(antiderivative, evaluate(to)), evaluate(antiderivative, evaluate(from)));
    return { statement, value };
  });
}

/** One, two or three integrals with their limits given, and the value as a formula. */
export function iterated<P extends Letters>(
  spec: Drawn<P> & { limits: Readonly<Record<string, Range>>; value: string },
): Family {
  return familyOf(spec, (letters) => ({
    statement: integralOf(spec.integrand, spec.limits, letters),
    value: evaluate(parse(spec.value, letters)),
  }));
}

function regionOf(shape: string | Corners, letters: Letters): Region {
  if (typeof shape !== 'string') return { kind: 'triangle', corners: shape };
  const inequalities = shape.split(',').map((chain): Inequality => {
    const relation = chain.includes('≥') ? '≥' : '≤';
    return { relation, sides: chain.split(relation).map((side) => parse(side, letters)) };
  });
  return { kind: 'inequalities', inequalities };
}

/** A region is inequalities with commas between them, or the corners of a triangle. */
type OverRegion<P> = Drawn<P> & {
  region: string | ((letters: NoInfer<P>) => string | Corners);
  value: string;
};

function overRegion<P extends Letters>(dimension: 2 | 3, spec: OverRegion<P>): Family {
  return familyOf(spec, (letters) => {
    const region = regionOf(typeof spec.region === 'string' ? spec.region : spec.region(letters), letters);
    return {
      statement: { kind: 'overRegion', dimension, integrand: parse(spec.integrand, letters), region },
      value: evaluate(parse(spec.value, letters)),
    };
  });
}

export const overArea = <P extends Letters>(spec: OverRegion<P>): Family => overRegion(2, spec);
export const overSolid = <P extends Letters>(spec: OverRegion<P>): Family => overRegion(3, spec);
