import type { ReactElement } from 'react';

import { Text } from './text';

export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  return message ? (
    <Text role="alert" aria-live="polite" variant="label" color="wrong">
      {message}
    </Text>
  ) : null;
}
