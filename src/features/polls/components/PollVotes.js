import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { isPollDayAvailable } from '@courtfolk/functions/domain';

import { AvatarStack } from '../../../components/AvatarStack';
import { Button, TextButton } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useGroup } from '../../groups/GroupContext';
import { useMembers } from '../../members/hooks/useMembers';
import { FORMER_MEMBER_NAME, selectMemberNames } from '../../members/membersSlice';
import { usePollVote } from '../hooks/usePollVote';
import { formatPollDay } from '../pollFormats';
import { PollDayRow } from './PollDayRow';

function VoterSheet({ title, voters, onPick, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{voters.map(({ name }) => name).join(', ') || 'Nobody yet.'}</Text>
      {onPick && <Button label="Pick this day" onPress={onPick} />}
    </Sheet>
  );
}

/** The days of an open `poll` and who has not ticked any. An organiser passes `onPickDay(day)`. */
export function PollVotes({ poll, currentTime, onPickDay }) {
  const { group, membership } = useGroup();
  const { members = [] } = useMembers(group.id);
  const memberNames = useSelector(state => selectMemberNames(state, group.id));
  const { localDates, sendVote } = usePollVote(poll, membership.userId);
  const [openedKey, setOpenedKey] = useState(null);

  const listVoters = userIds => userIds.map(id => ({ id, name: memberNames?.[id] ?? FORMER_MEMBER_NAME }));
  const otherLists = [
    { title: 'None work', userIds: difference(poll.voterIds, ...poll.days.map(day => day.userIds)) },
    {
      title: 'No answer yet',
      userIds: difference(
        members.map(({ id }) => id),
        poll.voterIds,
      ),
    },
  ].filter(({ userIds }) => userIds.length > 0);
  const openedDay = poll.days.find(({ localDate }) => localDate === openedKey);
  const openedList = otherLists.find(({ title }) => title === openedKey);
  const closeSheet = () => setOpenedKey(null);

  function pickOpenedDay() {
    closeSheet();
    onPickDay(openedDay);
  }

  return (
    <>
      <CardList>
        {poll.days.map(day => (
          <PollDayRow
            key={day.localDate}
            poll={poll}
            day={day}
            voters={listVoters(day.userIds)}
            isAvailable={isPollDayAvailable(day, currentTime)}
            isTicked={localDates?.includes(day.localDate) ?? false}
            onToggle={() => sendVote(xor(localDates, [day.localDate]))}
            onOpen={() => setOpenedKey(day.localDate)}
          />
        ))}
      </CardList>
      {localDates?.length === 0 ? (
        <Note justify="center" icon="check" message="You said that none of these work." />
      ) : (
        <TextButton label="None of these work for me" onPress={() => sendVote([])} />
      )}
      {otherLists.length > 0 && (
        <CardList>
          {otherLists.map(({ title, userIds }) => (
            <ListRow
              key={title}
              title={`${title} · ${userIds.length}`}
              trailing={<AvatarStack players={listVoters(userIds)} />}
              onPress={() => setOpenedKey(title)}
            />
          ))}
        </CardList>
      )}
      {openedDay && (
        <VoterSheet
          title={`Can play ${formatPollDay(poll, openedDay)}`}
          voters={listVoters(openedDay.userIds)}
          onPick={onPickDay && isPollDayAvailable(openedDay, currentTime) && pickOpenedDay}
          onClose={closeSheet}
        />
      )}
      {openedList && (
        <VoterSheet title={openedList.title} voters={listVoters(openedList.userIds)} onClose={closeSheet} />
      )}
    </>
  );
}
