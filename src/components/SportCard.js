import { StyleSheet } from 'react-native';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { RADII, SPACING } from '../theme/metrics';
import { CourtArt } from './art/CourtArt';
import { Stack } from './Stack';

/** A card in the sport's colour. `courtOverflow` is the fraction of its court beyond the right edge. */
export function SportCard({ sport, courtWidth, courtOverflow, style, children }) {
  const courtPosition = { top: -courtWidth * 0.08, right: -courtWidth * courtOverflow };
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
