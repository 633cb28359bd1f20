import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CourtFan } from '../../../components/art/CourtFan';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { LoadingState } from '../../../connection/LoadingState';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { useAccountSubscriptions } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { SPACING } from '../../../theme/metrics';
import { selectAreGroupsLoaded, selectMemberships } from '../../groups/groupsSlice';
import { PermissionBanner } from '../../notifications/components/PermissionBanner';
import { GroupNotices } from '../components/GroupNotices';
import { GroupRow } from '../components/GroupRow';
import { GroupsFooter } from '../components/GroupsFooter';
import { GroupsHeader } from '../components/GroupsHeader';
import { UnansweredBanner } from '../components/UnansweredBanner';
import { UpNextCard } from '../components/UpNextCard';

export function GroupsScreen() {
  const currentTime = useCurrentTime();
  const memberships = useSelector(selectMemberships);
  const isLoaded = useSelector(selectAreGroupsLoaded);
  const subscription = useAccountSubscriptions().memberships;
  const hasGroups = memberships.length > 0;
  const isEmpty = isLoaded && !hasGroups;

  return (
    <Screen>
      <GroupsHeader currentTime={currentTime} />
      <ScreenBody gap="sm" contentStyle={styles.content}>
        <OfflineBanner />
        <GroupNotices currentTime={currentTime} />
        <PermissionBanner shouldRequest={hasGroups} />
        {!isLoaded && <LoadingState subject="your groups" shape="rows" subscription={subscription} />}
        {isEmpty && (
          <EmptyState
            art={<CourtFan />}
            title="No groups yet"
            message="Create a group or open an invite link."
          />
        )}
        {hasGroups && (
          <Stack>
            <Stack gap="sm">
              <UpNextCard currentTime={currentTime} />
              <UnansweredBanner currentTime={currentTime} />
            </Stack>
            <SectionHeader title="Your groups" />
            <CardList>
              {memberships.map(membership => (
                <GroupRow key={membership.groupId} membership={membership} currentTime={currentTime} />
              ))}
            </CardList>
          </Stack>
        )}
        <GroupsFooter isStacked={isEmpty} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The tab bar already clears the home indicator.
  content: { paddingBottom: SPACING.md },
});
