import { StyleSheet } from 'react-native';

import { formatCount } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SIZES, SPACING } from '../../../theme/metrics';
import { useDirections, VenueRow } from './VenueRow';

function formatSessionCount(sessionCount, isPartial) {
  if (isPartial) {
    return sessionCount === 0
      ? 'No sessions soon'
      : `At least ${formatCount(sessionCount, 'upcoming session')}`;
  }
  return sessionCount === 0 ? 'No upcoming sessions' : formatCount(sessionCount, 'upcoming session');
}

/** `isCountPartial` means that `sessionCount` covers only the group's next sessions. */
export function VenueCard({ venue, sessionCount, isCountPartial, canEdit, onOpenMenu }) {
  const openDirections = useDirections(venue);
  const menuButton = canEdit && (
    <IconButton
      icon="dots-horizontal"
      label={`Options for ${venue.name}`}
      variant="plain"
      onPress={onOpenMenu}
    />
  );
  return (
    <Card style={styles.card}>
      <VenueRow venue={venue} titleVariant="heading" trailing={menuButton} />
      {venue.notes !== '' && <Text color="textMuted">{venue.notes}</Text>}
      <Row justify="space-between" isWrapping style={styles.footer}>
        <Pill
          tone="neutral"
          icon="calendar-month-outline"
          label={formatSessionCount(sessionCount, isCountPartial)}
        />
        {venue.address !== '' && (
          <TextButton
            label="Directions"
            aria-label={`Directions to ${venue.name}`}
            icon="directions"
            onPress={openDirections}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xxs, paddingBottom: SPACING.xs },
  footer: { minHeight: SIZES.touchTarget, alignContent: 'center' },
});
