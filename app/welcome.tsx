import { useState, type ReactElement } from 'react';

import { Button } from '../src/components/button';
import { LevelCheckView } from '../src/components/levels/level-check-view';
import { PermissionStep } from '../src/components/levels/permission-step';
import { TopicChecklist } from '../src/components/levels/topic-checklist';
import { ErrorText } from '../src/components/section';
import { useAppState } from '../src/hooks/use-app-state';
import { useEdit } from '../src/hooks/use-edit';
import { useLevelCheck } from '../src/hooks/use-level-check';
import { useLevelCheckRetake } from '../src/hooks/use-level-check-retake';
import { usePermissionStep } from '../src/hooks/use-permission-step';
import { useTopicChoice } from '../src/hooks/use-topic-choice';

/** The step follows from the stored records, so a restart resumes it. */
export default function WelcomeScreen(): ReactElement {
  const check = useAppState(({ records }) => records.levelCheck);
  const isPlaced = useAppState(({ records }) => records.settings.levelCheckTakes > 0);
  const [wentBack, setWentBack] = useState(false);
  const { error, run } = useEdit();
  const checking = useLevelCheck(check);
  const permission = usePermissionStep();
  const topics = useTopicChoice();
  const take = useLevelCheckRetake();

  if (check && !wentBack)
    return <LevelCheckView {...checking} check={check} onBack={() => setWentBack(true)} />;
  if (isPlaced) return <PermissionStep {...permission} />;

  const start = async (): Promise<void> => {
    if (await run(take.start())) setWentBack(false);
  };
  const footer = (
    <>
      <ErrorText message={error} />
      <Button kind="primary" label={check ? 'Resume level check' : 'Start level check'} onPress={start} />
    </>
  );
  return <TopicChecklist {...topics} title="What have you studied?" footer={footer} />;
}
