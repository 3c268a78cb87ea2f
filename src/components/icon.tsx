// Imported by path, so that only this icon font is bundled.
import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import { useColors, type ColorName } from './theme';

export type IconName = ComponentProps<typeof Feather>['name'];

export const iconFont = Feather.font;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, color = 'chalk', size = 22 }: Props): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
