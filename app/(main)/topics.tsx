import type { ReactElement } from 'react';

import { TopicChecklist } from '../../src/components/levels/topic-checklist';
import { useGoBack } from '../../src/hooks/use-go-back';
import { useTopicChoice } from '../../src/hooks/use-topic-choice';

export default function TopicsScreen(): ReactElement {
  return <TopicChecklist {...useTopicChoice()} title="Topics" onBack={useGoBack()} />;
}
