import { isDigitPart, needsBracketsAsBase, withoutBrackets, type Part, type Row } from './draft-tree';

const SYMBOLS: Record<string, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  π: 'pi',
  '.': 'point',
};

const PHRASES = {
  brackets: ['open bracket', 'close bracket'],
  root: ['square root of', 'end root'],
  naturalLog: ['natural log of', 'end log'],
  commonLog: ['log base 10 of', 'end log'],
} as const;

/** A draft in words. The cursor is named unless it stands at the very end. */
export function printSpeech(tree: Row, cursor: number): string {
  const cursorAt = (position: number): string => (position === cursor && cursor < tree.end ? ' cursor ' : '');
  const box = (row: Row): string => print(withoutBrackets(row, cursor));

  function print({ parts, end }: Row): string {
    const words = parts.map((part, index) => {
      const continuesNumber =
        isDigitPart(parts[index - 1]) && isDigitPart(part.kind === 'power' ? part.base : part);
      return (continuesNumber ? '' : ' ') + cursorAt(part.at) + printPart(part);
    });
    return (parts.length === 0 ? 'blank' : words.join('')) + cursorAt(end);
  }

  function printPart(part: Part): string {
    switch (part.kind) {
      case 'symbol':
        return part.symbol in SYMBOLS ? ` ${SYMBOLS[part.symbol]} ` : part.symbol;
      case 'fraction':
        return `fraction, ${box(part.numerator)}, over ${box(part.denominator)}, end fraction,`;
      case 'power': {
        const base = part.base ? printPart(part.base) + cursorAt(part.exponent.start - 1) : 'blank';
        const all = part.base && needsBracketsAsBase(part.base) ? 'all' : '';
        return `${base} ${all} to the power ${box(part.exponent)}, end power,`;
      }
      default: {
        const [opening, closing] = PHRASES[part.kind];
        return `${opening} ${part.kind === 'brackets' ? print(part.inside) : box(part.inside)}, ${closing},`;
      }
    }
  }

  return print(tree)
    .replace(/ +/g, ' ')
    .replace(/ ?,[ ,]*/g, ', ')
    .replace(/^ |[, ]+$/g, '');
}
