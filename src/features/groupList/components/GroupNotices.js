import throttle from 'lodash/throttle';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { useSubscription } from '../../../connection/useSubscription';
import { useAnnouncement } from '../../../hooks/accessibilityHooks';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import {
  groupNoticeDismissed,
  groupNoticeResolved,
  selectGroupNotices,
} from '../../groups/groupNoticesSlice';
import { RsvpPromptCard } from '../../rsvps/components/RsvpPromptCard';
import { rsvpPromptRemoved, selectRsvpPrompts } from '../../rsvps/rsvpPromptsSlice';

const DOUBLE_TAP_INTERVAL_MS = 500;

const MESSAGE_FORMATTERS = {
  removed: groupName => `An admin removed you from ${groupName}.`,
  left: groupName => `You left ${groupName}.`,
  groupDeleted: groupName => `${groupName} was deleted.`,
  joinDeclined: groupName => `Your request to join ${groupName} was declined.`,
};

/** Only a notification says why a request closed. A withdrawn request has none, and so no reason. */
function RequestOutcomeListener({ notice: { groupId, requestedAt } }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  useSubscription(api.subscribeToRequestOutcomes, { userId, groupId }, notifications => {
    const outcome = notifications.find(({ createdAt }) => createdAt >= requestedAt);
    if (outcome) {
      dispatch(groupNoticeResolved({ groupId, reason: outcome.type }));
    }
  });
  return null;
}

/** Asks again for each RSVP to a changed session, and says why a group is no longer in the list. */
export function GroupNotices({ currentTime }) {
  const dispatch = useDispatch();
  // A dismissal moves the next notice to the same position, where a double tap would dismiss it unread.
  const dispatchDismissal = useMemo(
    () => throttle(dispatch, DOUBLE_TAP_INTERVAL_MS, { trailing: false }),
    [dispatch],
  );
  const prompts = useSelector(selectRsvpPrompts);
  const storedNotices = Object.values(useSelector(selectGroupNotices));
  const notices = storedNotices
    .filter(({ reason }) => reason in MESSAGE_FORMATTERS)
    .map(({ groupId, groupName, reason }) => ({ groupId, message: MESSAGE_FORMATTERS[reason](groupName) }));
  useAnnouncement(notices.map(notice => notice.message).join(' '));

  return (
    <>
      {storedNotices
        .filter(({ reason }) => reason === 'requestClosed')
        .map(notice => (
          <RequestOutcomeListener key={notice.groupId} notice={notice} />
        ))}
      {prompts.map(prompt => (
        <RsvpPromptCard
          key={prompt.sessionId}
          prompt={prompt}
          currentTime={currentTime}
          onDismiss={() => dispatchDismissal(rsvpPromptRemoved(prompt.sessionId))}
        />
      ))}
      {notices.map(({ groupId, message }) => (
        <Banner
          key={groupId}
          tone="info"
          icon="information-outline"
          message={message}
          action={{ label: 'Dismiss', onPress: () => dispatchDismissal(groupNoticeDismissed(groupId)) }}
        />
      ))}
    </>
  );
}
