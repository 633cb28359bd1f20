import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** A back button (a close button with `isModal`), a centred title and an optional IconButton as `action`. */
export function ScreenHeader({ title, isModal = false, action }) {
  const navigation = useNavigation();
  return (
    <Row style={[styles.header, !title && styles.untitled]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Stack isFlexible>
        {title && (
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
        )}
      </Stack>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
  untitled: { paddingBottom: SPACING.sm },
  action: { width: SIZES.touchTarget },
});
