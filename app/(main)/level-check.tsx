import type { ReactElement } from 'react';

import { Button } from '../../src/components/button';
import { EmptyState } from '../../src/components/empty-state';
import { LevelCheckView } from '../../src/components/levels/level-check-view';
import { Screen } from '../../src/components/screen';
import { useGoBack } from '../../src/hooks/use-go-back';
import { useKeepThroughRing } from '../../src/hooks/use-interruption';
import { useLevelCheck } from '../../src/hooks/use-level-check';
import { useLevelCheckStart } from '../../src/hooks/use-level-check-start';

export default function LevelCheckScreen(): ReactElement {
  const { run, isClosed } = useLevelCheck();
  const { isLocked, error, start } = useLevelCheckStart();
  const goBack = useGoBack(isClosed);
  useKeepThroughRing('/level-check', run?.check ?? null);
  if (run) return <LevelCheckView {...run} onBack={goBack} />;

  // Only a link arrives with no check under way.
  const footer = <Button kind="primary" label={isLocked ? 'See Pro' : 'Start level check'} onPress={start} />;
  const hint = isLocked
    ? 'You have used your free retake. Pro has unlimited retakes.'
    : 'There is no time limit.';
  return (
    <Screen title="Level check" onBack={goBack} error={error} footer={footer}>
      <EmptyState icon="bar-chart" title="8 problems set your levels" hint={hint} />
    </Screen>
  );
}
