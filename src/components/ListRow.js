import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/accessibilityHooks';
import { SIZES, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `badge` is a Pill beside the text, or below it in a compact layout. With `onPress` the whole row is a
 * button, so `trailing` must not be a control.
 */
export function ListRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  badge,
  trailing,
  hasChevron,
  onPress,
  children,
  ...containerProps
}) {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading && <View style={styles.side}>{leading}</View>}
      <Stack isFlexible>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
        {badge && isCompact && <Row style={styles.stackedBadge}>{badge}</Row>}
      </Stack>
      {badge && !isCompact && <View style={styles.side}>{badge}</View>}
      {trailing && <View style={styles.side}>{trailing}</View>}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...containerProps}>
      {content}
    </View>
  );
}

export function MenuRow({ label, icon, isDestructive, ...rowProps }) {
  const color = isDestructive ? 'error' : 'text';
  return (
    <ListRow
      leading={<Icon name={icon} size={24} color={color} />}
      title={label}
      titleColor={color}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
  },
  // Centred beside up to three lines of text, and near the top of a taller row.
  side: { alignSelf: 'stretch', justifyContent: 'center', maxHeight: 64 },
  stackedBadge: { marginTop: SPACING.xxs },
});
