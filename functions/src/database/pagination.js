import { throwIfAnyRejected } from '../utils/batches.js';
import { parseSnapshot, readDocument } from './reads.js';
import { runTransaction } from './transactions.js';

const PROCESS_PAGE_SIZE = 50;
const DELETE_PAGE_SIZE = 500;

async function* readPages(query, pageSize) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Calls `processDocument` for every result of `query`. Failures are thrown together after the last page. */
export async function processDocuments(query, processDocument) {
  const results = [];
  for await (const snapshots of readPages(query, PROCESS_PAGE_SIZE)) {
    results.push(...(await Promise.allSettled(snapshots.map(parseSnapshot).map(processDocument))));
  }
  throwIfAnyRejected(results);
}

/** Deletes every result of `query`, except documents whose id is `excludedId`. */
export async function deleteDocuments(query, { excludedId } = {}) {
  for await (const snapshots of readPages(query.select(), DELETE_PAGE_SIZE)) {
    const batch = query.firestore.batch();
    snapshots.filter(({ id }) => id !== excludedId).forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/**
 * Calls `processDocument(context, current)` in one transaction per result of `query`. `current` is read again
 * in that transaction, so it can differ from what the query matched.
 */
export function processInTransactions(services, query, processDocument) {
  return processDocuments(query, ({ ref }) =>
    runTransaction(services, async context => {
      const current = await readDocument(context, ref);
      if (current !== null) {
        await processDocument(context, current);
      }
    }),
  );
}
