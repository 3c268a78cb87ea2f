import { nameLengthError, tidyName } from './text';

test('a pasted name is stored as the same name typed cleanly', () => {
  expect(tidyName('\u00a0 Pru\u0308fung\r\n\tAnalysis  II ')).toBe('Prüfung Analysis II');
});

test('the limit counts characters, not code units or stray spaces', () => {
  expect(nameLengthError(` ${'⏰😴'.repeat(15)} `)).toBeNull();
  expect(nameLengthError('a'.repeat(31))).toBe('Use at most 30 characters (now 31).');
});
