import { processInTransactions } from '../database/pagination.js';
import { queryAllUpcomingSessions } from '../database/queries.js';
import { buildInvitationFields } from '../sessions/sessionSchedule.js';

/** A session of format version 1 has no `inviteAt`. The first week of a series was announced when proposed. */
function addInvitationTimer({ transaction }, session) {
  if (session.inviteAt === undefined) {
    const isLaterWeek = session.seriesId !== null && session.seriesId !== session.id;
    transaction.update(session.ref, isLaterWeek ? buildInvitationFields(session) : { inviteAt: null });
  }
}

/** Adds what a default cannot supply to the documents of earlier releases. It is safe to repeat. */
export function migrateDocuments(services) {
  const query = queryAllUpcomingSessions({ ...services, currentTime: services.getCurrentTime() });
  return processInTransactions(services, query, addInvitationTimer);
}
