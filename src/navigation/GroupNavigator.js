import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FloatingButton } from '../components/FloatingButton';
import { Screen } from '../components/Screen';
import { OfflineBanner } from '../features/connection/components/OfflineBanner';
import { GroupHeader } from '../features/groups/components/GroupHeader';
import { useGroup } from '../features/groups/GroupContext';
import { InviteSheet } from '../features/invites/components/InviteSheet';
import { useInvites } from '../features/invites/hooks/useInvites';
import { useMembers } from '../features/members/hooks/useMembers';
import { selectJoinRequests } from '../features/members/joinRequestsSlice';
import { MembersTab } from '../features/members/screens/MembersTab';
import { useUpcomingSessionsSubscription } from '../features/sessions/hooks/useUpcomingSessionsSubscription';
import { SessionsTab } from '../features/sessions/screens/SessionsTab';
import { useVenues } from '../features/venues/hooks/useVenues';
import { VenuesTab } from '../features/venues/screens/VenuesTab';
import { SPACING } from '../theme/metrics';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

/** Group home. It holds all three tabs' listeners, so each tab is cached for offline use without a visit. */
export function GroupNavigator({ navigation }) {
  const { group } = useGroup();
  const requestCount = useSelector(state => selectJoinRequests(state, group.id).length);
  const sessionsSubscription = useUpcomingSessionsSubscription(group.id);
  const membersResult = useMembers(group.id);
  const venuesResult = useVenues(group.id);
  const invites = useInvites();

  function renderTabLayout({ children }) {
    return (
      <>
        {children}
        <FloatingButton
          icon="plus"
          label="Propose a session"
          onPress={() => navigation.navigate('ProposeSession', { groupId: group.id })}
        />
      </>
    );
  }

  return (
    <Screen hasArtHeader>
      <GroupHeader invites={invites} />
      <OfflineBanner style={styles.offlineBanner} />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderTabLayout}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Sessions">
          {() => <SessionsTab subscription={sessionsSubscription} invites={invites} />}
        </Tabs.Screen>
        <Tabs.Screen name="Members" options={{ tabBarBadge: requestCount }}>
          {() => <MembersTab {...membersResult} invites={invites} />}
        </Tabs.Screen>
        <Tabs.Screen name="Venues">{() => <VenuesTab {...venuesResult} />}</Tabs.Screen>
      </Tabs.Navigator>
      {invites.openedInvite && <InviteSheet invite={invites.openedInvite} onClose={invites.closeInvite} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
});
