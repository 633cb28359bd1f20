import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { SPACING } from '../theme/metrics';
import { FadeOverlay } from './art/FadeOverlay';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { BarTitle, HeaderCourt } from './sportHeaderParts';
import { Stack } from './Stack';

/** A header that always has the look of a collapsed SportHeader. `actions` are IconButtons. */
export function SportBar({ sport, title, subtitle, actions }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = SPORT_COLORS[sport].background;
  return (
    <View style={[styles.header, { backgroundColor }]}>
      <HeaderCourt sport={sport} />
      <FadeOverlay color={backgroundColor} direction="right" solidFraction={0.35} />
      <Row gap="sm" style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="chevron-left" label="Back" variant="onSport" onPress={() => navigation.goBack()} />
        <Stack isFlexible>
          <BarTitle title={title} subtitle={subtitle} />
        </Stack>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  bar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
