import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { CollapsingHeaderProvider } from '../../../components/CollapsingHeaderProvider';
import { Screen } from '../../../components/Screen';
import { TabBar } from '../../../components/TabBar';
import { useGroup } from '../../groups/GroupContext';
import { InviteSheet } from '../../invites/components/InviteSheet';
import { useInvites } from '../../invites/hooks/useInvites';
import { useMembers } from '../../members/hooks/useMembers';
import { formatRequestCount, selectJoinRequests } from '../../members/joinRequestsSlice';
import { useUpcomingSessionsSubscription } from '../../sessions/hooks/useUpcomingSessionsSubscription';
import { useVenues } from '../../venues/hooks/useVenues';
import { GroupHeader } from '../components/GroupHeader';
import { ProposeButton } from '../components/ProposeButton';
import { MembersTab } from './MembersTab';
import { SessionsTab } from './SessionsTab';
import { VenuesTab } from './VenuesTab';

const Tabs = createBottomTabNavigator();

function buildMembersOptions(requestCount) {
  if (requestCount === 0) {
    return {};
  }
  const badge = formatRequestCount(requestCount);
  return {
    tabBarBadge: badge,
    tabBarAccessibilityLabel: `Members, ${badge} ${requestCount === 1 ? 'request' : 'requests'}`,
  };
}

/** Group home. It holds all three tabs' listeners, so each tab is cached for offline use without a visit. */
export function GroupHomeScreen({ navigation }) {
  const { group } = useGroup();
  const requestCount = useSelector(state => selectJoinRequests(state, group.id).length);
  const sessionsSubscription = useUpcomingSessionsSubscription(group.id);
  const membersResult = useMembers(group.id);
  const venuesResult = useVenues(group.id);
  const invites = useInvites();

  function renderTabBar(tabBarProps) {
    const proposeSession = () => navigation.navigate('ProposeSession', { groupId: group.id });
    return <TabBar {...tabBarProps} action={<ProposeButton onPress={proposeSession} />} />;
  }

  return (
    <Screen hasArtHeader>
      <CollapsingHeaderProvider>
        <GroupHeader invites={invites} />
        <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Sessions">
            {() => <SessionsTab subscription={sessionsSubscription} invites={invites} />}
          </Tabs.Screen>
          <Tabs.Screen name="Members" options={buildMembersOptions(requestCount)}>
            {() => <MembersTab {...membersResult} invites={invites} />}
          </Tabs.Screen>
          <Tabs.Screen name="Venues">{() => <VenuesTab {...venuesResult} />}</Tabs.Screen>
        </Tabs.Navigator>
      </CollapsingHeaderProvider>
      {invites.openedInvite && <InviteSheet key={invites.openedInvite.code} invites={invites} />}
    </Screen>
  );
}
