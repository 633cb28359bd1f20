import { processInTransactions } from '../database/pagination.js';
import { queryAllUpcomingSessions } from '../database/queries.js';
import { withoutTransaction } from '../database/reads.js';
import { readSeries } from '../sessions/sessionSeries.js';
import {
  buildChaseFields,
  buildRenewalFields,
  getInvitationTime,
  isLaterOccurrence,
} from '../sessions/sessionTimerFields.js';

/** A session of format version 1 has no timer other than `remindAt`. */
async function addTimers(context, session) {
  const { transaction, currentTime } = context;
  const series = await readSeries(withoutTransaction(context), session);
  const isLastOfSeries = session.seriesId !== null && series.at(-1).id === session.id;
  const timerFields = {
    inviteAt: isLaterOccurrence(session) ? new Date(getInvitationTime(session, currentTime)) : null,
    ...buildChaseFields(session, currentTime),
    ...(isLastOfSeries ? buildRenewalFields(session, currentTime) : { renewalAt: null }),
  };
  const missingEntries = Object.entries(timerFields).filter(([fieldName]) => !(fieldName in session));
  if (missingEntries.length > 0) {
    transaction.update(session.ref, Object.fromEntries(missingEntries));
  }
}

/** Adds what a default cannot supply to the documents of earlier releases. It is safe to repeat. */
export function migrateDocuments(services) {
  const query = queryAllUpcomingSessions({ ...services, currentTime: services.getCurrentTime() });
  return processInTransactions(services, query, addTimers);
}
