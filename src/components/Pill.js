import { StyleSheet } from 'react-native';

import { TONES } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xxs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="pill"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
