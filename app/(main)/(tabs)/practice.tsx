import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '../../../src/components/row';
import { Screen } from '../../../src/components/screen';
import { usePro } from '../../../src/hooks/use-pro';

const MODES = [
  { route: '/free-practice', label: 'Practice', detail: 'One problem at a time' },
  { route: '/training', label: 'Training', detail: 'Up to 10 in a row, with a score' },
  { route: '/level-guide', label: 'Level Guide', detail: 'What each level covers' },
];

export default function PracticeTab(): ReactElement {
  const { isPro, onUnlock } = usePro();
  return (
    <Screen title="Practice" inTab>
      {MODES.map(({ route, ...words }) => (
        <Row
          key={route}
          {...words}
          icon={isPro ? 'chevron-right' : 'lock'}
          onPress={isPro ? () => router.navigate(route) : onUnlock}
        />
      ))}
    </Screen>
  );
}
