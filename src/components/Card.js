import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Stack } from './Stack';

export function Card({ style, ...stackProps }) {
  const styles = useStyles();
  return <Stack gap="sm" style={[styles.card, style]} {...stackProps} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
