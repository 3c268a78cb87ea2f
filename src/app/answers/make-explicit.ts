import { MAX_DEPTH, Refusal, TOO_DEEP } from './refusal';
import { isNumber, type FunctionName, type Token } from './tokenise';

const CLOSERS: Partial<Record<Token, Token>> = { '(': ')', '[': ']', '{': '}' };

const isOpener = (token?: Token): boolean => token === '(' || token === '[' || token === '{';
const isCloser = (token?: Token): boolean => token === ')' || token === ']' || token === '}';
const isLog = (token?: Token): token is 'ln' | 'log₁₀' => token === 'ln' || token === 'log₁₀';
const isFunction = (token?: Token): token is FunctionName => token === '√' || isLog(token);
const isConstant = (token?: Token): boolean => token === 'π' || token === 'e';
const startsFactor = (token?: Token): boolean =>
  isNumber(token) || isConstant(token) || isFunction(token) || isOpener(token);

const twoWays = (part: string): Refusal => new Refusal(`This reads two ways: put brackets around ${part}`);
const nameOf = (token: FunctionName): string => (token === '√' ? 'root' : 'logarithm');

/**
 * Rewrites tokens as text that mathjs can read in one way only: every product has its sign, and
 * every exponent and argument its brackets. Refuses what is malformed or what people read two ways.
 *
 *   sum     = term { (+ | −) term }
 *   term    = signed { (× | ÷) signed | power }
 *   signed  = { + | − } power
 *   power   = operand [ ^ signed ]
 *   operand = number | π | e | ( sum ) | function { + | − } operand
 */
export function makeExplicit(tokens: Token[]): string {
  let at = 0;
  let depth = 0;

  function nested(read: () => string): string {
    if (++depth > MAX_DEPTH) throw new Refusal(TOO_DEEP);
    const text = read();
    depth--;
    return text;
  }

  /** Brackets count their own level. */
  const inner = (read: () => string): string => (isOpener(tokens[at]) ? read() : nested(read));

  function sum(): string {
    let text = term();
    while (tokens[at] === '+' || tokens[at] === '−') text += (tokens[at++] === '+' ? '+' : '-') + term();
    return text;
  }

  function term(): string {
    let text = signed();
    for (;;) {
      if (tokens[at] === '×') {
        at++;
        text += `*${signed()}`;
      } else if (tokens[at] === '÷') {
        at++;
        text += `/${signed()}`;
        if (continuesProduct()) throw twoWays('the fraction or its divisor');
      } else if (continuesProduct()) {
        text += `*${power()}`;
      } else {
        return text;
      }
    }
  }

  function continuesProduct(): boolean {
    const previous = tokens[at - 1];
    if (isNumber(tokens[at])) {
      if (isNumber(previous)) throw new Refusal('Two numbers stand side by side: put + or × between them');
      if (isConstant(previous)) throw new Refusal(`A number follows ${previous}: make it a power, or add ×`);
    }
    return startsFactor(tokens[at]);
  }

  function sign(): string {
    let negative = false;
    while (tokens[at] === '+' || tokens[at] === '−') if (tokens[at++] === '−') negative = !negative;
    return negative ? '-' : '';
  }

  function signed(): string {
    return sign() + power();
  }

  function power(): string {
    const base = operand();
    if (tokens[at] !== '^') return base;
    at++;
    const minus = sign();
    const bracketed = isOpener(tokens[at]);
    const exponent = inner(power);
    if (!bracketed && continuesProduct()) throw twoWays('the exponent');
    return `${base}^(${minus}${exponent})`;
  }

  function operand(): string {
    const token = tokens[at];
    if (token === undefined || !startsFactor(token)) throw new Refusal(explainGap(tokens[at - 1], token));
    at++;
    if (isFunction(token)) return call(token);
    if (isOpener(token)) return group(token);
    return token === 'π' ? 'pi' : token;
  }

  function group(opener: Token): string {
    const text = nested(sum);
    const closer = tokens[at++];
    if (closer === undefined) throw new Refusal('A bracket is not closed');
    if (closer !== CLOSERS[opener]) throw new Refusal(`The brackets ${opener} and ${closer} don’t match`);
    return `(${text})`;
  }

  function call(name: FunctionName): string {
    const minus = sign();
    const bracketed = isOpener(tokens[at]);
    const argument = minus + inner(operand);
    if (name === '√') return `sqrt(${argument})`;
    // ln2ln3 is a product to every reader. ln2π and ln2^3 are not.
    if (!bracketed && (tokens[at] === '^' || (continuesProduct() && !isLog(tokens[at])))) {
      throw twoWays('what the logarithm covers');
    }
    return name === 'ln' ? `ln(${argument})` : `(ln(${argument})/ln(10))`;
  }

  const text = sum();
  if (at < tokens.length) throw new Refusal(UNOPENED);
  return text;
}

const UNOPENED = 'A bracket closes that was never opened';

function explainGap(previous: Token | undefined, found: Token | undefined): string {
  if (previous === undefined && found === undefined) return 'Type an answer first';
  if (isFunction(previous)) return `The ${nameOf(previous)} has nothing in it`;
  if (previous === '^') return 'The exponent is missing';
  if (found === '^') return 'A power has no base';
  if (previous !== undefined && !isOpener(previous)) return `Something is missing after ${previous}`;
  if (found === undefined) return 'A bracket is not closed';
  if (isCloser(found)) return previous === undefined ? UNOPENED : 'A box or a pair of brackets is empty';
  return `Something is missing before ${found}`;
}
