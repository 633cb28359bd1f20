import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import {
  areSignUpsOpen,
  canManageSession,
  getGuests,
  getRespondentIds,
  isAcceptingRsvps,
} from '@courtfolk/functions/domain';

import { FaceRow, useFaceColumnCount } from '../../../components/FaceRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionList } from '../../../components/SectionList';
import { LoadingState } from '../../../connection/LoadingState';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useGroup } from '../../groups/GroupContext';
import { useMembers } from '../../members/hooks/useMembers';
import { MessagesRow } from '../../messages/components/MessagesRow';
import { formatWaitlistTitle } from '../attendanceFormats';
import { usePlayerLookup } from '../hooks/usePlayerLookup';
import { AddGuestDialog } from './AddGuestDialog';
import { GuestSheet } from './GuestSheet';
import { LineUpCourts, useHasCourts } from './LineUpCourts';
import { LineUpHeader } from './LineUpHeader';
import { PlayerSheet } from './PlayerSheet';
import { RemindButton } from './RemindButton';
import { CollapsibleStatusHeader, StatusHeader } from './StatusHeader';

function listPlayerIds(userIds, guests) {
  return [...userIds, ...guests.map(({ id }) => id)];
}

/** Lists the players of each RSVP status and the members without an RSVP, below `header`. */
export function AttendeeList({ session, currentTime, header }) {
  const styles = useStyles();
  const { membership } = useGroup();
  const { members, subscription } = useMembers(session.groupId);
  const getPlayer = usePlayerLookup(session, currentTime);
  const hasCourts = useHasCourts(session);
  const columnCount = useFaceColumnCount();
  const [expandedTitles, setExpandedTitles] = useState([]);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const [selectedGuestId, setSelectedGuestId] = useState(null);
  const [newGuest, setNewGuest] = useState(null);
  const selectPlayer = useCallback(
    ({ id, guest }) => (guest ? setSelectedGuestId(id) : setSelectedUserId(id)),
    [],
  );
  // Someone else can remove the guest while their sheet is open.
  const isGuestSheetOpen = getGuests(session).some(({ id }) => id === selectedGuestId);

  // An item is `{ id, render }`: a heading or one row of faces. Only the items near the viewport are rendered.
  function buildGridItems(title, userIds, hasHeading = true) {
    return chunk(userIds, columnCount).map((rowUserIds, index, rows) => ({
      id: `${title}/${index}`,
      render: () => (
        <View
          style={[
            index > 0 || hasHeading ? styles.continuedRow : styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
          ]}
        >
          <FaceRow
            players={rowUserIds.map(getPlayer)}
            columnCount={columnCount}
            onPlayerPress={selectPlayer}
          />
        </View>
      ),
    }));
  }

  function buildStatusItems(title, userIds) {
    const heading = { id: title, render: () => <StatusHeader title={title} count={userIds.length} /> };
    return userIds.length === 0 ? [] : [heading, ...buildGridItems(title, userIds)];
  }

  function buildCollapsibleItems(title, userIds, action) {
    const isExpanded = expandedTitles.includes(title);
    const heading = {
      id: title,
      render: () => (
        <CollapsibleStatusHeader
          key={title}
          title={title}
          userIds={userIds}
          getPlayer={getPlayer}
          action={action}
          isExpanded={isExpanded}
          onToggle={() => setExpandedTitles(titles => xor(titles, [title]))}
        />
      ),
    };
    return userIds.length === 0 ? [] : [heading, ...buildGridItems(title, isExpanded ? userIds : [])];
  }

  function buildCardSection(key, items, sectionHeader = <View style={styles.cardGap} />) {
    return items.length > 0 && { key, header: sectionHeader, items, renderItem: item => item.render() };
  }

  function buildConfirmedSection() {
    const playerIds = listPlayerIds(session.confirmedUserIds, session.confirmedGuests);
    const heading = (
      <LineUpHeader
        session={session}
        currentTime={currentTime}
        onAddGuest={hostUserId => setNewGuest({ hostUserId })}
      />
    );
    if (!hasCourts) {
      const hasAddButtons = isAcceptingRsvps(session, currentTime) && canManageSession(session, membership);
      const emptySection = hasAddButtons && { key: 'empty', header: heading };
      return buildCardSection('grid', buildGridItems('In', playerIds, false), heading) || emptySection;
    }
    return {
      key: 'courts',
      header: (
        <>
          {heading}
          <LineUpCourts
            session={session}
            players={playerIds.map(getPlayer)}
            currentTime={currentTime}
            onPlayerPress={selectPlayer}
          />
        </>
      ),
    };
  }

  /** Messages follow the courts, but precede a grid of faces, which can be several screens long. */
  function addMessagesSection(lineUpSection) {
    const messagesSection = {
      key: 'messages',
      header: (
        <View style={styles.messages}>
          <MessagesRow session={session} />
        </View>
      ),
    };
    return hasCourts ? [lineUpSection, messagesSection] : [messagesSection, lineUpSection];
  }

  function buildSections() {
    if (!members) {
      return addMessagesSection({
        key: 'loading',
        header: (
          <>
            <SectionHeader title="Players" />
            <LoadingState subject="players" shape="rows" subscription={subscription} />
          </>
        ),
      });
    }
    const nonRespondentIds = isAcceptingRsvps(session, currentTime)
      ? difference(
          members.map(member => member.id),
          getRespondentIds(session),
        )
      : [];
    const remindButton = areSignUpsOpen(session, currentTime) ? (
      <RemindButton session={session} nonRespondentIds={nonRespondentIds} currentTime={currentTime} />
    ) : undefined;
    return [
      ...addMessagesSection(buildConfirmedSection()),
      buildCardSection('expanded', [
        ...buildStatusItems(
          formatWaitlistTitle(session),
          listPlayerIds(session.waitlistedUserIds, session.waitlistedGuests),
        ),
        ...buildStatusItems('Maybe', session.maybeUserIds),
      ]),
      buildCardSection('collapsible', [
        ...buildCollapsibleItems('Out', session.outUserIds),
        ...buildCollapsibleItems('No answer yet', nonRespondentIds, remindButton),
      ]),
    ];
  }

  return (
    <>
      <SectionList ListHeaderComponent={header} sections={buildSections()} />
      {selectedUserId && (
        <PlayerSheet
          key={selectedUserId}
          session={session}
          player={getPlayer(selectedUserId)}
          getPlayer={getPlayer}
          currentTime={currentTime}
          onClose={() => setSelectedUserId(null)}
        />
      )}
      {isGuestSheetOpen && (
        <GuestSheet
          session={session}
          player={getPlayer(selectedGuestId)}
          getPlayer={getPlayer}
          currentTime={currentTime}
          onClose={() => setSelectedGuestId(null)}
        />
      )}
      {newGuest && (
        <AddGuestDialog
          session={session}
          host={newGuest.hostUserId && getPlayer(newGuest.hostUserId)}
          onClose={() => setNewGuest(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  cardGap: { height: SPACING.sm },
  messages: { paddingTop: SPACING.sm },
  firstRow: { paddingTop: SPACING.xs },
  // Covers the card's divider, which belongs only between two statuses.
  continuedRow: { marginTop: -1, paddingTop: 1, backgroundColor: colors.surface },
  lastRow: { paddingBottom: SPACING.md },
}));
