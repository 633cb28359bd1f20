import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { SPACING } from '../theme/metrics';
import { CourtArt } from './art/CourtArt';
import { FadeOverlay } from './art/FadeOverlay';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { HEADER_MAX_FONT_SCALE } from './SportHeader';
import { Stack } from './Stack';
import { Text } from './Text';

/** A header that always has the look of a collapsed SportHeader. `actions` are IconButtons. */
export function SportBar({ sport, title, subtitle, actions }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = SPORT_COLORS[sport].background;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <View style={[styles.header, { backgroundColor }]}>
      <CourtArt sport={sport} width={340} hasBall={false} style={styles.court} />
      <FadeOverlay color={backgroundColor} direction="right" solidFraction={0.35} />
      <Row gap="sm" style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="chevron-left" label="Back" variant="onSport" onPress={() => navigation.goBack()} />
        <Stack isFlexible>
          <Text role="heading" variant="heading" color="onSport" {...textProps}>
            {title}
          </Text>
          <Text variant="caption" color="onSportMuted" {...textProps}>
            {subtitle}
          </Text>
        </Stack>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  court: { position: 'absolute', top: -28, right: -112, opacity: 0.55 },
  bar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
