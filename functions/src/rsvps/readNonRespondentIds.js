import { getRespondentIds } from '../../domain/index.js';
import { readActiveMemberIds } from '../members/memberIds.js';

/** Returns the ids of the active members who have no RSVP for `session`. */
export async function readNonRespondentIds(context, session) {
  const memberIds = await readActiveMemberIds(context, session.groupId);
  const respondentIds = new Set(getRespondentIds(session));
  return memberIds.filter(userId => !respondentIds.has(userId));
}
