import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../../theme/typography';

/** The tab bar's action. Its label takes two lines, so that it fits beside three tabs on a narrow phone. */
export function ProposeButton({ onPress }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable aria-label="Propose a session" onPress={onPress} style={styles.button}>
      {!isCompact && <Icon name="plus" color="onPrimary" />}
      <Text
        variant="label"
        color="onPrimary"
        align={isCompact ? 'center' : 'left'}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {'Propose\na session'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: SIZES.compactControl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.primary,
  },
  label: { fontFamily: FONT_FAMILIES.bold, lineHeight: 16 },
}));
