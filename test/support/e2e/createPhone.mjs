import { createSignInToken } from '../../../dev/devApiClient.mjs';
import { LOOPBACK_HOST } from '../../../dev/devConfig.mjs';
import { FUNCTIONS_REGION } from '../../../functions/domain/index.js';
import { createScreenQueries } from './createScreenQueries.mjs';

/** Warnings from react-native-web about props that libraries pass and that phones support. */
const PREVIEW_WARNING_PATTERNS = [/props\.pointerEvents is deprecated/];

/**
 * The Firestore SDK ends each stream with this beacon and never reads the response. The emulator responds with
 * 400 if it has already closed that stream, and Chromium logs every 4xx response.
 */
const REJECTED_TERMINATE_BEACON_PATTERN =
  /status of 400 \(Bad Request\) at \S+\.Firestore\/(Listen|Write)\/channel\?\S+&TYPE=terminate&/;

const OFFLINE_MESSAGE_PATTERN =
  /ERR_INTERNET_DISCONNECTED|WebChannelConnection|RestConnection|Could not reach Cloud Firestore|cleardot\.gif/;
const LISTEN_HANDSHAKE_PATTERN = /Firestore\/Listen\/channel\?.+&CVER=/;
const PREVIEW_FILE_PATTERN = /\/(app\.html|assets\/)/;

function collectErrors(page) {
  const errorMessages = new Set();
  page.on('pageerror', error => errorMessages.add(error.stack));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      // The message of a failed request does not contain its URL.
      errorMessages.add(`${message.text()} at ${message.location().url}`);
    }
  });
  page.on('request', request => {
    if (new URL(request.url()).hostname !== LOOPBACK_HOST) {
      errorMessages.add(`Blocked a request to ${request.url()}`);
    }
  });
  return errorMessages;
}

/** Wraps a browser `context`, created with PHONE_CONTEXT_OPTIONS, as one phone with the app installed. */
export async function createPhone(context) {
  const page = await context.newPage();
  const errorMessages = collectErrors(page);
  const allowedPatterns = [...PREVIEW_WARNING_PATTERNS, REJECTED_TERMINATE_BEACON_PATTERN];

  return {
    page,
    ...createScreenQueries(page),

    /** Cold-starts the app. With `user`, it is a fresh install that is signed in as that user. */
    async launchApp({ user, link } = {}) {
      const launchParameters = new URLSearchParams({
        ...(user && { signInToken: await createSignInToken(user.email) }),
        ...(link && { link }),
      });
      await page.goto(`/app.html?${launchParameters}`);
      await page.waitForFunction(() => window.phoneControls);
    },

    /** Displays an email of the dev API, as a mail client does. */
    async openEmail({ html }) {
      // A new document drops the previous page's Content-Security-Policy.
      await page.goto('about:blank');
      await page.setContent(html);
    },

    /** Opens a link in the running app, as a tap on a link or a system notification does. */
    openLink: link => page.evaluate(url => window.phoneControls.openLink(url), link),

    setAppInForeground: isInForeground =>
      page.evaluate(value => window.phoneControls.setAppInForeground(value), isInForeground),

    setNotificationPermission: status =>
      page.evaluate(value => window.phoneControls.setNotificationPermission(value), status),

    /** Returns the app's calls of the fake phone's method named `type`, such as 'shareText'. */
    async getSystemRequests(type) {
      const requests = await page.evaluate(() => window.phoneControls.getSystemRequests());
      return requests.filter(request => request.type === type);
    },

    async disconnectNetwork() {
      allowedPatterns.push(OFFLINE_MESSAGE_PATTERN);
      // An installed app loads its own code without a network.
      await context.route(PREVIEW_FILE_PATTERN, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium does not count an intercepted page as loopback, so it needs this to reach the emulators.
      await context.grantPermissions(['local-network-access']);
      await context.setOffline(true);
    },

    /** Defers callables until the listeners are registered: the emulator can drop a commit concurrent with that. */
    async reconnectNetwork() {
      const listenResponse = page.waitForResponse(LISTEN_HANDSHAKE_PATTERN);
      await page.route(`**/${FUNCTIONS_REGION}/*`, async route => {
        await listenResponse;
        await route.fallback();
      });
      await context.setOffline(false);
      await listenResponse;
    },

    async close() {
      // Closing the context alone fires no `pagehide`, on which the app ends its Firestore connection.
      await page.goto('about:blank');
      await context.close();
    },

    allowConsoleMessage(pattern) {
      allowedPatterns.push(pattern);
    },

    /** Returns the page errors, console errors and warnings, and blocked requests that were not allowed. */
    getUnexpectedErrors: () =>
      [...errorMessages].filter(message => !allowedPatterns.some(pattern => pattern.test(message))),
  };
}
