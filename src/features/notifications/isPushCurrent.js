import { THREAD_TYPES } from '@courtfolk/functions/domain';

import { parseSessionId } from '../links/openLink';
import { MEMBERSHIP_END_TYPES } from './notificationsSlice';

const TYPES_AFTER_CANCELLATION = ['sessionCancelled', ...THREAD_TYPES];

/**
 * Resolves to false if the push's group was deleted or left, or its session cancelled, while it waited. It asks
 * the server, because waiting pushes arrive at launch, before the cache has caught up.
 */
export async function isPushCurrent(api, { type, groupId, deepLinkUrl }) {
  if (MEMBERSHIP_END_TYPES.includes(type)) {
    return true;
  }
  const sessionId = parseSessionId(deepLinkUrl);
  if (sessionId) {
    const session = await api.fetchSession(sessionId);
    return session !== null && (session.status !== 'cancelled' || TYPES_AFTER_CANCELLATION.includes(type));
  }
  const group = await api.fetchGroup(groupId);
  return group !== null && !group.deletedAt;
}
