import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '@courtfolk/functions/domain';

const LINK_CONFIG = {
  screens: {
    JoinGroup: 'invite/:code',
    Session: 'groups/:groupId/sessions/:sessionId',
    Group: { path: 'groups/:groupId', screens: { Members: 'members' } },
  },
};

// Stops at a query, trailing punctuation or an escape, so that no id can hold a character Firestore rejects.
const LINK_PATTERN = new RegExp(`^${DEEP_LINK_PREFIX}([\\w/-]+)`, 'i');

/** Opens the screen for a courtfolk:// link, and ignores any other `url`. */
export function openLink(navigation, url) {
  const path = url.match(LINK_PATTERN)?.[1];
  const state = path && getStateFromPath(path, LINK_CONFIG);
  if (state) {
    const { name, params } = getActionFromState(state, LINK_CONFIG).payload;
    navigation.navigate(name, params);
  }
}
