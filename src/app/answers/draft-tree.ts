import { BAR, isDigit, isEnd, isOperator, OPENERS } from './draft-marks';

/** A run of parts that the cursor can stand in, with its positions in the draft's text. */
export interface Row {
  parts: Part[];
  start: number;
  end: number;
}

export type Part = { at: number } & (
  | { kind: 'symbol'; symbol: string }
  | { kind: 'brackets' | 'root' | 'naturalLog' | 'commonLog'; inside: Row }
  | { kind: 'fraction'; numerator: Row; denominator: Row }
  | { kind: 'power'; base?: Part; exponent: Row }
);

const KINDS = new Map(
  Object.entries(OPENERS).map(([kind, mark]) => [mark as string, kind as keyof typeof OPENERS]),
);

/** Reads well-formed draft text. What is shown and what is judged are both printed from this tree. */
export function readTree(text: string, start = 0): Row {
  const parts: Part[] = [];
  let at = start;
  const readRow = (): Row => {
    const row = readTree(text, at + 1);
    at = row.end;
    return row;
  };

  for (; at < text.length && text[at] !== BAR && !isEnd(text[at]); at++) {
    const symbol = text.charAt(at);
    const kind = KINDS.get(symbol);
    if (kind === undefined) parts.push({ at, kind: 'symbol', symbol });
    else if (kind === 'fraction') parts.push({ at, kind, numerator: readRow(), denominator: readRow() });
    else if (kind !== 'power') parts.push({ at, kind, inside: readRow() });
    else {
      // Of a number, the last digit serves as the base: the others are printed straight before it.
      const base = isFactor(parts[parts.length - 1]) ? parts.pop() : undefined;
      parts.push({ at: base?.at ?? at, kind, base, exponent: readRow() });
    }
  }
  return { parts, start, end: at };
}

export const isFactor = (part: Part | undefined): boolean =>
  part !== undefined && !(part.kind === 'symbol' && isOperator(part.symbol));

export const isDigitPart = (part: Part | undefined): boolean =>
  part?.kind === 'symbol' && isDigit(part.symbol);

export const holds = (row: Row, cursor: number): boolean => row.start <= cursor && cursor <= row.end;

/** Brackets that fill a box add nothing to it, and are left out unless the cursor needs them. */
export function withoutBrackets(row: Row, cursor: number): Row {
  const [only] = row.parts;
  const isRedundant = row.parts.length === 1 && only?.kind === 'brackets' && !holds(row, cursor);
  return isRedundant ? withoutBrackets(only.inside, cursor) : row;
}

/** A power of one of these is printed with brackets around it. */
export const needsBracketsAsBase = ({ kind }: Part): boolean =>
  kind !== 'symbol' && kind !== 'brackets' && kind !== 'root';
