import throttle from 'lodash/throttle';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/accessibilityHooks';
import { groupNoticeDismissed, selectGroupNotices } from '../../groups/groupNoticesSlice';
import { selectNotifications } from '../../notifications/notificationsSlice';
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
function resolveReason({ groupId, reason, requestedAt }, notifications) {
  if (reason !== 'requestClosed') {
    return reason;
  }
  return notifications?.find(item => item.groupId === groupId && item.createdAt >= requestedAt)?.type;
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
  const notifications = useSelector(selectNotifications);
  const notices = Object.values(useSelector(selectGroupNotices))
    .map(notice => ({ ...notice, reason: resolveReason(notice, notifications) }))
    .filter(({ reason }) => reason in MESSAGE_FORMATTERS)
    .map(({ groupId, groupName, reason }) => ({ groupId, message: MESSAGE_FORMATTERS[reason](groupName) }));
  useAnnouncement(notices.map(notice => notice.message).join(' '));

  return (
    <>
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
