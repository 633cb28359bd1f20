import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../theme/metrics';

/** A chip for each of `rounds`, scrolled to the latest. */
export function RoundStrip({ rounds, selectedRound, onSelect }) {
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Round"
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {rounds.map(round => (
        <Chip
          key={round.id}
          label={String(round.roundNumber)}
          aria-label={`Round ${round.roundNumber}`}
          isSelected={round === selectedRound}
          onPress={() => onSelect(round)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.md },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
