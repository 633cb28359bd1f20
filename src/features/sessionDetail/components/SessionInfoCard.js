import { memo } from 'react';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { FORMER_MEMBER_NAME, selectMemberNames } from '../../members/membersSlice';
import { useDirections, VenueRow } from '../../venues/components/VenueRow';

function UnmemoizedSessionInfoCard({ groupId, venue, note, proposerId }) {
  const openDirections = useDirections(venue);
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  const proposerName = memberNames?.[proposerId];
  const proposerText = memberNames && `Proposed by ${proposerName ?? FORMER_MEMBER_NAME}`;

  return (
    <CardList>
      <VenueRow
        venue={venue}
        trailing={
          venue.address !== '' && <IconButton icon="directions" label="Directions" onPress={openDirections} />
        }
      >
        {venue.notes !== '' && (
          <Text variant="caption" color="textMuted">
            {venue.notes}
          </Text>
        )}
      </VenueRow>
      {(note || proposerText) && (
        <ListRow
          leading={<Avatar userId={proposerId} name={proposerName} />}
          title={note || proposerText}
          titleVariant="body"
          subtitle={note && proposerText}
        />
      )}
    </CardList>
  );
}

/** A session's venue, note and proposer. */
export const SessionInfoCard = memo(UnmemoizedSessionInfoCard);
