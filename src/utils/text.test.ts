import { nameLengthError, tidyName } from './text';

test('a pasted name is stored as the same name typed cleanly', () => {
  expect(tidyName('\ufeff\u00a0 Pru\u0308\u00adfung\r\n\t\u200eAnalysis \u200b II\0 ')).toBe(
    'Prüfung Analysis II',
  );
});

test.each(['a', 'é', '朝', '😴', '☀️', '👍🏽', '🇩🇪', '👩🏽‍🎓', '🏃‍♀️'])(
  'the limit counts %s as one character, and stray spaces as none',
  (character) => {
    expect(nameLengthError(` ${character.repeat(30)} `)).toBeNull();
    expect(nameLengthError(character.repeat(31))).toBe('Use at most 30 characters (now 31).');
  },
);
