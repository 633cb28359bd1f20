import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FloatingButton } from '../../../components/FloatingButton';
import { Screen } from '../../../components/Screen';
import { TabBar } from '../../../components/TabBar';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { SPACING } from '../../../theme/metrics';
import { useGroup } from '../../groups/GroupContext';
import { InviteSheet } from '../../invites/components/InviteSheet';
import { useInvites } from '../../invites/hooks/useInvites';
import { useMembers } from '../../members/hooks/useMembers';
import { formatRequestCount, selectJoinRequests } from '../../members/joinRequestsSlice';
import { useUpcomingSessionsSubscription } from '../../sessions/hooks/useUpcomingSessionsSubscription';
import { useVenues } from '../../venues/hooks/useVenues';
import { GroupHeader } from '../components/GroupHeader';
import { MembersTab } from './MembersTab';
import { SessionsTab } from './SessionsTab';
import { VenuesTab } from './VenuesTab';

const Tabs = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

/** Group home. It holds all three tabs' listeners, so each tab is cached for offline use without a visit. */
export function GroupHomeScreen({ navigation }) {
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
        <Tabs.Screen
          name="Members"
          options={{ tabBarBadge: requestCount > 0 ? formatRequestCount(requestCount) : undefined }}
        >
          {() => <MembersTab {...membersResult} invites={invites} />}
        </Tabs.Screen>
        <Tabs.Screen name="Venues">{() => <VenuesTab {...venuesResult} />}</Tabs.Screen>
      </Tabs.Navigator>
      {invites.openedInvite && <InviteSheet key={invites.openedInvite.code} invites={invites} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
});
