import type { ReactElement } from 'react';

/** Only a browser has limits to state. */
export function BrowserNote(): ReactElement | null {
  return null;
}
