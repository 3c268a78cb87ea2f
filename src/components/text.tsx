import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textGrowth, typeScale, useColors, type ColorName } from './theme';

/** How far the text inside may grow with the phone's text size. */
export const TextGrowth = createContext<number>(textGrowth.free);

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'chalk', centered, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const isLarge = variant === 'clock' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? textGrowth.tight : use(TextGrowth)}
      style={[typeScale[variant], { color: colors[color], textAlign: centered ? 'center' : 'left' }, style]}
      {...rest}
    />
  );
}
