import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { NOTIFICATION_PAGE_SIZE } from '../../../api/queries';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionList } from '../../../components/SectionList';
import { LoadingState } from '../../../connection/LoadingState';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useAccountSubscriptions } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { formatTimeAgo } from '../../../utils/dateFormats';
import { forceLeftToRight } from '../../../utils/text';
import { selectUserId } from '../../auth/authSlice';
import { getNotificationIcon } from '../getNotificationIcon';
import { useOpenNotification } from '../hooks/useNotificationActions';
import {
  notificationLimitChanged,
  selectNotificationLimit,
  selectNotifications,
  selectUnreadCount,
} from '../notificationsSlice';

/** Returns the unexpired `notifications`, which are undefined until loaded. */
function useNotificationList(currentTime) {
  const dispatch = useDispatch();
  const storedNotifications = useSelector(selectNotifications);
  const limitCount = useSelector(selectNotificationLimit);

  useEffect(
    () => () => {
      dispatch(notificationLimitChanged(NOTIFICATION_PAGE_SIZE));
    },
    [dispatch],
  );

  function loadNextPage() {
    if (storedNotifications.length >= limitCount) {
      dispatch(notificationLimitChanged(limitCount + NOTIFICATION_PAGE_SIZE));
    }
  }

  // Firestore deletes expired documents up to a day late.
  const notifications = storedNotifications?.filter(({ expiresAt }) => expiresAt > currentTime);
  return { notifications, loadNextPage };
}

function MarkAllReadButton() {
  const { api } = useServices();
  const userId = useSelector(selectUserId);
  const markRead = useApiMutation(api.markAllNotificationsRead);
  return (
    <IconButton
      icon="check-all"
      label="Mark all as read"
      isLoading={markRead.isPending}
      onPress={() => markRead.submit({ userId })}
    />
  );
}

export function NotificationsScreen({ navigation }) {
  const currentTime = useCurrentTime();
  const openNotification = useOpenNotification();
  const subscription = useAccountSubscriptions().notifications;
  const { notifications, loadNextPage } = useNotificationList(currentTime);
  const unreadCount = useSelector(state => selectUnreadCount(state, currentTime));

  if (!notifications?.length) {
    return (
      <Screen>
        <ScreenHeader title="Notifications" />
        <ScreenBody>
          {notifications ? (
            <EmptyState
              icon="bell-outline"
              title="You're all caught up"
              message="New sessions, changes and reminders stay here for 30 days."
              action={{ label: 'Choose what you get', onPress: () => navigation.navigate('Settings') }}
            />
          ) : (
            <LoadingState subject="your notifications" shape="rows" subscription={subscription} />
          )}
        </ScreenBody>
      </Screen>
    );
  }

  function renderNotification(notification) {
    return (
      <ListRow
        leading={<IconTile {...getNotificationIcon(notification.type)} />}
        title={forceLeftToRight(notification.title)}
        subtitle={`${forceLeftToRight(notification.body)} · ${formatTimeAgo(notification.createdAt, currentTime)}`}
        onPress={() => openNotification(notification)}
      />
    );
  }

  function buildSection(title, items) {
    return (
      items.length > 0 && {
        key: title,
        header: <SectionHeader title={title} />,
        items,
        renderItem: renderNotification,
      }
    );
  }

  const unreadNotifications = notifications.filter(({ readAt }) => readAt === null);
  const readNotifications = notifications.filter(({ readAt }) => readAt !== null);
  return (
    <Screen>
      <ScreenHeader title="Notifications" action={unreadCount > 0 && <MarkAllReadButton />} />
      <SectionList
        ListHeaderComponent={OfflineBanner}
        sections={[buildSection('New', unreadNotifications), buildSection('Earlier', readNotifications)]}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}
