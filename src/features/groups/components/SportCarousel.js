import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SPORT_IDS, SPORTS } from '@courtfolk/functions/domain';

import { Note } from '../../../components/Note';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SportCard } from '../../../components/SportCard';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';

const SIDE_INSET = 40;
const CARD_GAP = SPACING.sm;

function PreviewCard({ sport, groupName, width }) {
  const styles = useStyles();
  const { label, icon } = SPORTS[sport];
  return (
    <SportCard sport={sport} courtWidth={width * 0.56} courtOverflow={0.22} style={[styles.card, { width }]}>
      <View style={[styles.cardTop, { minHeight: width * 0.31 }]}>
        <Pill tone="overlay" icon={icon} label={label} />
      </View>
      <Stack>
        <Text variant="title" color={groupName ? 'onSport' : 'onSportMuted'}>
          {groupName || "Your group's name"}
        </Text>
        <Note gap="xxs" icon="lock-outline" color="onSportMuted" message="Private group" />
      </Stack>
    </SportCard>
  );
}

/** A preview card for each sport. It follows `sport`, and swiping it calls `onChange`. */
export function SportCarousel({ sport, groupName, onChange }) {
  const styles = useStyles();
  const cardWidth = useWindowDimensions().width - 2 * SIDE_INSET;
  const pageWidth = cardWidth + CARD_GAP;
  const selectedIndex = SPORT_IDS.indexOf(sport);
  const scrollViewRef = useRef(null);
  const visibleIndexRef = useRef(0);

  // Not animated: the scroll events on the way would select the sports in between.
  function scrollToSelectedSport() {
    if (visibleIndexRef.current !== selectedIndex) {
      scrollViewRef.current.scrollTo({ x: selectedIndex * pageWidth, animated: false });
    }
  }
  useEffect(scrollToSelectedSport, [selectedIndex, pageWidth]);

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (index !== visibleIndexRef.current && index in SPORT_IDS) {
      visibleIndexRef.current = index;
      onChange(SPORT_IDS[index]);
    }
  }

  // Hidden from screen readers, for which the Sport field below is the same choice.
  return (
    <Stack aria-hidden gap="sm" style={styles.carousel}>
      <ScrollView
        ref={scrollViewRef}
        testID="sport-carousel"
        horizontal
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={scrollToSelectedSport}
        contentContainerStyle={styles.cards}
      >
        {SPORT_IDS.map(sportId => (
          <PreviewCard key={sportId} sport={sportId} groupName={groupName} width={cardWidth} />
        ))}
      </ScrollView>
      <Row gap="xxs" justify="center">
        {SPORT_IDS.map(sportId => (
          <View key={sportId} style={[styles.dot, sportId === sport && styles.selectedDot]} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  carousel: { marginHorizontal: -SPACING.md },
  cards: { gap: CARD_GAP, paddingHorizontal: SIDE_INSET },
  card: { justifyContent: 'space-between' },
  cardTop: { alignItems: 'flex-start' },
  dot: { width: 6, height: 6, borderRadius: RADII.round, backgroundColor: colors.inactiveControl },
  selectedDot: { width: 20, backgroundColor: colors.text },
}));
