import { checkAnswer, draftToInput } from '.';
import { generateProblem, LEVELS, TOPIC_IDS } from '../problems';
import { typed } from './testing/typing';

const SEEDS_A_CELL = 12;

const cells = TOPIC_IDS.flatMap((topicId) => LEVELS.map((level) => [topicId, level]));

/** The answer with one sign turned or one number raised by one, in every possible place. */
function slips(answer) {
  const changed = [...answer.matchAll(/\d+|[+−]/g)].map(({ 0: found, index }) => {
    const other = { '+': '−', '−': '+' }[found] ?? Number(found) + 1;
    return answer.slice(0, index) + other + answer.slice(index + found.length);
  });
  return [`−(${answer})`, `2(${answer})`, ...changed];
}

test.each(cells)('%s, level %i: answers typed key by key pass, and slips do not', (topicId, level) => {
  for (let seed = 0; seed < SEEDS_A_CELL; seed++) {
    const problem = generateProblem(topicId, level, `keys-${seed}`);
    const notation = seed % 2 ? 'lnLog' : 'logLog10';
    const judge = (input) => ({ input, ...checkAnswer(input, problem, notation) });
    const { answerExpr } = problem;

    expect(judge(answerExpr)).toMatchObject({ verdict: 'correct' });
    expect(judge(draftToInput(typed(answerExpr)))).toMatchObject({ verdict: 'correct' });
    for (const slip of slips(answerExpr)) {
      expect(judge(draftToInput(typed(slip)))).not.toMatchObject({ verdict: 'correct' });
    }
  }
});
