import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReturnAfterRing } from '../../src/hooks/use-interruption';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  useReturnAfterRing();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
