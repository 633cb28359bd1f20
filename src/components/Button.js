import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'border' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  inverse: { background: 'text', foreground: 'background' },
  destructive: { background: 'errorTint', foreground: 'error' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning', border: 'warning' },
  info: { background: 'infoTint', foreground: 'info', border: 'info' },
  onSport: { background: 'sportControl', foreground: 'onSport' },
  onSportSelected: { background: 'onSport', foreground: 'onPrimary' },
  text: { background: 'transparent', foreground: 'primaryText' },
  destructiveText: { background: 'transparent', foreground: 'error' },
  disabled: { background: 'surfaceMuted', foreground: 'textMuted' },
};

/** `size` is 'large', 'medium' or 'small'. `isFlexible` shares a Row's width with its siblings. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border = 'transparent' } = VARIANTS[isDisabled ? 'disabled' : variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[size], colorStyle, isFlexible && styles.flexible, style]}
      {...touchableProps}
    >
      <Row gap={size === 'large' ? 'xs' : 'xxs'} justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={foreground} />}
        <Text
          variant={size === 'small' ? 'label' : 'button'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

/** A Button without a fill, for secondary actions beside text. */
export function TextButton({ isDestructive = false, ...buttonProps }) {
  return (
    <Button
      variant={isDestructive ? 'destructiveText' : 'text'}
      size="small"
      style={styles.unpadded}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  large: { minHeight: SIZES.control, paddingHorizontal: SPACING.md },
  medium: { minHeight: SIZES.compactControl, paddingHorizontal: SPACING.xxs },
  small: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm, borderRadius: RADII.chip },
  flexible: { flexGrow: 1, minWidth: '47%', paddingHorizontal: SPACING.xxs },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  unpadded: { paddingHorizontal: 0 },
});
