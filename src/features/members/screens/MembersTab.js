import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { NoResultsState } from '../../../components/NoResultsState';
import { SearchInput } from '../../../components/SearchInput';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionList } from '../../../components/SectionList';
import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../theme/metrics';
import { useSearch } from '../../../utils/useSearch';
import { LoadingState } from '../../connection/components/LoadingState';
import { useGroup } from '../../groups/GroupContext';
import { MemberMenu } from '../components/MemberMenu';
import { MemberRow } from '../components/MemberRow';
import { useAdminSections } from '../hooks/useAdminSections';
import { getDisplayName } from '../membersSlice';

const MIN_MEMBER_COUNT_FOR_SEARCH = 6;

/** Puts the current user first, then the other admins. Each part keeps its alphabetical order. */
function sortRoster(members, currentUserId) {
  const otherMembers = members.filter(member => member.id !== currentUserId);
  return [
    ...members.filter(member => member.id === currentUserId),
    ...otherMembers.filter(member => member.role === 'admin'),
    ...otherMembers.filter(member => member.role !== 'admin'),
  ];
}

export function MembersTab({ members, subscription, invites }) {
  const { group, membership, isAdmin } = useGroup();
  const [menuMember, setMenuMember] = useState(null);
  const adminSections = useAdminSections(invites);
  const roster = useMemo(() => sortRoster(members ?? [], membership.userId), [members, membership.userId]);
  const { query, setQuery, results } = useSearch(roster, getDisplayName);

  const rosterHeader = (
    <>
      <SectionHeader title="Members" count={group.memberCount} />
      {(roster.length >= MIN_MEMBER_COUNT_FOR_SEARCH || query !== '') && (
        <Stack style={styles.search}>
          <SearchInput label="Search members" value={query} onChangeText={setQuery} />
        </Stack>
      )}
      {!members && <LoadingState subject="members" shape="rows" subscription={subscription} />}
      {members && results.length === 0 && <NoResultsState onClear={() => setQuery('')} />}
    </>
  );

  function renderMember(member) {
    const hasMenu = isAdmin && member.id !== membership.userId;
    return (
      <MemberRow
        member={member}
        actionIcon="dots-horizontal"
        onPress={hasMenu ? () => setMenuMember(member) : undefined}
      />
    );
  }

  return (
    <>
      <SectionList
        sections={[
          ...adminSections,
          { key: 'members', header: rosterHeader, items: results, renderItem: renderMember },
        ]}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      {menuMember && <MemberMenu member={menuMember} onClose={() => setMenuMember(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.sm },
});
