export const FUNCTIONS_REGION = 'us-central1';
export const DEEP_LINK_PREFIX = 'courtfolk://';

export function buildInviteDeepLink(code) {
  return `${DEEP_LINK_PREFIX}invite/${code}`;
}

export function buildGroupDeepLink(groupId) {
  return `${DEEP_LINK_PREFIX}groups/${groupId}`;
}

export function buildMembersDeepLink(groupId) {
  return `${buildGroupDeepLink(groupId)}/members`;
}

export function buildSessionDeepLink(groupId, sessionId) {
  return `${buildGroupDeepLink(groupId)}/sessions/${sessionId}`;
}

export function buildMessagesDeepLink(groupId, sessionId) {
  return `${buildSessionDeepLink(groupId, sessionId)}/messages`;
}

/** Opens the Propose form, prefilled to continue the series that ends with that session. */
export function buildContinueSeriesDeepLink(groupId, sessionId) {
  return `${buildSessionDeepLink(groupId, sessionId)}/continue`;
}

export function buildPollDeepLink(groupId, pollId) {
  return `${buildGroupDeepLink(groupId)}/polls/${pollId}`;
}

/** An https link that opens the session in the app, and reveals nothing by itself. */
export function buildSessionWebLink(webBaseUrl, groupId, sessionId) {
  return `${webBaseUrl}/session/${groupId}/${sessionId}`;
}

/** Returns the address of the deployed HTTPS function `functionName`. */
export function buildFunctionUrl(projectId, functionName) {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/${functionName}`;
}

/** The public pages of the `web` function that the app, the emails and the pages link to. */
export function listPolicyLinks(webBaseUrl) {
  return [
    { label: 'Privacy', url: `${webBaseUrl}/privacy` },
    { label: 'Terms', url: `${webBaseUrl}/terms` },
    { label: 'Support', url: `${webBaseUrl}/support` },
  ];
}
