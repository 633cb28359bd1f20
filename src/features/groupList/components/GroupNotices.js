import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/accessibilityHooks';
import { groupNoticeDismissed, selectGroupNotices } from '../../groups/groupNoticesSlice';

// A closed request has no notice: a decline sends a notification, and a withdrawal shows a toast.
const MESSAGE_FORMATTERS = {
  removed: groupName => `An admin removed you from ${groupName}.`,
  left: groupName => `You left ${groupName}.`,
  groupDeleted: groupName => `${groupName} was deleted.`,
};

/** Says why a group is no longer in the list. */
export function GroupNotices() {
  const dispatch = useDispatch();
  const notices = Object.values(useSelector(selectGroupNotices))
    .filter(({ reason }) => reason in MESSAGE_FORMATTERS)
    .map(({ groupId, groupName, reason }) => ({ groupId, message: MESSAGE_FORMATTERS[reason](groupName) }));
  useAnnouncement(notices.map(notice => notice.message).join(' '));

  return notices.map(({ groupId, message }) => (
    <Banner
      key={groupId}
      tone="info"
      icon="information-outline"
      message={message}
      action={{ label: 'Dismiss', onPress: () => dispatch(groupNoticeDismissed(groupId)) }}
    />
  ));
}
