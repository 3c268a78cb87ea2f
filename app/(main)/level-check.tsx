import { useEffect, useRef, type ReactElement } from 'react';

import { Button } from '../../src/components/button';
import { EmptyState } from '../../src/components/empty-state';
import { LevelCheckView } from '../../src/components/levels/level-check-view';
import { Screen } from '../../src/components/screen';
import { ErrorText } from '../../src/components/section';
import { useAppState } from '../../src/hooks/use-app-state';
import { useEdit } from '../../src/hooks/use-edit';
import { useGoBack } from '../../src/hooks/use-go-back';
import { useLevelCheck } from '../../src/hooks/use-level-check';
import { useLevelCheckRetake } from '../../src/hooks/use-level-check-retake';

export default function LevelCheckScreen(): ReactElement {
  const check = useAppState(({ records }) => records.levelCheck);
  const { isLocked, open, start } = useLevelCheckRetake();
  const { error, run } = useEdit();
  const checking = useLevelCheck(check);
  const goBack = useGoBack();

  const hadCheck = useRef(false);
  useEffect(() => {
    if (hadCheck.current && !check) goBack();
    hadCheck.current = check !== null;
  }, [check, goBack]);

  if (check) return <LevelCheckView {...checking} check={check} onBack={goBack} />;

  // Reached by a link, or when the start of a retake could not be saved.
  const footer = (
    <>
      <ErrorText message={error} />
      <Button
        kind="primary"
        label={isLocked ? 'See Pro' : 'Start level check'}
        onPress={isLocked ? open : () => run(start())}
      />
    </>
  );
  const hint = isLocked
    ? 'You have used your free retake. Pro has unlimited retakes.'
    : 'There is no time limit.';
  return (
    <Screen title="Level check" onBack={goBack} footer={footer}>
      <EmptyState icon="bar-chart" title="8 problems set your levels" hint={hint} />
    </Screen>
  );
}
