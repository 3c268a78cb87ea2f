import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { shieldTap } from './tap-shield';
import { PRESSED_OPACITY } from './theme';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'role'> {
  role: 'button' | 'radio' | 'checkbox' | 'switch';
  'aria-label': string;
  onPress: () => void;
  /** For a button that is meant to be tapped several times running. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims while pressed, and a button takes a double tap as one. */
export function Tappable({ onPress, repeats, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      {...rest}
      onPress={(event) => {
        if (rest.role === 'button' && !repeats) shieldTap(event);
        onPress();
      }}
      style={({ pressed }) => [style, (pressed || rest.disabled) && { opacity: PRESSED_OPACITY }]}
    />
  );
}
