import type { ReactElement } from 'react';

import { describeChange } from '../../app/levels/describe-change';
import type { RingSession } from '../../database/schemas';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { LevelMeter } from '../levels/level-meter';
import { Notice } from '../notice';
import { Screen } from '../screen';

interface Props {
  session: RingSession;
  internalLevel: number;
  hasUnsavedChanges: boolean;
  onDone: () => void;
}

export function GoodMorning({ session, internalLevel, hasUnsavedChanges, onDone }: Props): ReactElement {
  return (
    <Screen title="Good morning" footer={<Button kind="primary" label="Done" onPress={onDone} />}>
      {hasUnsavedChanges && <Notice message="The alarm is off, but this answer couldn't be saved." />}
      <EmptyState icon="sun" title="Solved" hint={describeChange(session, internalLevel)} />
      <LevelMeter topicId={session.topicId} internalLevel={internalLevel} />
    </Screen>
  );
}
