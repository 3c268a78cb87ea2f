// What the printers agree on: where a reader needs a bracket, and how signs join terms.

import { type Expression, type FunctionName, integerValue, isAtom } from './tree';

type Call = Extract<Expression, { kind: 'call' }>;
type Power = Extract<Expression, { kind: 'power' }>;

const TRIGONOMETRIC: readonly FunctionName[] = ['sin', 'cos', 'tan', 'sec'];

export function isTrigonometric(node: Expression): node is Call {
  return node.kind === 'call' && TRIGONOMETRIC.includes(node.name);
}

/** The function of a power that is written sin² x, or null for any other power. */
export function poweredFunction({ base, exponent }: Power): Call | null {
  return isTrigonometric(base) && (integerValue(exponent) ?? 0) > 0 ? base : null;
}

/** Whether a power of this needs no bracket around it. */
export function standsAsBase(node: Expression): boolean {
  return isAtom(node) || (node.kind === 'call' && node.name === 'abs');
}

/** Whether this can follow a slash with no bracket: 1/x² can, 1/2x cannot. */
export function standsAfterSlash(node: Expression): boolean {
  return node.kind !== 'sum' && node.kind !== 'product';
}

/** Joins terms with `plus` and `minus`, so that a negative term is subtracted, not added. */
export function joinTerms(
  terms: readonly Expression[],
  print: (term: Expression) => string,
  plus: string,
  minus: string,
): string {
  return terms
    .map((term, index) => {
      if (index === 0) return print(term);
      return term.kind === 'negative' ? minus + print(term.operand) : plus + print(term);
    })
    .join('');
}
