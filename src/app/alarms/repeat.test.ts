import { summariseRepeat } from './repeat';

test.each([
  ['once', [], 'Once'],
  ['weekdays', [], 'Weekdays'],
  ['weekends', [], 'Weekends'],
  ['custom', [0, 3, 1], 'Mon, Wed, Sun'],
  ['custom', [0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('%s on %j reads "%s"', (repeatType, days, summary) => {
  expect(summariseRepeat({ repeatType, days })).toBe(summary);
});
