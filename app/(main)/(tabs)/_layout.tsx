import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../../../src/components/icon';
import { useColors } from '../../../src/components/theme';

const TAB_BAR_HEIGHT = 58;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Alarms', icon: 'bell' },
  { name: 'practice', title: 'Practice', icon: 'edit-3' },
  { name: 'stats', title: 'Stats', icon: 'trending-up' },
  { name: 'settings', title: 'Settings', icon: 'sliders' },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: useColors().faint,
        tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
        tabBarLabelStyle: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'faint'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
