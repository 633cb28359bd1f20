import { View } from 'react-native';

import { createStylesHook } from '../../theme/ThemeProvider';
import { CourtTile } from './CourtArt';

/** Three overlapping court tiles. */
export function CourtFan() {
  const styles = useStyles();
  return (
    <View style={styles.fan}>
      <CourtTile sport="tennis" width={144} style={styles.left} />
      <CourtTile sport="squash" width={144} style={styles.right} />
      <CourtTile sport="pickleball" width={180} style={styles.front} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fan: { width: '100%', maxWidth: 326, height: 172, alignItems: 'center' },
  left: { position: 'absolute', top: 34, left: 0, transform: [{ rotate: '-12deg' }] },
  right: { position: 'absolute', top: 34, right: 0, transform: [{ rotate: '12deg' }] },
  front: { boxShadow: `0 8px 24px ${colors.shadow}` },
}));
