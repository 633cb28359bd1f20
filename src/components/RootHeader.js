import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** The header of a root tab: a `caption` above a large `title`, and an optional round `action`. */
export function RootHeader({ title, caption, action }) {
  return (
    <Row style={styles.header}>
      <Stack isFlexible>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} numberOfLines={2}>
          {caption}
        </Text>
        <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
});
