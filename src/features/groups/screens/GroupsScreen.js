import { useSelector } from 'react-redux';

import { CourtFan } from '../../../components/art/CourtFan';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { LoadingState } from '../../connection/components/LoadingState';
import { OfflineBanner } from '../../connection/components/OfflineBanner';
import { usePendingLink } from '../../links/hooks/usePendingLink';
import { PermissionBanner } from '../../notifications/components/PermissionBanner';
import { usePushMessages } from '../../notifications/hooks/usePushMessages';
import { UpNextCard } from '../../sessions/components/UpNextCard';
import { GroupNotices } from '../components/GroupNotices';
import { GroupRow } from '../components/GroupRow';
import { GroupsFooter } from '../components/GroupsFooter';
import { GroupsHeader } from '../components/GroupsHeader';
import { selectAreGroupsLoaded, selectMemberships } from '../groupsSlice';
import { useOwnMembershipsSubscription } from '../hooks/useOwnMembershipsSubscription';

function GroupsLoadingState() {
  const subscription = useOwnMembershipsSubscription();
  return <LoadingState subject="your groups" shape="rows" subscription={subscription} />;
}

/** The root of the stack. It stays mounted under every other screen, so it handles links and pushes. */
export function GroupsScreen() {
  const currentTime = useCurrentTime();
  const memberships = useSelector(selectMemberships);
  const isLoaded = useSelector(selectAreGroupsLoaded);
  const hasGroups = memberships.length > 0;
  const isEmpty = isLoaded && !hasGroups;
  usePendingLink();
  usePushMessages();

  return (
    <Screen>
      <GroupsHeader currentTime={currentTime} />
      <ScreenBody gap="sm" footer={<GroupsFooter isStacked={isEmpty} />}>
        <OfflineBanner />
        <GroupNotices />
        <PermissionBanner shouldRequest={hasGroups} />
        {!isLoaded && <GroupsLoadingState />}
        {isEmpty && (
          <EmptyState
            art={<CourtFan />}
            title="No groups yet"
            message="Create a group or open an invite link."
          />
        )}
        {hasGroups && (
          <Stack>
            <UpNextCard currentTime={currentTime} />
            <SectionHeader title="Your groups" />
            <CardList>
              {memberships.map(membership => (
                <GroupRow key={membership.groupId} membership={membership} currentTime={currentTime} />
              ))}
            </CardList>
          </Stack>
        )}
      </ScreenBody>
    </Screen>
  );
}
