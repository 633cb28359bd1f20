// Records queries as `{ collectionId, filters, orders }` without running them.
// `firebase/firestore` re-exports this package, whose exports, unlike its own, can be spied on.
import * as firestoreSdk from '@firebase/firestore';

import * as serverQueries from '../../../functions/src/database/queries.js';
import { createFetches } from '../../../src/api/createFetches';
import { createSubscriptions } from '../../../src/api/createSubscriptions';

/** Has the chainable methods of an Admin SDK query, which match the web SDK's functions of the same names. */
function createQueryRecorder() {
  const recorder = {
    filters: [],
    orders: [],
    collection(...pathSegments) {
      recorder.collectionId = pathSegments.at(-1);
      return recorder;
    },
    where(fieldPath, operator) {
      recorder.filters.push({ fieldPath, operator });
      return recorder;
    },
    orderBy(fieldPath, direction) {
      // Every index ends in the document id, which is a FieldPath object here.
      if (typeof fieldPath === 'string') {
        recorder.orders.push({ fieldPath, direction });
      }
      return recorder;
    },
    limit: () => recorder,
  };
  return recorder;
}

export function recordServerQueries() {
  return Object.values(serverQueries)
    .filter(value => typeof value === 'function')
    .map(buildQuery => buildQuery({ firestore: createQueryRecorder(), currentTime: 0 }));
}

export async function recordAppQueries() {
  const emptySnapshot = { exists: () => true, data: () => ({}) };
  const queries = [];
  for (const readData of Object.values({ ...createSubscriptions(), ...createFetches() })) {
    const recorder = createQueryRecorder();
    ['collection', 'where', 'orderBy'].forEach(name =>
      jest.spyOn(firestoreSdk, name).mockImplementation(recorder[name]),
    );
    ['doc', 'query', 'onSnapshot'].forEach(name => jest.spyOn(firestoreSdk, name).mockImplementation());
    jest.spyOn(firestoreSdk, 'getDocFromServer').mockResolvedValue(emptySnapshot);
    jest.spyOn(firestoreSdk, 'getDocsFromServer').mockResolvedValue({ docs: [emptySnapshot] });

    await readData({ limitCount: 1 }, {});
    queries.push(recorder);
    jest.restoreAllMocks();
  }
  return queries;
}
