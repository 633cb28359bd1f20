import { useState } from 'react';

import { getRespondentIds, isSessionOpen } from '@courtfolk/functions/domain';

import { SectionHeader } from '../../../components/SectionHeader';
import { LoadingState } from '../../../connection/LoadingState';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { formatTimeAgo } from '../../../utils/dateFormats';
import { useMembers } from '../../members/hooks/useMembers';
import { AttendeeRow } from './AttendeeRow';
import { RemindButton } from './RemindButton';

/** Returns a SectionList section for each RSVP status that has players, and one for those yet to answer. */
export function useAttendeeSections(session, currentTime) {
  const { api } = useServices();
  const { id: sessionId, groupId } = session;
  const { members, subscription } = useMembers(groupId);
  const [answerTimes, setAnswerTimes] = useState({});
  useSubscription(api.subscribeToRsvps, { groupId, sessionId }, rsvps =>
    setAnswerTimes(Object.fromEntries(rsvps.map(rsvp => [rsvp.userId, rsvp.updatedAt]))),
  );

  if (!members) {
    return [
      { key: 'players', header: <SectionHeader title="Players" /> },
      {
        key: 'loading',
        header: <LoadingState subject="players" shape="rows" subscription={subscription} />,
      },
    ];
  }

  const isOpen = isSessionOpen(session, currentTime);
  const respondentIds = new Set(getRespondentIds(session));
  const unansweredUserIds = members.map(member => member.id).filter(userId => !respondentIds.has(userId));
  const lists = [
    { title: 'In', userIds: session.confirmedUserIds },
    { title: 'Waitlist', userIds: session.waitlistedUserIds, isNumbered: true },
    { title: 'Maybe', userIds: session.maybeUserIds },
    { title: 'Out', userIds: session.outUserIds },
    {
      title: 'No answer yet',
      userIds: isOpen ? unansweredUserIds : [],
      action: (
        <RemindButton session={session} unansweredUserIds={unansweredUserIds} currentTime={currentTime} />
      ),
    },
  ];

  function formatAnswerTime(userId) {
    return isOpen && userId in answerTimes && `Answered ${formatTimeAgo(answerTimes[userId], currentTime)}`;
  }

  return lists
    .filter(list => list.userIds.length > 0)
    .map(({ title, userIds, action, isNumbered }) => ({
      key: title,
      header: <SectionHeader title={title} count={userIds.length} action={action} />,
      items: userIds.map(id => ({ id })),
      renderItem: ({ id }, index) => (
        <AttendeeRow
          groupId={groupId}
          sessionId={sessionId}
          userId={id}
          subtitle={formatAnswerTime(id)}
          waitlistPosition={isNumbered ? index + 1 : null}
          showsLateness={isOpen}
        />
      ),
    }));
}
