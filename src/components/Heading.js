import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';

/** A title with an optional muted sentence below it. */
export function Heading({ title, subtitle, variant = 'display', align, ...stackProps }) {
  return (
    <Stack gap={variant === 'display' ? 'xs' : 'xxs'} {...stackProps}>
      <Text
        role="heading"
        variant={variant}
        align={align}
        style={variant === 'display' && styles.displayTitle}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text color="textMuted" align={align}>
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Balances a title that takes two lines.
  displayTitle: { maxWidth: 280 },
});
