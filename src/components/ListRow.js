import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onPress` the whole row is a button, so `trailing` must not be a control. */
export function ListRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  trailing,
  hasChevron,
  onPress,
  children,
  ...containerProps
}) {
  const content = (
    <>
      {leading}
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
      </Stack>
      {trailing}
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
  },
});
