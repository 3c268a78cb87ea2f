import { useEffect, useState, type ReactElement } from 'react';

import { describeChange } from '../../app/levels/describe-change';
import type { RingSession } from '../../database/schemas';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { LevelMeter } from '../levels/level-meter';
import { Notice } from '../notice';
import { Screen } from '../screen';

/** Done appears where Submit was, so it lets the second tap of a double tap pass. */
const DOUBLE_TAP_MS = 600;

interface Props {
  session: RingSession;
  internalLevel: number;
  hasUnsavedChanges: boolean;
  onDone: () => void;
}

export function GoodMorning({ session, internalLevel, hasUnsavedChanges, onDone }: Props): ReactElement {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Screen
      title="Good morning"
      footer={<Button kind="primary" label="Done" disabled={!isReady} onPress={onDone} />}
    >
      {hasUnsavedChanges && <Notice message="The alarm is off, but this answer couldn't be saved." />}
      <EmptyState icon="sun" title="Solved" hint={describeChange(session, internalLevel)} />
      <LevelMeter topicId={session.topicId} internalLevel={internalLevel} />
    </Screen>
  );
}
