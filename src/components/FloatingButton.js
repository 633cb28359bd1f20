import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Button } from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.control + SPACING.md + SPACING.xl;

export function FloatingButton(buttonProps) {
  const styles = useStyles();
  return <Button style={styles.button} {...buttonProps} />;
}

const useStyles = createStylesHook(colors => ({
  button: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
