// The emulator runs any query. Production rejects one whose index is not in firestore.indexes.json.
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { COLLECTIONS } from '../../functions/src/database/collections.js';
import * as serverQueries from '../../functions/src/database/queries.js';
import { DOCUMENT_ID_FIELD, FETCH_QUERIES, QUERY_SUBSCRIPTIONS } from '../../src/api/queries.js';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Stands in for the Admin SDK, and records a query in the format of src/api/queries.js. */
function createQueryRecorder(description = { filters: [], orders: [] }) {
  return {
    description,
    collection: collectionPath => createQueryRecorder({ ...description, collectionPath }),
    where: (...filter) => createQueryRecorder({ ...description, filters: [...description.filters, filter] }),
    orderBy: (...order) => createQueryRecorder({ ...description, orders: [...description.orders, order] }),
    limit: () => createQueryRecorder(description),
  };
}

/** ESLint keeps the server's range filters and orders in database/queries.js. */
function listQueries() {
  const serverContext = { firestore: createQueryRecorder(), currentTime: 0 };
  return [
    ...Object.values(serverQueries)
      .filter(value => typeof value === 'function')
      .map(buildQuery => buildQuery(serverContext).description),
    ...Object.values({ ...QUERY_SUBSCRIPTIONS, ...FETCH_QUERIES }).map(describeQuery => describeQuery({})),
  ];
}

/** Returns the composite index that a query needs, or null if single-field indexes serve it. */
function getRequiredIndex({ collectionPath, filters = [], orders = [] }) {
  // The order of equality fields does not matter to Firestore. The index file lists them alphabetically.
  const equalityFields = filters
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath]) => fieldPath)
    .sort();
  const rangeFields = new Set(
    filters.map(([fieldPath]) => fieldPath).filter(fieldPath => !equalityFields.includes(fieldPath)),
  );
  // Every index ends in the document id.
  const sortOrders =
    orders.length > 0
      ? orders.filter(([fieldPath]) => fieldPath !== DOCUMENT_ID_FIELD)
      : [...rangeFields].map(fieldPath => [fieldPath]);
  const fields = [...equalityFields.map(fieldPath => [fieldPath]), ...sortOrders].map(
    ([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    }),
  );
  return sortOrders.length > 0 && fields.length > 1
    ? { collectionGroup: collectionPath.split('/').at(-1), queryScope: 'COLLECTION', fields }
    : null;
}

test('the composite indexes are exactly those that the queries of the server and the app need', () => {
  const requiredIndexes = listQueries().map(getRequiredIndex).filter(Boolean);

  const serializeIndex = index => JSON.stringify(index);
  expect(new Set(indexes.map(serializeIndex))).toEqual(new Set(requiredIndexes.map(serializeIndex)));
});

test('every collection group query of the server has a single-field index of that scope', () => {
  const queriedFields = Object.entries(COLLECTIONS)
    .filter(([, { parentId }]) => parentId)
    .flatMap(([collectionId, { ownerFields }]) => ownerFields.map(field => `${collectionId}.${field}`));

  const indexedFields = fieldOverrides
    .filter(override => override.indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'))
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(new Set(indexedFields)).toEqual(new Set(queriedFields));
});
