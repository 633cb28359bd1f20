import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { selectMemberships } from '../../groups/groupsSlice';
import { useMembers } from '../../members/hooks/useMembers';
import { FORMER_MEMBER_NAME, selectMembers } from '../../members/membersSlice';
import { useBlockAction } from '../../moderation/moderationActions';
import { selectBlockedUserIds } from '../../profile/profileSlice';

/** The profile stores only ids, so the names come from the members of the user's groups. */
function MembersSync({ groupId }) {
  useMembers(groupId);
  return null;
}

function selectDisplayName(state, groupIds, userId) {
  return groupIds.flatMap(groupId => selectMembers(state, groupId) ?? []).find(({ id }) => id === userId)
    ?.displayName;
}

function BlockedPersonRow({ userId, groupIds }) {
  const displayName = useSelector(state => selectDisplayName(state, groupIds, userId));
  const areMembersLoaded = useSelector(state => groupIds.every(groupId => selectMembers(state, groupId)));
  const name = displayName ?? (areMembersLoaded ? FORMER_MEMBER_NAME : 'Blocked player');
  const { disabled: isPending, onPress } = useBlockAction({ userId, name });
  return (
    <ListRow
      leading={<Avatar userId={userId} name={displayName} />}
      title={name}
      trailing={
        <TextButton label="Unblock" aria-label={`Unblock ${name}`} isLoading={isPending} onPress={onPress} />
      }
    />
  );
}

export function BlockedPeopleScreen() {
  const blockedUserIds = useSelector(selectBlockedUserIds);
  const groupIds = useSelector(selectMemberships)
    .filter(({ status }) => status === 'active')
    .map(({ groupId }) => groupId);

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <ScreenBody>
        <OfflineBanner />
        {blockedUserIds.length === 0 ? (
          <EmptyState
            icon="account-check-outline"
            title="Nobody is blocked"
            message="To block someone, tap their message, or their face on a session."
          />
        ) : (
          <>
            <Text color="textMuted">
              Their messages are hidden from you, except announcements. They aren&apos;t told, and you can
              still play in the same sessions.
            </Text>
            <CardList>
              {blockedUserIds.map(userId => (
                <BlockedPersonRow key={userId} userId={userId} groupIds={groupIds} />
              ))}
            </CardList>
            {groupIds.map(groupId => (
              <MembersSync key={groupId} groupId={groupId} />
            ))}
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
