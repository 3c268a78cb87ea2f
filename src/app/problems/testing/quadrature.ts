/** Places between 0 and 1, each with its weight. */
export type Rule = readonly { at: number; weight: number }[];

/** Gauss–Legendre after the change of variable 3t² − 2t³, which smooths a square root at either end. */
export function gaussRule(size: number): Rule {
  return Array.from({ length: size }, (_, index) => {
    let root = Math.cos((Math.PI * (index + 0.75)) / (size + 0.5));
    let slope = 0;
    for (let newtonStep = 0; newtonStep < 8; newtonStep++) {
      let [before, legendre] = [1, root];
      for (let n = 2; n <= size; n++) {
        [before, legendre] = [legendre, ((2 * n - 1) * root * legendre - (n - 1) * before) / n];
      }
      slope = (size * (root * legendre - before)) / (root * root - 1);
      root -= legendre / slope;
    }
    const t = (1 - root) / 2;
    return { at: t * t * (3 - 2 * t), weight: (6 * t * (1 - t)) / ((1 - root * root) * slope * slope) };
  });
}

export interface Piece {
  from: number;
  to: number;
}

export function integrate(rule: Rule, { from, to }: Piece, f: (at: number) => number): number {
  let total = 0;
  for (const { at, weight } of rule) total += weight * f(from + at * (to - from));
  return total * (to - from);
}

const SCANS = 97;
const NARROWEST_PIECE = 1e-8;

/** Cuts an interval wherever `describe` changes, so that no piece has a kink or a jump in it. */
export function smoothPieces({ from, to }: Piece, describe: (at: number) => string): Piece[] {
  const cuts = [from];
  const narrow = (left: number, right: number, atLeft: string, atRight: string): void => {
    if (atLeft === atRight) return;
    const middle = (left + right) / 2;
    if (right - left > 1e-13) {
      const atMiddle = describe(middle);
      narrow(left, middle, atLeft, atMiddle);
      narrow(middle, right, atMiddle, atRight);
    } else if (Math.min(middle - cuts.at(-1)!, to - middle) > NARROWEST_PIECE) cuts.push(middle);
  };
  const places = Array.from({ length: SCANS + 1 }, (_, index) => from + ((to - from) * index) / SCANS);
  const seen = places.map(describe);
  places.slice(1).forEach((place, index) => narrow(places[index]!, place, seen[index]!, seen[index + 1]!));
  return cuts.map((cut, index) => ({ from: cut, to: cuts[index + 1] ?? to }));
}
