import { useState, type ReactElement } from 'react';

import type { Setup } from '../../src/app/practice/templates';
import { Button } from '../../src/components/button';
import { DrillView } from '../../src/components/pro/drill-view';
import { Locked } from '../../src/components/pro/locked';
import { SetupPicker } from '../../src/components/pro/pickers';
import { Screen } from '../../src/components/screen';
import { useDrill } from '../../src/hooks/use-drill';
import { useGoBack } from '../../src/hooks/use-go-back';
import { usePro } from '../../src/hooks/use-pro';

export default function PracticeScreen(): ReactElement {
  const { isPro, onUnlock } = usePro();
  const [setup, setSetup] = useState<Setup>({ topicId: 'polynomial', level: 1, count: 1 });
  const [drill, start] = useDrill('practice', setup);
  const header = { title: 'Practice', onBack: useGoBack() };
  if (!isPro) return <Locked {...header} onUnlock={onUnlock} />;
  if (drill) return <DrillView {...drill} />;
  return (
    <Screen {...header} footer={<Button kind="primary" label="Start" onPress={start} />}>
      <SetupPicker setup={setup} onChange={setSetup} />
    </Screen>
  );
}
