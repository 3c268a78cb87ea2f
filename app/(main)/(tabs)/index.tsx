import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AlarmRow } from '../../../src/components/alarms/alarm-row';
import { BrowserNote } from '../../../src/components/alarms/browser-note';
import { Button } from '../../../src/components/button';
import { EmptyState } from '../../../src/components/empty-state';
import { Notice } from '../../../src/components/notice';
import { Screen } from '../../../src/components/screen';
import { space } from '../../../src/components/theme';
import { useAlarmList } from '../../../src/hooks/use-alarm-list';
import { useUses24Hours } from '../../../src/hooks/use-clock-style';
import { useNotices } from '../../../src/hooks/use-notices';

const openAlarm = (id: string): void => router.navigate(`/alarm/${id}`);

export default function AlarmListScreen(): ReactElement {
  const { alarms, now, canRing, isTestPending, error, toggle, remove, test } = useAlarmList();
  const notices = useNotices();
  const uses24Hours = useUses24Hours();
  return (
    <Screen
      title="Alarms"
      inTab
      fills
      action={
        <Button
          kind="quiet"
          label={isTestPending ? 'About to ring…' : 'Test alarm'}
          disabled={isTestPending || !canRing}
          onPress={test}
        />
      }
      error={error}
      footer={<Button kind="primary" icon="plus" label="Add alarm" onPress={() => openAlarm('new')} />}
    >
      <GestureHandlerRootView>
        <FlatList
          data={alarms}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <AlarmRow
              alarm={item}
              {...{ now, canRing, uses24Hours }}
              onOpen={openAlarm}
              onToggle={toggle}
              onDelete={remove}
            />
          )}
          ListHeaderComponent={
            <View style={styles.notices}>
              {notices.map((notice) => (
                <Notice key={notice.message} {...notice} />
              ))}
              <BrowserNote />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="bell"
              title="No alarms yet"
              hint="Add one, or try Test alarm to see how waking up works."
            />
          }
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.l },
  notices: { gap: space.s, paddingVertical: space.xs },
});
