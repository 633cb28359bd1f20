// Steps that put the network or the phone into the condition that a state needs.
import { dropNextRequest, REJECTED_REQUEST_PATTERN } from '../../test/support/e2e/networkFaults.mjs';

const FIRESTORE_LISTEN_PATTERN = /Firestore\/Listen\/channel/;

export function disconnectNetwork() {
  return phone => phone.disconnectNetwork();
}

export function denyNotifications() {
  return phone => phone.setNotificationPermission('denied');
}

export function allowConsoleMessage(pattern) {
  return phone => phone.allowConsoleMessage(pattern);
}

export function allowRejectedCallable() {
  return allowConsoleMessage(REJECTED_REQUEST_PATTERN);
}

/** Leaves each request to `functionName` pending. The server never receives it. */
export function suspendCallable(functionName) {
  return ({ page }) => page.route(`**/${functionName}`, () => {});
}

export function failCallable(functionName) {
  return phone => dropNextRequest(phone, functionName);
}

/** Leaves each new Firestore read pending. Listeners that are already open stay connected. */
export function suspendReads() {
  return ({ page }) =>
    page.route(FIRESTORE_LISTEN_PATTERN, async route => {
      if (route.request().method() !== 'POST') {
        await route.continue();
      }
    });
}

/** Fails each new query of `collectionNames`, by renaming its collection to one that the rules deny. */
export function failQueries(...collectionNames) {
  // The body is URL-encoded JSON, in which %22 is a quotation mark.
  const namePattern = new RegExp(`%22(${collectionNames.join('|')})%22`, 'g');
  return phone => {
    // The app logs a read that the rules deny repeatedly.
    phone.allowConsoleMessage(/FirebaseError/);
    return phone.page.route(FIRESTORE_LISTEN_PATTERN, route =>
      route.continue({ postData: route.request().postData()?.replace(namePattern, '%22denied%22') }),
    );
  };
}
