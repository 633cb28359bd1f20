import chunk from 'lodash/chunk';
import floor from 'lodash/floor';
import range from 'lodash/range';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { areSignUpsOpen, isAllocationPending, isAcceptingRsvps, SPORTS } from '@courtfolk/functions/domain';

import { Court, COURT_MAX_FONT_SCALE, SpotRow } from '../../../components/Court';
import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../theme/metrics';
import { useGroup } from '../../groups/GroupContext';
import { useRsvpChoice } from '../../rsvps/hooks/useRsvpChoice';

const SINGLES_SPOT_COUNT = 2;
const DOUBLES_SPOT_COUNT = 4;
const MAX_SPOT_COUNT = 24;
const MIN_SPOT_WIDTH = 56;
const MAX_COLUMN_COUNT = 4;

/** Returns whether the confirmed players of `session` stand on courts. Otherwise they are a grid. */
export function useHasCourts(session) {
  const { capacity } = session;
  const { fontScale } = useWindowDimensions();
  return (
    !isAllocationPending(session) &&
    capacity !== null &&
    capacity <= MAX_SPOT_COUNT &&
    fontScale <= COURT_MAX_FONT_SCALE
  );
}

/** Returns the number of courts in a row, such that the rows are as even as possible. */
function getColumnCount(courtCount, spotsPerCourt, windowWidth) {
  const minCourtWidth = (spotsPerCourt / 2) * MIN_SPOT_WIDTH;
  const maxColumnCount = Math.min(
    Math.floor((windowWidth - 2 * SPACING.md) / minCourtWidth),
    MAX_COLUMN_COUNT,
  );
  return Math.ceil(courtCount / Math.ceil(courtCount / maxColumnCount));
}

/** The confirmed `players` on as many courts as the capacity fills, and the remaining spots in a row. */
export function LineUpCourts({ session, players, currentTime, onPlayerPress }) {
  const { sport } = useGroup().group;
  const { width } = useWindowDimensions();
  const { ownRsvp, chooseStatus } = useRsvpChoice(session, currentTime);
  const { capacity } = session;
  const isOpen = isAcceptingRsvps(session, currentTime) && areSignUpsOpen(session, currentTime);
  const canJoin = isOpen && ownRsvp.status !== 'in';

  const spots = range(capacity).map(index => ({
    id: index,
    player: players[index],
    emptySpotProps: {
      label: isOpen ? 'Open' : 'Empty',
      onPress: canJoin ? () => chooseStatus('in') : undefined,
      'aria-label': 'Take an open spot',
      // Every open spot does the same, so a screen reader gets only the first.
      'aria-hidden': index > players.length,
    },
  }));
  const spotsPerCourt =
    SPORTS[sport].supportsDoubles && capacity >= DOUBLES_SPOT_COUNT ? DOUBLES_SPOT_COUNT : SINGLES_SPOT_COUNT;
  const courtCount = Math.floor(capacity / spotsPerCourt);
  const courts = chunk(spots, spotsPerCourt).slice(0, courtCount);
  const remainingSpots = spots.slice(courtCount * spotsPerCourt);
  const columnCount = getColumnCount(courtCount, spotsPerCourt, width);
  // Rounded down, so that a rounding error cannot wrap a row's last court.
  const columnStyle = { width: `${floor(100 / columnCount, 1)}%` };

  return (
    <Stack gap="xxs">
      <View style={styles.courts}>
        {courts.map(courtSpots => (
          <View key={courtSpots[0].id} style={[styles.column, columnStyle]}>
            <Court
              sport={sport}
              spots={courtSpots}
              orientation={courtCount === 1 ? 'horizontal' : 'vertical'}
              onPlayerPress={onPlayerPress}
            />
          </View>
        ))}
      </View>
      {remainingSpots.length > 0 && (
        <SpotRow sport={sport} spots={remainingSpots} onPlayerPress={onPlayerPress} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  courts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -SPACING.xxs / 2 },
  column: { padding: SPACING.xxs / 2 },
});
