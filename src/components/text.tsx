import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { typeScale, useColors, type ColorName } from './theme';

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
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      style={[typeScale[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
