import katex from 'katex';
import { range } from './family';
import {
  describeLevel,
  drawProblem,
  generateProblem,
  pickTopic,
  TOPIC_IDS,
  topicExample,
  topicName,
} from './index';
import { CELLS } from './testing/audit';

const seeds = (count) => range(1, count).map(String);
const problemsOf = (topicId, level) => seeds(2000).map((seed) => generateProblem(topicId, level, seed));

describe('generateProblem', () => {
  test('polynomial level 1 can be the integral of 2x from 0 to 1', () => {
    expect(problemsOf('polynomial', 1).find(({ text }) => text === '∫[0, 1] 2x dx')).toEqual({
      seed: expect.any(String),
      topicId: 'polynomial',
      level: 1,
      latex: '\\int_{0}^{1} 2x\\,dx',
      text: '∫[0, 1] 2x dx',
      spoken: 'the integral from 0 to 1 of 2 x, d x',
      answerExpr: '1',
      answerValue: 1,
      answer: { latex: '1', text: '1', spoken: '1' },
    });
  });

  test('an answer can be √2/3', () => {
    const problem = problemsOf('trigExp', 3).find(({ answerExpr }) => answerExpr === '√2/3');
    expect(problem.answerValue).toBeCloseTo(Math.SQRT2 / 3, 14);
    expect(problem.answer.latex).toBe('\\frac{\\sqrt{2}}{3}');
  });

  test('a seed repeats its problem, also when it is passed as a number', () => {
    for (const [topicId, level] of CELLS) {
      expect(generateProblem(topicId, level, 42)).toEqual(generateProblem(topicId, level, '42'));
    }
  });

  test('the notation renames the logarithm and changes nothing else', () => {
    for (const seed of seeds(20)) {
      const { answerExpr, ...withLn } = generateProblem('byParts', 3, seed, 'lnLog');
      const renamed = JSON.parse(JSON.stringify(withLn).replace(/natural log|ln/g, 'log'));
      expect(withLn.latex).toContain('\\ln');
      expect(generateProblem('byParts', 3, seed, 'logLog10')).toEqual({ ...renamed, answerExpr });
    }
  });

  test.each(['algebra', 'constructor', undefined])('refuses the topic %s', (topicId) => {
    expect(() => generateProblem(topicId, 1, 'a')).toThrow(/Unknown topic .* polynomial, substitution/);
  });

  test.each([0, 11, 2.5, NaN, undefined])('refuses the level %s', (level) => {
    expect(() => generateProblem('polar', level, 'a')).toThrow(/whole number from 1 to 10/);
  });
});

describe('drawProblem', () => {
  const request = { topicId: 'triple', level: 1, notation: 'lnLog' };

  test("with nothing before it, gives the seed's problem", () => {
    expect(drawProblem({ ...request, seed: 'a', previous: null })).toEqual(generateProblem('triple', 1, 'a'));
  });

  test('repeats neither the problem just shown nor its answer, and its seed gives it again', () => {
    for (const seed of seeds(300)) {
      const previous = generateProblem('triple', 1, seed);
      const next = drawProblem({ ...request, seed, previous });
      expect(next.latex).not.toBe(previous.latex);
      expect(next.answerValue).not.toBe(previous.answerValue);
      expect(generateProblem('triple', 1, next.seed)).toEqual(next);
    }
  });

  test('knows the problem just shown in the other notation', () => {
    const previous = generateProblem('byParts', 3, 'a', 'logLog10');
    expect(drawProblem({ topicId: 'byParts', level: 3, seed: 'a', previous }).seed).not.toBe('a');
  });
});

describe('pickTopic', () => {
  test('picks each allowed topic about equally often, and no other', () => {
    const allowed = ['byParts', 'polar', 'determinant'];
    const picks = seeds(9000).map((seed) => pickTopic(allowed, seed));
    expect(new Set(picks)).toEqual(new Set(allowed));
    for (const topicId of allowed) {
      expect(Math.abs(picks.filter((pick) => pick === topicId).length - 3000)).toBeLessThan(150);
    }
  });

  test('refuses an empty list', () => expect(() => pickTopic([], 'a')).toThrow('Keep at least one topic'));
});

test('every topic has its own name and an example that KaTeX takes', () => {
  expect(new Set(TOPIC_IDS.map(topicName)).size).toBe(8);
  for (const topicId of TOPIC_IDS) {
    expect(katex.renderToString(topicExample(topicId).latex, { strict: 'error' })).toContain('katex');
  }
  expect(topicExample('byParts').text).toBe('∫[0, 1] xe^x dx');
});

test('every level has a one-line skill of its own', () => {
  const skills = CELLS.map(([topicId, level]) => `${topicId}: ${describeLevel(topicId, level)}`);
  expect(new Set(skills).size).toBe(80);
  for (const skill of skills) expect(skill).toMatch(/^\w+: .{8,60}$/);
});
