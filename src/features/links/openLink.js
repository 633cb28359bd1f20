import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '@courtfolk/functions/domain';

const LINK_CONFIG = {
  screens: {
    JoinGroup: 'invite/:code',
    Session: 'groups/:groupId/sessions/:sessionId',
    Messages: 'groups/:groupId/sessions/:sessionId/messages',
    ProposeSession: 'groups/:groupId/sessions/:lastSessionId/continue',
    Poll: 'groups/:groupId/polls/:pollId',
    Group: { path: 'groups/:groupId', screens: { Members: 'members' } },
  },
};

// Stops at a query, trailing punctuation or an escape, so that no id can hold a character Firestore rejects.
const LINK_PATTERN = new RegExp(`^${DEEP_LINK_PREFIX}([\\w/-]+)`, 'i');

/** Returns the `{ name, params }` of the screen for a courtfolk:// link, or null for any other `url`. */
export function parseLink(url) {
  const path = url.match(LINK_PATTERN)?.[1];
  const state = path && getStateFromPath(path, LINK_CONFIG);
  return state ? getActionFromState(state, LINK_CONFIG).payload : null;
}

/** Opens the screen for a courtfolk:// link, and ignores any other `url`. */
export function openLink(navigation, url) {
  const route = parseLink(url);
  if (route) {
    navigation.navigate(route.name, route.params);
  }
}

/** Returns undefined unless `url` is the link of a session or its messages. */
export function parseSessionId(url) {
  return parseLink(url)?.params?.sessionId;
}
