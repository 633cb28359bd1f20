import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPORT_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { CourtArt } from './art/CourtArt';
import { Stack } from './Stack';

/** The share of the card's width that text beside the court can use. */
export const SPORT_CARD_TEXT_WIDTH = '62%';

/** A card in the sport's colour with its court in the top right corner. */
export function SportCard({ sport, style, children }) {
  const courtWidth = useWindowDimensions().width * 0.5;
  const courtPosition = { top: -courtWidth * 0.1, right: -courtWidth * 0.36 };
  return (
    <Stack gap="md" style={[styles.card, { backgroundColor: SPORT_COLORS[sport].background }, style]}>
      <CourtArt sport={sport} width={courtWidth} style={[styles.court, courtPosition]} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADII.sportCard, overflow: 'hidden' },
  court: { position: 'absolute' },
});
