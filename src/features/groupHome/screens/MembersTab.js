import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components/Button';
import { NoResultsState } from '../../../components/EmptyState';
import { Note } from '../../../components/Note';
import { SearchInput } from '../../../components/SearchInput';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { LoadingState } from '../../../connection/LoadingState';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useSearch } from '../../../hooks/useSearch';
import { SPACING } from '../../../theme/metrics';
import { EmailInviteRow } from '../../emailInvites/components/EmailInviteRow';
import { EmailInvitesHeader } from '../../emailInvites/components/EmailInvitesHeader';
import { WithdrawInviteDialog } from '../../emailInvites/components/WithdrawInviteDialog';
import { useEmailInvites } from '../../emailInvites/hooks/useEmailInvites';
import { useGroup } from '../../groups/GroupContext';
import { InviteRow } from '../../invites/components/InviteRow';
import { InvitesHeader } from '../../invites/components/InvitesHeader';
import { ApproveAllButton } from '../../members/components/ApproveAllButton';
import { JoinRequestRow } from '../../members/components/JoinRequestRow';
import { MemberMenu } from '../../members/components/MemberMenu';
import { MemberRow } from '../../members/components/MemberRow';
import { useJoinRequestRows } from '../../members/hooks/useJoinRequestRows';
import { formatRequestCount, isRequestListFull } from '../../members/joinRequestsSlice';
import { getDisplayName } from '../../members/membersSlice';
import { TabList } from '../components/TabList';

const MIN_MEMBER_COUNT_FOR_SEARCH = 6;

/** Returns the join request and invite code sections of a SectionList. */
function buildAdminSections({ joinRequests: { rows, requestCount, recordOutcome }, invites, currentTime }) {
  const isListFull = isRequestListFull(requestCount);
  const requestsTitle = requestCount > 0 ? `Requests · ${formatRequestCount(requestCount)}` : 'Requests';
  const requestsAction = (
    <ApproveAllButton
      rows={rows}
      isListFull={isListFull}
      onApproved={approvedRows => recordOutcome(approvedRows, 'hidden')}
    />
  );
  return [
    rows.length > 0 && {
      key: 'requests',
      header: <SectionHeader title={requestsTitle} action={requestsAction} />,
      items: rows,
      // The key stops a recycled row from showing another request's spinner.
      renderItem: row => (
        <JoinRequestRow
          key={row.id}
          row={row}
          currentTime={currentTime}
          onAnswered={outcome => recordOutcome([row], outcome)}
        />
      ),
    },
    isListFull && {
      key: 'moreRequests',
      header: (
        <Note
          icon="information-outline"
          message="Newer requests appear as you answer these."
          style={styles.note}
        />
      ),
    },
    {
      key: 'invites',
      header: <InvitesHeader invites={invites} />,
      items: invites.activeInvites,
      renderItem: invite => (
        <InviteRow invite={invite} currentTime={currentTime} onPress={() => invites.openInvite(invite)} />
      ),
    },
  ];
}

function buildEmailInviteSections({ emailInvites, currentTime, onWithdraw }) {
  const { visibleInvites, inviteCount, isCollapsible, isExpanded, toggleExpanded } = emailInvites;
  return [
    {
      key: 'emailInvites',
      header: <EmailInvitesHeader emailInvites={emailInvites} />,
      items: visibleInvites,
      renderItem: invite => (
        <EmailInviteRow invite={invite} currentTime={currentTime} onWithdraw={() => onWithdraw(invite)} />
      ),
    },
    isCollapsible && {
      key: 'emailInvitesToggle',
      header: (
        <TextButton label={isExpanded ? 'Show fewer' : `Show all ${inviteCount}`} onPress={toggleExpanded} />
      ),
    },
  ];
}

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
  const currentTime = useCurrentTime();
  const joinRequests = useJoinRequestRows(group.id);
  const emailInvites = useEmailInvites();
  const [inviteToWithdraw, setInviteToWithdraw] = useState(null);
  const adminSections = isAdmin
    ? [
        ...buildAdminSections({ joinRequests, invites, currentTime }),
        ...buildEmailInviteSections({ emailInvites, currentTime, onWithdraw: setInviteToWithdraw }),
      ]
    : [];
  const roster = useMemo(() => sortRoster(members ?? [], membership.userId), [members, membership.userId]);
  const { query, setQuery, results } = useSearch(roster, getDisplayName);
  const listRef = useRef(null);

  const rosterHeader = (
    <>
      <SectionHeader title="Members" count={group.memberCount} />
      {(roster.length >= MIN_MEMBER_COUNT_FOR_SEARCH || query !== '') && (
        <Stack style={styles.search}>
          <SearchInput
            label="Search members"
            value={query}
            onChangeText={setQuery}
            // KeyboardAwareScrollView can leave a field inside FlashList 2 behind the keyboard.
            onFocus={() => listRef.current.scrollToSection('members')}
          />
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
      <TabList
        ref={listRef}
        sections={[
          ...adminSections,
          { key: 'members', header: rosterHeader, items: results, renderItem: renderMember },
        ]}
      />
      {inviteToWithdraw && (
        <WithdrawInviteDialog invite={inviteToWithdraw} onClose={() => setInviteToWithdraw(null)} />
      )}
      {menuMember && <MemberMenu member={menuMember} onClose={() => setMenuMember(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm },
  search: { marginBottom: SPACING.sm },
});
