import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { CourtTile } from './CourtArt';
import { FadeOverlay } from './FadeOverlay';

const SPORT_ROWS = [
  ['squash', 'tennis', 'pickleball'],
  ['tableTennis', 'badminton', 'tennis'],
  ['squash', 'pickleball', 'tableTennis'],
  ['badminton', 'tennis', 'squash'],
  ['pickleball', 'tableTennis', 'badminton'],
];

/** A tilted grid of the five courts that fills its container. */
export function CourtMosaic({ style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.mosaic, style]}>
      <Stack gap="sm" style={styles.grid}>
        {SPORT_ROWS.map(sports => (
          <Row key={sports.join()} gap="sm">
            {sports.map(sport => (
              <CourtTile key={sport} sport={sport} width={208} />
            ))}
          </Row>
        ))}
      </Stack>
      <View style={styles.statusBarShade}>
        <FadeOverlay color={colors.artBackground} direction="down" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  mosaic: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: colors.artBackground,
  },
  grid: { position: 'absolute', transform: [{ rotate: '-10deg' }] },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, height: 140, opacity: 0.75 },
}));
