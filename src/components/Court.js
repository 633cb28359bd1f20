import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, LayoutAnimationConfig } from 'react-native-reanimated';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { ANIMATION_DURATION_MS, RADII, SPACING } from '../theme/metrics';
import { CourtPlan } from './art/CourtPlan';
import { EmptySpot, PlayerFace } from './PlayerFace';

/** With larger text, the names do not fit on a court. */
export const COURT_MAX_FONT_SCALE = 1.2;

// Reanimated skips it when the system asks for reduced motion.
const PLAYER_ENTERING = FadeInDown.duration(ANIMATION_DURATION_MS);

/** A player who arrives after the first render moves into their spot. */
function SpotList({ spots, onPlayerPress }) {
  return spots.map(({ id, player, emptySpotProps }) => (
    <LayoutAnimationConfig key={id} skipEntering>
      <View style={styles.spot}>
        {player ? (
          <Animated.View key={player.id} entering={PLAYER_ENTERING}>
            <PlayerFace player={player} isOnCourt onPress={onPlayerPress} />
          </Animated.View>
        ) : (
          <EmptySpot {...emptySpotProps} />
        )}
      </View>
    </LayoutAnimationConfig>
  ));
}

/**
 * A court with 2 or 4 `spots`, of which the first half is on one side. A spot is `{ id, player }` (see
 * PlayerFace) or `{ id, emptySpotProps }`. `orientation` is 'horizontal' or 'vertical'.
 */
export function Court({ sport, spots, orientation = 'horizontal', onPlayerPress }) {
  return (
    <View
      testID="court"
      style={[styles.surface, styles[orientation], { backgroundColor: SPORT_COLORS[sport].background }]}
    >
      <CourtPlan sport={sport} orientation={orientation} />
      {chunk(spots, spots.length / 2).map(sideSpots => (
        <View key={sideSpots[0].id} style={orientation === 'vertical' ? styles.spotRow : styles.spotColumn}>
          <SpotList spots={sideSpots} onPlayerPress={onPlayerPress} />
        </View>
      ))}
    </View>
  );
}

/** A row of `spots` (see Court) that do not fill a court. */
export function SpotRow({ sport, spots, onPlayerPress }) {
  return (
    <View
      style={[
        styles.surface,
        styles.spotRow,
        styles.standaloneRow,
        { backgroundColor: SPORT_COLORS[sport].background },
      ]}
    >
      <SpotList spots={spots} onPlayerPress={onPlayerPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.control, overflow: 'hidden' },
  horizontal: {
    height: 172,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  vertical: {
    height: 188,
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  spotRow: { flexDirection: 'row' },
  spotColumn: { width: '34%' },
  standaloneRow: { paddingTop: SPACING.xxs, paddingBottom: SPACING.sm },
  spot: { flex: 1, minWidth: 0, justifyContent: 'center' },
});
