import { createRandom } from '../../utils/random';
import { fairAnswer } from './fair-answer';
import { range } from './family';
import { generateProblem } from './index';
import { levelOf } from './ladder';
import { audit, CELLS } from './testing/audit';

/** The first `count` fair problems of a family, and the share of its draws that they were. */
function sample(family, count) {
  const random = createRandom('sample');
  const problems = [];
  let draws = 0;
  for (; problems.length < count && draws < 100 * count; draws++) {
    const posed = family(random);
    const answer = posed && fairAnswer(posed.value);
    if (answer) problems.push({ statement: posed.statement, answer });
  }
  return { problems, share: problems.length / draws };
}

const shapeOf = ({ statement }) =>
  JSON.stringify(statement, (key, value) => (value.kind === 'negative' ? value.operand : value)).replace(
    /\d+/g,
    '',
  );

describe.each(CELLS)('%s level %i', (topicId, level) => {
  const samples = () =>
    levelOf(topicId, level)
      .families()
      .map((family) => sample(family, 12));

  test('every family satisfies the oracle, KaTeX and the checker, and seldom draws again', () => {
    for (const { problems, share } of samples()) {
      expect(share).toBeGreaterThan(0.1);
      for (const { statement, answer } of problems) audit(statement, answer);
    }
  });

  test('2,000 seeds give 200 problems or more, and no answer has over 8% of them', () => {
    const problems = range(1, 2000).map((seed) => generateProblem(topicId, level, String(seed)));
    const counts = new Map();
    for (const { answerExpr } of problems) counts.set(answerExpr, (counts.get(answerExpr) ?? 0) + 1);

    expect(new Set(problems.map(({ latex }) => latex)).size).toBeGreaterThanOrEqual(200);
    expect(Math.max(...counts.values())).toBeLessThanOrEqual(160);
    expect(counts.has('0')).toBe(false);
  });

  if (topicId !== 'determinant') {
    test('two of its families differ in more than their numbers', () => {
      const [first, ...others] = samples().map(({ problems }) => problems.map(shapeOf));
      expect(others.some((shapes) => shapes.some((shape) => !first.includes(shape)))).toBe(true);
    });
  }
});

describe('determinants', () => {
  const matrices = (level) =>
    range(1, 50).map((seed) =>
      generateProblem('determinant', level, String(seed))
        .text.slice('det ['.length, -1)
        .split('; ')
        .map((row) => row.split(', ')),
    );
  const mostZerosInALine = (rows) =>
    Math.max(
      ...[...rows, ...rows.map((_, column) => rows.map((row) => row[column]))].map(
        (line) => line.filter((entry) => entry === '0').length,
      ),
    );

  test.each([
    [1, 2, 0],
    [2, 2, 0],
    [3, 2, 0],
    [4, 3, 2],
    [5, 3, 1],
    [6, 3, 0],
    [7, 4, 3],
    [8, 4, 2],
    [9, 4, 0],
    [10, 4, 0],
  ])('level %i is of size %i, with %i zeros in its best line', (level, size, zeros) => {
    for (const rows of matrices(level)) {
      expect(rows.map((row) => row.length)).toEqual(Array(size).fill(size));
      expect(mostZerosInALine(rows)).toBe(zeros);
    }
  });

  test('level 9 gives a pivot of 1 in the corner, and level 10 hides it elsewhere', () => {
    for (const rows of matrices(9)) expect(rows[0][0]).toBe('1');
    for (const rows of matrices(10)) {
      expect(rows[0][0]).toMatch(/[23]$/);
      expect(rows.flat().some((entry) => entry.endsWith('1'))).toBe(true);
    }
  });
});
