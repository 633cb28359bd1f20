import { useMemo, useState } from 'react';

import { PlaceholderScreen } from '../../../components/Screen';
import { SearchScreen } from '../../../components/SearchScreen';
import { LoadingState } from '../../../connection/LoadingState';
import { useGroup } from '../../groups/GroupContext';
import { MemberRow } from '../components/MemberRow';
import { RoleDialog } from '../components/RoleDialog';
import { useMembers } from '../hooks/useMembers';
import { getDisplayName } from '../membersSlice';

/** Lets the last admin promote a member, before leaving the group or deleting their account. */
export function ChooseAdminScreen({ navigation }) {
  const { group } = useGroup();
  const { members, subscription } = useMembers(group.id);
  const candidates = useMemo(() => members?.filter(member => member.role !== 'admin'), [members]);
  const [chosenMember, setChosenMember] = useState(null);

  if (!candidates) {
    return (
      <PlaceholderScreen>
        <LoadingState subject="members" shape="rows" subscription={subscription} />
      </PlaceholderScreen>
    );
  }
  return (
    <SearchScreen
      title="Choose an admin"
      searchLabel="Search members"
      items={candidates}
      getSearchText={getDisplayName}
      renderItem={member => (
        <MemberRow member={member} actionIcon="chevron-right" onPress={() => setChosenMember(member)} />
      )}
    >
      {chosenMember && (
        <RoleDialog
          member={chosenMember}
          role="admin"
          onSuccess={() => navigation.goBack()}
          onClose={() => setChosenMember(null)}
        />
      )}
    </SearchScreen>
  );
}
