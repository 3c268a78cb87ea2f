import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLevel, MAX_LEVEL, topicName, type TopicId } from '../../app/problems';
import { Text } from '../text';
import { space, useColors } from '../theme';

interface StepsProps {
  label: string;
  /** A fraction fills part of a step. */
  value: number;
  count: number;
}

export function Steps({ label, value, count }: StepsProps): ReactElement {
  const { rule, accent } = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={Math.floor(value)}
      style={styles.steps}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.step, { backgroundColor: rule }]}>
          <View style={{ flex: Math.min(1, Math.max(0, value - index)), backgroundColor: accent }} />
        </View>
      ))}
    </View>
  );
}

export function LevelMeter({
  topicId,
  internalLevel,
}: {
  topicId: TopicId;
  internalLevel: number;
}): ReactElement {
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
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
  names: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  topic: { flex: 1 },
});
