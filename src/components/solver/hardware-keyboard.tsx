import type { HardwareKeyboardProps } from './hardware-keyboard-props';

/** A phone reports key presses only to a text input, which would bring up the system keyboard. */
export function HardwareKeyboard(_: HardwareKeyboardProps): null {
  return null;
}
