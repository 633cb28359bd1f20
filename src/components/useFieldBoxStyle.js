import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

/** Returns the style of the bordered box that text inputs, selects and code digits share. */
export function useFieldBoxStyle({ isFocused = false, hasError = false }) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
}));
