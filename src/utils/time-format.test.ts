import { MINUTE } from './time';
import { formatCountdown, formatTime, formatWait } from './time-format';

test.each([
  [6, 30, true, '06:30'],
  [0, 5, true, '00:05'],
  [0, 5, false, '12:05 AM'],
  [12, 0, false, '12:00 PM'],
  [18, 30, false, '06:30 PM'],
])('%i:%i with 24 hours %s reads %s', (hour, minute, uses24Hours, text) => {
  expect(formatTime({ hour, minute }, uses24Hours)).toBe(text);
});

test.each([
  [0.5, 'less than a minute'],
  [1.1, '2 min'],
  [59.5, '1 h'],
  [425, '7 h 5 min'],
  [24 * 60, '1 day'],
  [51 * 60 + 1, '2 days 3 h 1 min'],
])('a wait of %d minutes reads %s', (minutes, text) => {
  expect(formatWait(minutes * MINUTE)).toBe(text);
});

test.each([
  [300_000, '5:00'],
  [64_100, '1:05'],
  [-3000, '0:00'],
])('a countdown of %i ms reads %s', (milliseconds, text) => {
  expect(formatCountdown(milliseconds)).toBe(text);
});
