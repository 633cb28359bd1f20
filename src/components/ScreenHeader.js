import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** A back button (a close button with `isModal`) and a centred title. */
export function ScreenHeader({ title, isModal = false }) {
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
      <View style={styles.spacer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
  untitled: { paddingBottom: SPACING.sm },
  // Balances the button, so that the title is centred on the screen.
  spacer: { width: SIZES.touchTarget },
});
