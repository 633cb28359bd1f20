import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { RADII, SPACING } from '../theme/metrics';
import { CourtArt } from './art/CourtArt';
import { FadeOverlay } from './art/FadeOverlay';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

/** The header does not scroll, so at larger text sizes it would leave no room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;

/** A header in the sport's colour, with a back button, `actions` (IconButtons) and `children` below them. */
export function SportHeader({ sport, actions, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = SPORT_COLORS[sport].background;
  return (
    <Stack gap="sm" style={[styles.header, { backgroundColor, paddingTop: insets.top + SPACING.xs }]}>
      <View style={StyleSheet.absoluteFill}>
        <CourtArt sport={sport} width={340} hasBall={false} style={styles.court} />
        <FadeOverlay color={backgroundColor} direction="right" solidFraction={0.35} />
      </View>
      <Row justify="space-between">
        <IconButton icon="chevron-left" label="Back" variant="onSport" onPress={() => navigation.goBack()} />
        <Row>{actions}</Row>
      </Row>
      <Stack gap="xxs" style={styles.content}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  court: { position: 'absolute', top: -28, right: -112, opacity: 0.55 },
  content: { minHeight: 76, justifyContent: 'flex-end', paddingHorizontal: SPACING.xxs },
});
