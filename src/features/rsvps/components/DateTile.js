import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { formatDayOfMonth, formatLocalDateTime } from '../../../utils/dateFormats';

/** The day of the month of `localDateTime` under its 'month' or 'weekday' (`labelFormat`). */
export function DateTile({ localDateTime, labelFormat, color, isFilled = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isFilled && styles.filled]}>
      <Text variant="pill" color="textMuted" maxFontSizeMultiplier={1.5} style={styles.label}>
        {formatLocalDateTime(localDateTime, labelFormat)}
      </Text>
      <Text variant={isFilled ? 'title' : 'heading'} color={color} maxFontSizeMultiplier={1.5}>
        {formatDayOfMonth(localDateTime)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { minWidth: 36, alignItems: 'center' },
  filled: {
    minWidth: SIZES.control,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
}));
