import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { setTopicExcluded } from '../../app/levels/level-check';
import { includedTopics } from '../../app/levels/topics';
import { TOPIC_IDS, topicExample, topicName, type TopicId } from '../../app/problems';
import { core } from '../../app/wiring';
import { useAppState } from '../../hooks/use-app-state';
import { useEdit } from '../../hooks/use-edit';
import { Formula } from '../formula/formula';
import { Row } from '../row';
import { Screen } from '../screen';
import { ErrorText } from '../section';
import { Text } from '../text';

interface Props {
  title: string;
  onBack?: () => void;
  footer?: ReactNode;
}

export function TopicChecklist({ title, onBack, footer }: Props): ReactElement {
  const included = includedTopics({ topics: useAppState(({ records }) => records.topics) });
  const notation = useAppState(({ records }) => records.settings.logNotation);
  const [triedLast, setTriedLast] = useState(false);
  const { error, run } = useEdit();

  const toggle = (id: TopicId): void => {
    const isLast = included.length === 1 && included.includes(id);
    setTriedLast(isLast);
    if (!isLast) void run(core.edit(setTopicExcluded(id, included.includes(id))));
  };

  const message = triedLast ? 'Keep at least one topic' : error;
  const below = (message || footer) && (
    <>
      <ErrorText message={message} />
      {footer}
    </>
  );
  return (
    <Screen title={title} onBack={onBack} footer={below}>
      <Text color="faint">Alarms ask only the topics that you tick.</Text>
      <View>
        {TOPIC_IDS.map((id) => (
          <Row
            key={id}
            role="checkbox"
            label={topicName(id)}
            checked={included.includes(id)}
            onPress={() => toggle(id)}
          >
            <Formula formula={topicExample(id, notation)} fontSize={15} align="left" />
          </Row>
        ))}
      </View>
    </Screen>
  );
}
