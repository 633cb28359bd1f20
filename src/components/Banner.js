import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TONES } from '../theme/tones';
import { forceLeftToRight } from '../utils/forceLeftToRight';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `action` is an optional `{ label, accessibilityLabel, onPress }`. */
export function Banner({ icon, message, tone = 'neutral', action, style, ...rowProps }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[background] }, style]} {...rowProps}>
      <Icon name={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {forceLeftToRight(message)}
      </Text>
      {action && (
        <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={foreground} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.sm, borderRadius: RADII.control },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
