import { StyleSheet } from 'react-native';

import { TONES } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { forceLeftToRight } from '../utils/text';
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

/** Reports that one part of a screen failed to load. */
export function RetryBanner({ message, onRetry }) {
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.sm, borderRadius: RADII.control },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
