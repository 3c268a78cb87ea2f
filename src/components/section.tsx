import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from './error-text';
import { Text } from './text';
import { space } from './theme';

interface Props {
  title: string;
  /** Shown under the content, and announced. */
  error?: string | null;
  children: ReactNode;
}

export function Section({ title, error, children }: Props): ReactElement {
  return (
    <View style={{ gap: space.s }}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
      <ErrorText message={error} />
    </View>
  );
}
