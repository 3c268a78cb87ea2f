import { useState, type ReactElement } from 'react';

import { Button } from '../src/components/button';
import { LevelCheckView } from '../src/components/levels/level-check-view';
import { PermissionStep } from '../src/components/levels/permission-step';
import { TopicChecklist } from '../src/components/levels/topic-checklist';
import { useLevelCheck } from '../src/hooks/use-level-check';
import { useLevelCheckStart } from '../src/hooks/use-level-check-start';
import { useOnboarding } from '../src/hooks/use-onboarding';
import { useTopicChoice } from '../src/hooks/use-topic-choice';

/** The step follows from the stored records, so a restart resumes it. */
export default function WelcomeScreen(): ReactElement {
  const topics = useTopicChoice();
  const take = useLevelCheckStart();
  const { run } = useLevelCheck();
  const { isPlaced, error, finish } = useOnboarding();
  const [wentBack, setWentBack] = useState(false);

  if (run && !wentBack) return <LevelCheckView {...run} onBack={() => setWentBack(true)} />;
  if (isPlaced) return <PermissionStep error={error} onAsk={finish} />;
  return (
    <TopicChecklist
      {...topics}
      title="What have you studied?"
      message={topics.message ?? take.error}
      footer={
        <Button
          kind="primary"
          label={run ? 'Resume level check' : 'Start level check'}
          onPress={async () => (await take.start()) && setWentBack(false)}
        />
      }
    />
  );
}
