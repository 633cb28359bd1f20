// The emulator runs any query. Production rejects one whose index is not in firestore.indexes.json.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { COLLECTIONS } from '../../functions/src/database/collections.js';
import { recordAppQueries, recordServerQueries } from '../support/server/queryRecording.js';

const SERVER_SOURCE_DIRECTORY = join(__dirname, '../../functions/src');
const EQUALITY_OPERATORS = ['==', 'in'];

/** Returns the fields of the composite index that a query needs, or null if single-field indexes serve it. */
function getRequiredIndexFields({ filters, orders }) {
  // The order of equality fields does not matter to Firestore. The index file lists them alphabetically.
  const equalityFilters = filters
    .filter(({ operator }) => EQUALITY_OPERATORS.includes(operator))
    .sort((first, second) => first.fieldPath.localeCompare(second.fieldPath));
  const rangeFilters = filters.filter(filter => !equalityFilters.includes(filter));
  const sortFields = orders.length > 0 ? orders : rangeFilters;
  const fields = [...equalityFilters, ...sortFields].map(({ fieldPath, direction }) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  return sortFields.length > 0 && fields.length > 1 ? fields : null;
}

function readServerSources() {
  return readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => ({ path, source: readFileSync(join(SERVER_SOURCE_DIRECTORY, path), 'utf8') }));
}

test('the composite indexes are exactly those that the queries of the server and the app need', async () => {
  const queries = [...recordServerQueries(), ...(await recordAppQueries())];

  const requiredIndexes = queries
    .map(query => ({
      collectionGroup: query.collectionId,
      queryScope: 'COLLECTION',
      fields: getRequiredIndexFields(query),
    }))
    .filter(({ fields }) => fields !== null);

  const serializeIndex = index => JSON.stringify(index);
  expect(new Set(indexes.map(serializeIndex))).toEqual(new Set(requiredIndexes.map(serializeIndex)));
});

test('the server has range filters and orders only in database/queries.js, where they are checked', () => {
  const sources = readServerSources().filter(({ source }) =>
    /\.orderBy\(|'(<=?|>=?|!=|not-in)',/.test(source),
  );

  expect(sources.map(({ path }) => path)).toEqual([join('database', 'queries.js')]);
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
