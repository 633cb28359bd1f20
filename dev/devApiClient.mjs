import { DEV_API_URL } from './devConfig.mjs';

/** Sends a GET request, or a POST request if `body` is given. */
async function requestJson(path, body) {
  const response = await fetch(
    `${DEV_API_URL}${path}`,
    body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) },
  );
  if (!response.ok) {
    throw new Error(`Dev API request ${path} failed with status ${response.status}`);
  }
  return response.json();
}

/**
 * Returns `{ id, recipients, subject, text, html, headers }` for each email that the SMTP server received, oldest
 * first. With `recipient`, it returns only the emails to that address.
 */
export function fetchEmails(recipient = '') {
  return requestJson(`/emails?${new URLSearchParams({ recipient })}`);
}

/** Returns `{ id, deviceIds, payload }` for each PushSender call, oldest first. */
export function fetchPushes() {
  return requestJson('/pushes');
}

export function recordPush(push) {
  return requestJson('/pushes', push);
}

/** Returns a custom token that only the Auth emulator accepts. */
export async function createSignInToken(email) {
  const { token } = await requestJson('/sign-in-tokens', { email });
  return token;
}
