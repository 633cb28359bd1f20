import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Text } from './Text';

/** The small heading of a week or a day in a list. */
export function Overline({ title }) {
  return (
    <Text role="heading" variant="pill" color="textMuted" style={styles.overline}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  overline: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.8,
  },
});
