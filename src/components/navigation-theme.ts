import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { useColors } from './theme';

/** The board's colours for what the navigator draws: the tab bar, and the ground between screens. */
export function useNavigationTheme(): Theme {
  const { board, chalk, rule, accent, wrong } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: accent,
        background: board,
        card: board,
        text: chalk,
        border: rule,
        notification: wrong,
      },
    }),
    [board, chalk, rule, accent, wrong],
  );
}
