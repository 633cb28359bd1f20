import { Linking, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { buildNotificationUrl } from '../notificationUrls';

const MAPS_URL_PREFIX = Platform.select({ ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' });

function getNotificationUrl({ id, data }) {
  return buildNotificationUrl({ deepLinkUrl: data.deepLinkUrl, notificationId: id });
}

async function getInitialUrl() {
  const [launchUrl, initialNotification] = await Promise.all([
    Linking.getInitialURL(),
    notifee.getInitialNotification(),
  ]);
  return initialNotification ? getNotificationUrl(initialNotification.notification) : launchUrl;
}

function openMaps(address) {
  return Linking.openURL(`${MAPS_URL_PREFIX}${encodeURIComponent(address)}`);
}

function openWebPage(url) {
  return Linking.openURL(url);
}

/** Rejects if no installed app handles `webcal:`. */
function openCalendarFeed(feedUrl) {
  return Linking.openURL(feedUrl.replace(/^https?:/, 'webcal:'));
}

/**
 * Returns the service that reports opened links and pressed notifications as URLs. It sets the notification
 * library's only background handler, which must exist before the root component is registered.
 */
export function createLinkService() {
  const urlHandlers = new Set();

  async function handleNotificationEvent({ type, detail }) {
    // A press that arrives before App subscribes is returned by getInitialUrl instead.
    if (type !== EventType.PRESS || urlHandlers.size === 0) {
      return;
    }
    urlHandlers.forEach(handler => handler(getNotificationUrl(detail.notification)));
    // The library keeps each press until it is read, and a recreated Android activity would reopen it.
    await notifee.getInitialNotification();
  }

  function onUrl(handler) {
    const linkSubscription = Linking.addEventListener('url', ({ url }) => handler(url));
    urlHandlers.add(handler);
    return () => {
      linkSubscription.remove();
      urlHandlers.delete(handler);
    };
  }

  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return { getInitialUrl, onUrl, openMaps, openWebPage, openCalendarFeed };
}
