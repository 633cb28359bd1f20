import { ActivityIndicator } from 'react-native';

import { RADII, SIZES } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLOR_BY_VARIANT = { outlined: 'text', plain: 'textMuted', onSport: 'onSport' };

/** A round button. `label` is its accessible name. */
export function IconButton({ icon, label, variant = 'outlined', isLoading = false, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = ICON_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={24} color={iconColor} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { backgroundColor: colors.transparent },
  onSport: { backgroundColor: colors.sportOverlay },
}));
