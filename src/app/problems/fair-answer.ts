import { approximate, approximateTerm, type Exact } from '../../utils/exact/exact';
import { keypadText } from '../../utils/expression/text';
import { textbookForm } from '../../utils/expression/textbook-form';
import type { Expression } from '../../utils/expression/tree';

export const SMALLEST_ANSWER = 1 / 100;
export const LARGEST_ANSWER = 100_000;
/** Far above the checker's tolerance, so an answer that drops a term is never taken for right. */
export const SMALLEST_TERM_SHARE = 1e-6;
const MOST_KEYS = 24;

export interface Answer {
  tree: Expression;
  keypad: string;
  value: number;
}

/** The answer in its printed form, or null if it would be unfair: a guessable 0, or too much to type. */
export function fairAnswer(exact: Exact): Answer | null {
  const value = approximate(exact);
  const size = Math.abs(value);
  if (size < SMALLEST_ANSWER || size > LARGEST_ANSWER) return null;
  if (exact.some((term) => Math.abs(approximateTerm(term)) < size * SMALLEST_TERM_SHARE)) return null;

  const tree = textbookForm(exact);
  const keypad = keypadText(tree);
  const keys = keypad.replace(/ln/g, 'l').length;
  return keys <= MOST_KEYS && !/\d{4}/.test(keypad) ? { tree, keypad, value } : null;
}
