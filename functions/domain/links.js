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
