import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { PlayerFace } from './PlayerFace';

const MIN_COLUMN_WIDTH = 60;
const MIN_COLUMN_COUNT = 2;
// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * SPACING.md;

/** Returns the number of faces that fit across a card at the current text size. */
export function useFaceColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(fontScale, 1);
  return Math.max(Math.floor((width - HORIZONTAL_INSET) / columnWidth), MIN_COLUMN_COUNT);
}

/** One row of a grid of `players` (see PlayerFace), so that a virtualized list can draw a grid of any size. */
export function FaceRow({ players, columnCount, onPlayerPress }) {
  return (
    <View style={styles.row}>
      {players.map(player => (
        <View key={player.id} style={{ width: `${100 / columnCount}%` }}>
          <PlayerFace player={player} onPress={onPlayerPress} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
});
