import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { TabBar } from '../components/TabBar';
import { GroupsScreen } from '../features/groupList/screens/GroupsScreen';
import { selectUnreadCount } from '../features/notifications/notificationsSlice';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { selectUnansweredCount } from '../features/schedule/scheduleSelectors';
import { ScheduleScreen } from '../features/schedule/screens/ScheduleScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { useCurrentTime } from '../hooks/timeHooks';

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

/** Returns the screen options of a tab that shows `count`, which a screen reader reads before `description`. */
function buildBadgeOptions(count, description) {
  return ({ route }) =>
    count === 0
      ? {}
      : {
          tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count),
          tabBarAccessibilityLabel: `${route.name}, ${count} ${description}`,
        };
}

/** The bottom of the signed-in stack. Android's back button returns to Groups from any other tab. */
export function RootTabs() {
  const currentTime = useCurrentTime();
  const unansweredCount = useSelector(state => selectUnansweredCount(state, currentTime));
  const unreadCount = useSelector(state => selectUnreadCount(state, currentTime));
  return (
    <Tabs.Navigator backBehavior="firstRoute" tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Groups" component={GroupsScreen} />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={buildBadgeOptions(unansweredCount, 'to answer')}
      />
      <Tabs.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={buildBadgeOptions(unreadCount, 'unread')}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
