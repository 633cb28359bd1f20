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
import { useClosedSessions } from '../../sessions/hooks/groupSessionHooks';
import { useVenuesPrefetch } from '../../venues/hooks/useVenues';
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

/** Group home. It loads the data of all three tabs, so each is cached for offline use without a visit. */
export function GroupHomeScreen({ navigation }) {
  const { group } = useGroup();
  const requestCount = useSelector(state => selectJoinRequests(state, group.id).length);
  useClosedSessions(group.id);
  const membersResult = useMembers(group.id);
  useVenuesPrefetch(group.id);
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
          <Tabs.Screen name="Sessions">{() => <SessionsTab invites={invites} />}</Tabs.Screen>
          <Tabs.Screen name="Members" options={buildMembersOptions(requestCount)}>
            {() => <MembersTab {...membersResult} invites={invites} />}
          </Tabs.Screen>
          <Tabs.Screen name="Venues" component={VenuesTab} />
        </Tabs.Navigator>
      </CollapsingHeaderProvider>
      {invites.openedInvite && <InviteSheet key={invites.openedInvite.code} invites={invites} />}
    </Screen>
  );
}
