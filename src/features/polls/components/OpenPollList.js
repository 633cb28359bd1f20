import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { getPollVote } from '@courtfolk/functions/domain';

import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { selectMembership } from '../../groups/groupsSlice';
import { joinDetails } from '../../sessions/sessionFormats';
import { formatPollDay, formatPollTime } from '../pollFormats';

function PollRow({ poll, hasGroupName }) {
  const navigation = useNavigation();
  const { groupName, userId } = useSelector(state => selectMembership(state, poll.groupId)) ?? {};
  const hasVote = getPollVote(poll, userId) !== null;
  return (
    <ListRow
      leading={<IconTile icon="calendar-search-outline" />}
      title={hasGroupName ? groupName : 'Which days work?'}
      subtitle={joinDetails(
        poll.days.map(day => formatPollDay(poll, day, 'monthDay')).join(', '),
        formatPollTime(poll),
        poll.venue.name,
      )}
      badge={
        hasVote ? (
          <Pill tone="success" icon="check" label="Answered" />
        ) : (
          <Pill tone="warning" label="To answer" />
        )
      }
      onPress={() => navigation.navigate('Poll', { groupId: poll.groupId, pollId: poll.id })}
    />
  );
}

export function OpenPollList({ polls, hasGroupNames = false }) {
  return (
    polls.length > 0 && (
      <Stack>
        <SectionHeader title="Finding a day" />
        <CardList>
          {polls.map(poll => (
            <PollRow key={poll.id} poll={poll} hasGroupName={hasGroupNames} />
          ))}
        </CardList>
      </Stack>
    )
  );
}
