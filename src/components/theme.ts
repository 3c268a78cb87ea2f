import { useColorScheme, type TextStyle } from 'react-native';

const light = {
  board: '#F1F4EC',
  smudge: '#DFE6D9',
  line: '#6F8678',
  rule: '#C6D1C2',
  chalk: '#14291F',
  faint: '#485E51',
  accent: '#1D5C40',
  action: '#F0CE45',
  onAction: '#14291F',
  wrong: '#A12C25',
  right: '#1B6539',
  scrim: 'rgba(8, 18, 14, 0.7)',
};

type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  board: '#13261F',
  smudge: '#20392F',
  line: '#6F8C7E',
  rule: '#2F4B3F',
  chalk: '#F1F3E9',
  faint: '#AEC2B5',
  accent: '#F4D966',
  action: '#F4D966',
  wrong: '#FFABA0',
  right: '#9BE0B0',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}

export const SLAB_FONT = 'RobotoSlab_600SemiBold';

export const typeScale = {
  clock: { fontFamily: SLAB_FONT, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: SLAB_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: SLAB_FONT, fontSize: 19, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 24 },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

/** The most that text grows with the phone's text size. */
export const textGrowth = {
  free: 2,
  /** Where it is large already, or cannot scroll away. */
  tight: 1.3,
  /** On a key, or on one line over a problem. */
  slight: 1.2,
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const outline = { borderWidth: 1.5, borderRadius: 6 } as const;

export const MIN_TARGET = 48;
export const PRESSED_OPACITY = 0.6;
/** Keeps lines readable in a desktop browser or on a tablet. */
export const MAX_WIDTH = 560;
