import { buildRosterDocument } from '../../domain/index.js';
import { isGroupAvailable } from '../access/groupAccess.js';
import { getCollection } from '../database/collections.js';
import { processDocuments, processInTransactions } from '../database/pagination.js';
import { queryActiveMemberships, queryAllUpcomingSessions } from '../database/queries.js';
import { readDocument, readQuery, withoutTransaction } from '../database/reads.js';
import { getGroupRef, getRosterRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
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

/** A group of format version 1 has no roster, or one with only the members who changed since the deployment. */
export function rebuildRoster(services, groupId) {
  return runTransaction(services, async context => {
    const group = await readDocument(context, getGroupRef(context, groupId));
    if (isGroupAvailable(group)) {
      const memberships = await readQuery(context, queryActiveMemberships(context, groupId));
      context.transaction.set(getRosterRef(context, groupId), buildRosterDocument(groupId, memberships));
    }
  });
}

/** Adds what a default cannot supply to the documents of earlier releases. It is safe to repeat. */
export async function migrateDocuments(services) {
  await processDocuments(getCollection(services.firestore, 'groups'), ({ id }) =>
    rebuildRoster(services, id),
  );
  const sessionsQuery = queryAllUpcomingSessions({ ...services, currentTime: services.getCurrentTime() });
  await processInTransactions(services, sessionsQuery, addTimers);
}
