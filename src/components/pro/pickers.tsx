import type { ReactElement } from 'react';

import type { Setup } from '../../app/practice/templates';
import { MAX_LEVEL, MIN_LEVEL, TOPIC_IDS, topicName, type TopicId } from '../../app/problems';
import { RANGES } from '../../app/setting-ranges';
import { Chips } from '../chips';
import { Stepper } from '../stepper';

const TOPICS = TOPIC_IDS.map((value) => ({ value, label: topicName(value) }));

export function TopicPicker({
  topicId,
  onChange,
}: {
  topicId: TopicId;
  onChange: (id: TopicId) => void;
}): ReactElement {
  return <Chips label="Topic" options={TOPICS} columns={2} selected={topicId} onPress={onChange} />;
}

interface Props {
  setup: Setup;
  hasCount?: boolean;
  onChange: (setup: Setup) => void;
}

export function SetupPicker({ setup, hasCount, onChange }: Props): ReactElement {
  return (
    <>
      <TopicPicker topicId={setup.topicId} onChange={(topicId) => onChange({ ...setup, topicId })} />
      <Stepper
        label="Level"
        value={setup.level}
        range={[MIN_LEVEL, MAX_LEVEL]}
        onChange={(level) => onChange({ ...setup, level })}
      />
      {hasCount && (
        <Stepper
          label="Count"
          value={setup.count}
          range={RANGES.trainingCount}
          onChange={(count) => onChange({ ...setup, count })}
        />
      )}
    </>
  );
}
