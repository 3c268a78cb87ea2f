import { add, type Exact, multiply, subtract } from '../../../utils/exact/exact';
import { evaluate } from '../../../utils/expression/evaluate';
import { parse } from '../../../utils/expression/parse';
import { type Expression, integer } from '../../../utils/expression/tree';
import { coprime, type Family, type Posed, range, signed, type Topic } from '../family';

type Rows = number[][];
type Chooser = Parameters<Family>[0];

/** Cofactor expansion along the top row, over the columns that are left. */
function expand(rows: readonly Exact[][], columns: readonly number[]): Exact {
  const row = rows[rows.length - columns.length]!;
  if (columns.length === 1) return row[columns[0]!]!;
  return columns.reduce<Exact>((total, column, place) => {
    const rest = columns.filter((other) => other !== column);
    return (place % 2 === 0 ? add : subtract)(total, multiply(row[column]!, expand(rows, rest)));
  }, []);
}

function posed(rows: Expression[][]): Posed {
  const values = rows.map((row) => row.map((entry) => evaluate(entry)));
  return { statement: { kind: 'determinant', rows }, value: expand(values, range(0, rows.length - 1)) };
}

/** Whole numbers from `entries`. `shape` may change some of them, and says whether the matrix will do. */
function wholeMatrix(
  size: number,
  entries: readonly number[],
  shape: (rows: Rows, random: Chooser) => boolean = () => true,
): Family {
  return (random) => {
    const rows = range(1, size).map(() => range(1, size).map(() => random.pick(entries)));
    return shape(rows, random) ? posed(rows.map((row) => row.map(integer))) : null;
  };
}

/** Puts `count` zeros in one row or one column. */
function zerosInALine(count: number): (rows: Rows, random: Chooser) => boolean {
  return (rows, random) => {
    let places = range(0, rows.length - 1);
    const line = random.pick(places);
    const isRow = random.pick([true, false]);
    for (let zeros = 0; zeros < count; zeros++) {
      const place = random.pick(places);
      places = places.filter((other) => other !== place);
      rows[isRow ? line : place]![isRow ? place : line] = 0;
    }
    return true;
  };
}

function withCorner(corners: readonly number[]): (rows: Rows, random: Chooser) => boolean {
  return (rows, random) => {
    rows[0]![0] = random.pick(corners);
    return rows.some((row) => row.some((entry) => Math.abs(entry) === 1));
  };
}

const withFractions: Family = (random) => {
  const [p, r] = [random.pick(signed(5)), random.pick(signed(5))];
  const [q, s] = [random.pick(range(2, 4)), random.pick(range(2, 4))];
  if (q === s || !coprime(p, q) || !coprime(r, s)) return null;
  const rows = [parse('p/q', { p, q }), parse('r/s', { r, s })].map((entry) => [
    entry,
    integer(random.pick(signed(6))),
  ]);
  return posed(random.pick([true, false]) ? rows : rows.map((row) => row.reverse()));
};

const withSurds: Family = (random) => {
  const [a, d] = [random.pick(signed(4)), random.pick(range(1, 4))];
  const m = random.pick([2, 3, 5]);
  return posed([
    [parse('{a + √m}', { a, m }), integer(random.pick(signed(5)))],
    [integer(random.pick(signed(5))), parse('d - √m', { d, m })],
  ]);
};

export const determinant: Topic = {
  name: 'Determinants',
  example: () => posed([[3, 1].map(integer), [4, 2].map(integer)]).statement,
  levels: [
    { skill: '2×2: ad − bc', families: () => [wholeMatrix(2, range(1, 9))] },
    {
      skill: '2×2 with negative entries',
      families: () => [wholeMatrix(2, signed(9), (rows) => rows.flat().some((entry) => entry < 0))],
    },
    { skill: '2×2 with fractions or square roots', families: () => [withFractions, withSurds] },
    { skill: '3×3: one cofactor and its sign', families: () => [wholeMatrix(3, signed(5), zerosInALine(2))] },
    { skill: '3×3: two cofactors', families: () => [wholeMatrix(3, signed(4), zerosInALine(1))] },
    { skill: '3×3 with no zeros', families: () => [wholeMatrix(3, signed(6))] },
    { skill: '4×4: expand down to one 3×3', families: () => [wholeMatrix(4, signed(4), zerosInALine(3))] },
    {
      skill: '4×4: two 3×3 minors, or one row or column operation',
      families: () => [wholeMatrix(4, signed(3), zerosInALine(2))],
    },
    {
      skill: '4×4: clear the column under a leading 1',
      families: () => [wholeMatrix(4, signed(3), withCorner([1]))],
    },
    {
      skill: '4×4: find the pivot yourself',
      families: () => [wholeMatrix(4, signed(5), withCorner([-3, -2, 2, 3]))],
    },
  ],
};
