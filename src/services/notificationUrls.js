// A tap on a notification reaches the app as a URL, so the URL carries the notification's id.

export function buildNotificationUrl({ deepLinkUrl, notificationId }) {
  return `${deepLinkUrl}?notificationId=${notificationId}`;
}

/** Returns undefined for a `url` that did not come from a notification. */
export function parseNotificationId(url) {
  return url.match(/\?notificationId=([\w-]+)$/)?.[1];
}
