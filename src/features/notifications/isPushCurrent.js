import { parseSessionId } from '../links/openLink';
import { MEMBERSHIP_END_TYPES } from './notificationsSlice';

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
    return session !== null && (session.status !== 'cancelled' || type === 'sessionCancelled');
  }
  const group = await api.fetchGroup(groupId);
  return group !== null && !group.deletedAt;
}
