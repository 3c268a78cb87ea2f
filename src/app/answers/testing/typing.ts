import { EMPTY_DRAFT, pressKey } from '..';
import { keysFor } from './keys-for';

export const typed = (text: string) => keysFor(text).reduce(pressKey, EMPTY_DRAFT);
