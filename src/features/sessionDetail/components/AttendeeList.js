import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useState } from 'react';
import { View } from 'react-native';

import { getRespondentIds, isAcceptingRsvps } from '@courtfolk/functions/domain';

import { FaceRow, useFaceColumnCount } from '../../../components/FaceRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionList } from '../../../components/SectionList';
import { LoadingState } from '../../../connection/LoadingState';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useMembers } from '../../members/hooks/useMembers';
import { usePlayerLookup } from '../hooks/usePlayerLookup';
import { LineUpCourts, useHasCourts } from './LineUpCourts';
import { PlayerSheet } from './PlayerSheet';
import { RemindButton } from './RemindButton';
import { CollapsibleStatusHeader, StatusHeader } from './StatusHeader';

/** Lists the players of each RSVP status and the members without an RSVP, below `header`. */
export function AttendeeList({ session, currentTime, header }) {
  const styles = useStyles();
  const { members, subscription } = useMembers(session.groupId);
  const getPlayer = usePlayerLookup(session, currentTime);
  const hasCourts = useHasCourts(session);
  const columnCount = useFaceColumnCount();
  const [expandedTitles, setExpandedTitles] = useState([]);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const selectPlayer = player => setSelectedUserId(player.id);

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
    const { confirmedUserIds } = session;
    const heading = <SectionHeader title="In" count={confirmedUserIds.length} />;
    if (!hasCourts) {
      return buildCardSection('grid', buildGridItems('In', confirmedUserIds, false), heading);
    }
    return {
      key: 'courts',
      header: (
        <>
          {heading}
          <LineUpCourts
            session={session}
            players={confirmedUserIds.map(getPlayer)}
            currentTime={currentTime}
            onPlayerPress={selectPlayer}
          />
        </>
      ),
    };
  }

  function buildSections() {
    if (!members) {
      return [
        { key: 'players', header: <SectionHeader title="Players" /> },
        {
          key: 'loading',
          header: <LoadingState subject="players" shape="rows" subscription={subscription} />,
        },
      ];
    }
    const nonRespondentIds = isAcceptingRsvps(session, currentTime)
      ? difference(
          members.map(member => member.id),
          getRespondentIds(session),
        )
      : [];
    const remindButton = (
      <RemindButton session={session} nonRespondentIds={nonRespondentIds} currentTime={currentTime} />
    );
    return [
      buildConfirmedSection(),
      buildCardSection('expanded', [
        ...buildStatusItems('Waitlist', session.waitlistedUserIds),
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
          currentTime={currentTime}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  cardGap: { height: SPACING.sm },
  firstRow: { paddingTop: SPACING.xs },
  // Covers the card's divider, which belongs only between two statuses.
  continuedRow: { marginTop: -1, paddingTop: 1, backgroundColor: colors.surface },
  lastRow: { paddingBottom: SPACING.md },
}));
