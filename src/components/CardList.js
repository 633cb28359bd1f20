import { Children } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

/** One row's slice of a card, so that a virtualized list can draw a card of any length. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  segment: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
