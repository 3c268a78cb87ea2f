import { gapsByDate } from './timeline';

test.each([
  ['by date', [0, 10, 100], [10, 90]],
  ['evenly within one instant', [5, 5, 5], [50, 50]],
  ['forwards when the clock was set back', [500, 0, 99], [1, 99]],
  ['alone', [5], []],
])('points are spaced %s', (_, times, gaps) => {
  expect(
    gapsByDate(
      times.map((at) => ({ at })),
      100,
    ),
  ).toEqual(gaps);
});
