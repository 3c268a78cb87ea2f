import { useState, type ReactElement } from 'react';

import { startLevelCheck } from '../src/app/levels/level-check';
import { core } from '../src/app/wiring';
import { Button } from '../src/components/button';
import { LevelCheckView } from '../src/components/levels/level-check-view';
import { PermissionStep } from '../src/components/levels/permission-step';
import { TopicChecklist } from '../src/components/levels/topic-checklist';
import { ErrorText } from '../src/components/section';
import { useAppState } from '../src/hooks/use-app-state';
import { useEdit } from '../src/hooks/use-edit';

/** The step follows from the stored records, so a restart resumes it. */
export default function WelcomeScreen(): ReactElement {
  const check = useAppState(({ records }) => records.levelCheck);
  const isPlaced = useAppState(({ records }) => records.settings.levelCheckTakes > 0);
  const [wentBack, setWentBack] = useState(false);
  const { error, run } = useEdit();

  if (check && !wentBack) return <LevelCheckView check={check} onBack={() => setWentBack(true)} />;
  if (isPlaced) return <PermissionStep />;

  const start = async (): Promise<void> => {
    if (await run(core.edit(startLevelCheck))) setWentBack(false);
  };
  const footer = (
    <>
      <ErrorText message={error} />
      <Button kind="primary" label={check ? 'Resume level check' : 'Start level check'} onPress={start} />
    </>
  );
  return <TopicChecklist title="What have you studied?" footer={footer} />;
}
