import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLevel, MAX_LEVEL, topicName, type TopicId } from '../../app/problems';
import { Steps } from '../steps';
import { Text } from '../text';
import { space } from '../theme';

interface Props {
  topicId: TopicId;
  internalLevel: number;
}

export function LevelMeter({ topicId, internalLevel }: Props): ReactElement {
  const level = Math.floor(internalLevel);
  return (
    <View style={{ gap: space.s }}>
      <View style={styles.names}>
        <Text style={styles.topic}>{topicName(topicId)}</Text>
        <Text variant="heading">{`Level ${level}`}</Text>
      </View>
      <Steps label={`${topicName(topicId)} level`} value={internalLevel} count={MAX_LEVEL} />
      <Text variant="caption" color="faint">
        {describeLevel(topicId, level)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  topic: { flexGrow: 1, flexBasis: 160 },
});
