import { StyleSheet } from 'react-native';

import { getPollDayStart, hasEnoughVotes } from '@courtfolk/functions/domain';

import { AvatarStack } from '../../../components/AvatarStack';
import { Chip } from '../../../components/Chip';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { DateTile } from '../../rsvps/components/DateTile';
import { joinDetails } from '../../sessions/sessionFormats';
import { formatPollDay } from '../pollFormats';

/** One `day` of a poll with its `voters` (`{ id, name }`), and the user's tick. */
export function PollDayRow({ poll, day, voters, isAvailable, isTicked, onToggle, onOpen }) {
  const dateText = formatPollDay(poll, day);
  const countText = `${voters.length} can play`;
  const isEnough = isAvailable && hasEnoughVotes(poll, day);
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={`${dateText}, ${countText}${isEnough ? ', enough' : ''}`}
        accessibilityHint="Shows who can play"
        onPress={onOpen}
        style={styles.summary}
      >
        <DateTile
          localDateTime={getPollDayStart(poll, day)}
          labelFormat="weekday"
          color={isAvailable ? 'text' : 'textMuted'}
        />
        <Stack isFlexible>
          {voters.length > 0 && <AvatarStack players={voters} />}
          <Text variant="caption" color={isEnough ? 'success' : 'textMuted'}>
            {joinDetails(countText, isEnough && 'enough')}
          </Text>
        </Stack>
      </Touchable>
      {isAvailable ? (
        <Chip
          role="checkbox"
          label="I can"
          aria-label={`I can play ${dateText}`}
          icon={isTicked ? 'check' : undefined}
          isSelected={isTicked}
          onPress={onToggle}
          style={styles.tick}
        />
      ) : (
        <Pill tone="neutral" label="Passed" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 48 },
  tick: { minWidth: 92 },
});
