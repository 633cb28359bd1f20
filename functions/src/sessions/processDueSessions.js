import { processDocuments } from '../database/pagination.js';
import { readDocument } from '../database/reads.js';
import { runTransaction } from '../database/runTransaction.js';

/**
 * Calls `processSession(context, session)` in one transaction per result of `buildQuery(context)`.
 * An edit or an overlapping run can change a session after the query, so the callback must check it again.
 */
export function processDueSessions(services, buildQuery, processSession) {
  const query = buildQuery({ ...services, currentTime: services.getCurrentTime() });
  return processDocuments(query, ({ ref }) =>
    runTransaction(services, async context => {
      const session = await readDocument(context, ref);
      if (session !== null) {
        processSession(context, session);
      }
    }),
  );
}
