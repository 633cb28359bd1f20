import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LATEST_NOTIFICATION_COUNT, NOTIFICATION_PAGE_SIZE } from '../../../api/queries';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { RootHeader } from '../../../components/RootHeader';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionList } from '../../../components/SectionList';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { LoadingState } from '../../../connection/LoadingState';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useAccountSubscriptions } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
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
import { selectNotificationRows } from '../selectNotificationRows';

/** Loads the first page, and returns a function that loads the next. Selecting another tab returns the listener to one page. */
function useNotificationPaging() {
  const dispatch = useDispatch();
  const loadedCount = useSelector(state => selectNotifications(state)?.length);
  const limitCount = useSelector(selectNotificationLimit);
  // Unlike focus, this stays true under an opened notification, so the list keeps its scroll position.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index].name === 'Notifications');

  useEffect(() => {
    dispatch(notificationLimitChanged(NOTIFICATION_PAGE_SIZE));
  }, [isTabSelected, dispatch]);

  return function loadNextPage() {
    if (isTabSelected && loadedCount >= limitCount) {
      dispatch(notificationLimitChanged(limitCount + NOTIFICATION_PAGE_SIZE));
    }
  };
}

/** Until the list is opened, the phone stores only the latest notifications. */
function OfflineFooter() {
  const isOffline = useSelector(selectIsOffline);
  const isPartial = useSelector(state => selectNotifications(state)?.length >= LATEST_NOTIFICATION_COUNT);
  return (
    isOffline &&
    isPartial && (
      <Note
        justify="center"
        icon="cloud-off-outline"
        message="Earlier notifications need a connection."
        style={styles.footer}
      />
    )
  );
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
  const notifications = useSelector(state => selectNotificationRows(state, currentTime));
  const loadNextPage = useNotificationPaging();
  const unreadCount = useSelector(state => selectUnreadCount(state, currentTime));
  const header = (
    <RootHeader
      title="Notifications"
      caption={unreadCount > 0 ? `${unreadCount.toLocaleString()} unread` : 'The last 30 days'}
      action={unreadCount > 0 && <MarkAllReadButton />}
    />
  );

  if (!notifications?.length) {
    return (
      <Screen>
        {header}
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

  const unreadNotifications = notifications.filter(({ unreadIds }) => unreadIds.length > 0);
  const readNotifications = notifications.filter(({ unreadIds }) => unreadIds.length === 0);
  return (
    <Screen>
      {header}
      <SectionList
        ListHeaderComponent={OfflineBanner}
        ListFooterComponent={OfflineFooter}
        sections={[buildSection('New', unreadNotifications), buildSection('Earlier', readNotifications)]}
        bottomPadding={SPACING.md}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
