import { BrowserDateTimePicker } from './BrowserDateTimePicker';

// Session storage keeps the permission across reloads, and apart from the app's data in local storage.
const PERMISSION_STORAGE_KEY = 'notificationPermission';

function getNotificationPermission() {
  return sessionStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'undetermined';
}

/** react-native-web derives AppState from the document's visibility. */
function setAppInForeground(isInForeground) {
  if (isInForeground) {
    delete document.visibilityState;
  } else {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  }
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Simulates changing the permission in system settings and returning to the app. */
function setNotificationPermission(status) {
  setAppInForeground(false);
  sessionStorage.setItem(PERMISSION_STORAGE_KEY, status);
  setAppInForeground(true);
}

async function requestPermission() {
  if (getNotificationPermission() === 'undetermined') {
    sessionStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
  }
  return getNotificationPermission();
}

function setAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

/**
 * Returns browser stand-ins for the phone's `services`, and the `controls` through which the panel and the
 * end-to-end tests act as the operating system.
 */
export function createFakePhone({ initialUrl }) {
  const urlHandlers = new Set();
  const systemRequests = [];

  async function recordRequest(type, details) {
    systemRequests.push({ id: systemRequests.length, type, ...details });
  }

  function subscribeToUrls(handler) {
    urlHandlers.add(handler);
    return () => {
      urlHandlers.delete(handler);
    };
  }

  return {
    services: {
      notificationService: {
        getPermissionStatus: async () => getNotificationPermission(),
        requestPermission,
        openSettings: () => recordRequest('openSettings'),
        displayNotification: payload => recordRequest('displayNotification', { payload }),
        clearNotifications: async () => {},
      },
      linkService: {
        getInitialUrl: async () => initialUrl,
        onUrl: subscribeToUrls,
        openMaps: address => recordRequest('openMaps', { address }),
        openWebPage: url => recordRequest('openWebPage', { url }),
        openCalendarFeed: url => recordRequest('openCalendarFeed', { url }),
      },
      shareService: {
        shareText: message => recordRequest('shareText', { message }),
        shareFile: file => recordRequest('shareFile', file),
      },
      DateTimePicker: BrowserDateTimePicker,
      appearanceService: { setAppearance },
      hapticService: { triggerLightImpact() {} },
      splashScreen: { async hide() {} },
    },
    controls: {
      openLink: url => urlHandlers.forEach(handler => handler(url)),
      getSystemRequests: () => [...systemRequests],
      getNotificationPermission,
      setNotificationPermission,
      setAppInForeground,
    },
  };
}
