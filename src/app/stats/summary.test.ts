import { generateProblem } from '../problems';
import { recordAttempt } from '../levels/attempts';
import { createPhone } from '../testing/phone';
import { summariseHistory } from './summary';

test('the summary counts each attempt once, bounds its points and reads a sealed page once', async () => {
  const phone = await createPhone().launch();
  const problem = generateProblem('determinant', 3, 'stats');
  for (let count = 0; count < 450; count++) {
    const answered = { problem, source: 'alarm', correct: count % 3 > 0, input: '1', shownAt: 0 };
    await phone.core.act((records, context) => recordAttempt(records, answered, context));
    await phone.wait(60);
  }
  const database = phone.core.database();
  const summary = await summariseHistory(database);
  expect(summary.accuracy).toEqual({ 3: { right: 300, asked: 450 } });
  expect(summary.levels.determinant).toHaveLength(60);
  expect(summary.levels.determinant.at(-1).at).toBe(phone.history('snapshot').at(-1).at);

  const reads = jest.spyOn(database, 'readSealedPage');
  expect(await summariseHistory(database)).toEqual(summary);
  expect(reads).not.toHaveBeenCalled();
});
