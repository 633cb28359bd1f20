import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';

const ANDROID_CHANNEL = {
  id: 'groupUpdates',
  name: 'Sessions and groups',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PERMISSION_STATUS_BY_AUTHORIZATION_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/**
 * Android cannot tell "never asked" from "denied". The library records whether its own requestPermission
 * has run and reports NOT_DETERMINED until then, so the permission must be requested through it.
 */
async function getPermissionStatus() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return PERMISSION_STATUS_BY_AUTHORIZATION_STATUS[authorizationStatus];
}

async function requestPermission() {
  const { authorizationStatus } = await notifee.requestPermission();
  return PERMISSION_STATUS_BY_AUTHORIZATION_STATUS[authorizationStatus];
}

function openSettings() {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** The Android module parses a title and a body as HTML, and both contain users' text. */
function escapeNotificationText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function displayNotification({ notificationId, title, body, deepLinkUrl }) {
  // Idempotent on Android, and a no-op on iOS.
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id: notificationId,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: { deepLinkUrl },
    android: { channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification', showTimestamp: true },
    ios: { sound: 'default' },
  });
}

function clearNotifications() {
  return notifee.cancelDisplayedNotifications();
}

export const notificationService = {
  getPermissionStatus,
  requestPermission,
  openSettings,
  displayNotification,
  clearNotifications,
};
