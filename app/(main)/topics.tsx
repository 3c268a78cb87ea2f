import type { ReactElement } from 'react';

import { TopicChecklist } from '../../src/components/levels/topic-checklist';
import { useGoBack } from '../../src/hooks/use-go-back';

export default function TopicsScreen(): ReactElement {
  return <TopicChecklist title="Topics" onBack={useGoBack()} />;
}
