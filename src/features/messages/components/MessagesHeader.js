import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { CourtArt } from '../../../components/art/CourtArt';
import { FadeOverlay } from '../../../components/art/FadeOverlay';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { HEADER_MAX_FONT_SCALE } from '../../../components/SportHeader';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { useGroup } from '../../groups/GroupContext';
import { formatSessionStart, joinDetails } from '../../sessions/sessionFormats';

export function MessagesHeader({ session, currentTime }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { group } = useGroup();
  const backgroundColor = SPORT_COLORS[group.sport].background;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <View style={[styles.header, { backgroundColor }]}>
      <CourtArt sport={group.sport} width={340} hasBall={false} style={styles.court} />
      <FadeOverlay color={backgroundColor} direction="right" solidFraction={0.35} />
      <Row gap="sm" style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="chevron-left" label="Back" variant="onSport" onPress={() => navigation.goBack()} />
        <Stack isFlexible>
          <Text role="heading" variant="heading" color="onSport" {...textProps}>
            Messages
          </Text>
          <Text variant="caption" color="onSportMuted" {...textProps}>
            {joinDetails(
              session.status === 'cancelled' && 'Cancelled',
              formatSessionStart(session, currentTime, 'date'),
              group.name,
            )}
          </Text>
        </Stack>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  court: { position: 'absolute', top: -28, right: -112, opacity: 0.55 },
  bar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
