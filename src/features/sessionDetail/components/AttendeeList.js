import { useDispatch, useSelector } from 'react-redux';

import { getRespondentIds, isAcceptingRsvps, isSessionUpcoming } from '@courtfolk/functions/domain';

import { SectionHeader } from '../../../components/SectionHeader';
import { SectionList } from '../../../components/SectionList';
import { LoadingState } from '../../../connection/LoadingState';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { formatTimeAgo } from '../../../utils/dateFormats';
import { useMembers } from '../../members/hooks/useMembers';
import { rsvpsReceived, selectRsvpTimes } from '../../rsvps/rsvpTimesSlice';
import { AttendeeRow } from './AttendeeRow';
import { RemindButton } from './RemindButton';

/** Lists the players of each RSVP status and the members without an RSVP, below `header`. */
export function AttendeeList({ session, currentTime, header }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const { id: sessionId, groupId } = session;
  const { members, subscription } = useMembers(groupId);
  const rsvpTimesByUserId = useSelector(state => selectRsvpTimes(state, groupId, sessionId));
  useSubscription(api.subscribeToRsvps, { groupId, sessionId }, rsvps =>
    dispatch(rsvpsReceived({ groupId, sessionId, rsvps })),
  );

  if (!members) {
    const loadingSections = [
      { key: 'players', header: <SectionHeader title="Players" /> },
      { key: 'loading', header: <LoadingState subject="players" shape="rows" subscription={subscription} /> },
    ];
    return <SectionList ListHeaderComponent={header} sections={loadingSections} />;
  }

  const isUpcoming = isSessionUpcoming(session, currentTime);
  const respondentIds = new Set(getRespondentIds(session));
  const nonRespondentIds = members.map(member => member.id).filter(userId => !respondentIds.has(userId));
  const lists = [
    { title: 'In', userIds: session.confirmedUserIds },
    { title: 'Waitlist', userIds: session.waitlistedUserIds, isNumbered: true },
    { title: 'Maybe', userIds: session.maybeUserIds },
    { title: 'Out', userIds: session.outUserIds },
    {
      title: 'No answer yet',
      userIds: isAcceptingRsvps(session, currentTime) ? nonRespondentIds : [],
      action: (
        <RemindButton session={session} nonRespondentIds={nonRespondentIds} currentTime={currentTime} />
      ),
    },
  ];

  function formatRsvpTime(userId) {
    const rsvpTime = rsvpTimesByUserId?.[userId];
    return isUpcoming && rsvpTime !== undefined && `Answered ${formatTimeAgo(rsvpTime, currentTime)}`;
  }

  const sections = lists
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
          subtitle={formatRsvpTime(id)}
          waitlistPosition={isNumbered ? index + 1 : null}
          showsLateness={isUpcoming}
        />
      ),
    }));
  return <SectionList ListHeaderComponent={header} sections={sections} />;
}
