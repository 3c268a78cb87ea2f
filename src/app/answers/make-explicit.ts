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
 * every function its brackets. Refuses what is malformed or what people read two ways.
 *
 *   sum     = term { (+ | −) term }
 *   term    = signed { (× | ÷) signed | power }
 *   signed  = { + | − } power
 *   power   = operand [ ^ signed ]
 *   operand = number | π | e | ( sum ) | function { + | − } operand
 */
export function makeExplicit(tokens: Token[]): string {
  const reader = new Reader(tokens);
  const text = reader.sum();
  if (reader.next !== undefined) throw new Refusal(UNOPENED);
  return text;
}

class Reader {
  private at = 0;
  private depth = 0;

  constructor(private readonly tokens: Token[]) {}

  get next(): Token | undefined {
    return this.tokens[this.at];
  }

  private take(token: Token): boolean {
    if (this.next !== token) return false;
    this.at++;
    return true;
  }

  sum(): string {
    let text = this.term();
    for (;;) {
      if (this.take('+')) text += `+${this.term()}`;
      else if (this.take('−')) text += `-${this.term()}`;
      else return text;
    }
  }

  private term(): string {
    let text = this.sign() + this.power();
    for (;;) {
      if (this.take('÷')) {
        text += `/${this.sign()}${this.power()}`;
        if (this.continuesProduct()) throw twoWays('the fraction or its divisor');
      } else if (this.take('×') || this.continuesProduct()) {
        text += `*${this.sign()}${this.power()}`;
      } else {
        return text;
      }
    }
  }

  private continuesProduct(): boolean {
    if (isNumber(this.next)) {
      const previous = this.tokens[this.at - 1];
      if (isNumber(previous)) throw new Refusal('Two numbers stand side by side: put + or × between them');
      if (isConstant(previous)) throw new Refusal(`A number follows ${previous}: make it a power, or add ×`);
    }
    return startsFactor(this.next);
  }

  private sign(): '' | '-' {
    let negative = false;
    for (;;) {
      if (this.take('−')) negative = !negative;
      else if (!this.take('+')) return negative ? '-' : '';
    }
  }

  private power(): string {
    const base = this.operand();
    if (!this.take('^')) return base;
    const minus = this.sign();
    const bracketed = isOpener(this.next);
    const exponent = bracketed ? this.power() : this.nested(this.power);
    if (!bracketed && this.continuesProduct()) throw twoWays('the exponent');
    // mathjs, too, groups powers to the right and takes a sign into the exponent.
    return `${base}^${minus}${exponent}`;
  }

  private operand(): string {
    const token = this.next;
    if (token === undefined || !startsFactor(token)) {
      throw new Refusal(explainGap(this.tokens[this.at - 1], token));
    }
    this.at++;
    if (isFunction(token)) return this.call(token);
    if (isOpener(token)) return this.group(token);
    return token === 'π' ? 'pi' : token;
  }

  private group(opener: Token): string {
    const text = this.nested(this.sum);
    const closer = this.tokens[this.at++];
    if (closer === undefined) throw new Refusal('A bracket is not closed');
    if (closer !== CLOSERS[opener]) throw new Refusal(`The brackets ${opener} and ${closer} don’t match`);
    return `(${text})`;
  }

  private call(name: FunctionName): string {
    const minus = this.sign();
    const bracketed = isOpener(this.next);
    const operand = bracketed ? this.operand() : this.nested(this.operand);
    const argument = bracketed && !minus ? operand : `(${minus}${operand})`;
    if (name === '√') return `sqrt${argument}`;
    // ln2ln3 is a product to every reader. ln2π and ln2^3 are not.
    if (!bracketed && (this.next === '^' || (this.continuesProduct() && !isLog(this.next)))) {
      throw twoWays('what the logarithm covers');
    }
    return name === 'ln' ? `ln${argument}` : `(ln${argument}/ln(10))`;
  }

  private nested(read: (this: Reader) => string): string {
    if (++this.depth > MAX_DEPTH) throw new Refusal(TOO_DEEP);
    const text = read.call(this);
    this.depth--;
    return text;
  }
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
