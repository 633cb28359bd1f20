// Runs the reads of src/api/queries.js on arrays of documents by collection.

import filter from 'lodash/filter';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';

import { applyDocumentDefaults, buildRosterDocument } from '@courtfolk/functions/domain';

import {
  DOCUMENT_ID_FIELD,
  DOCUMENT_SUBSCRIPTIONS,
  FETCH_QUERIES,
  QUERY_SUBSCRIPTIONS,
} from '../../../src/api/queries.js';

// An instant is a number in a document and a Date in a filter, which compare as numbers.
const OPERATORS = {
  '==': (stored, value) => stored === value,
  '>': (stored, value) => stored > value,
  '>=': (stored, value) => stored >= value,
  '<': (stored, value) => stored < value,
  '<=': (stored, value) => stored <= value,
  in: (stored, values) => values.includes(stored),
};

/** A document of a user's subcollection names that user in `userId`. */
function listCollection(documents, collectionPath) {
  const [rootId, userId, subcollectionId] = collectionPath.split('/');
  const collectionId = subcollectionId ?? rootId;
  return documents[collectionId]
    .filter(item => userId === undefined || item.userId === userId)
    .map(item => applyDocumentDefaults(collectionId, item));
}

function readDocument(documents, path) {
  const [collectionId, id] = path.split('/');
  return listCollection(documents, collectionId).find(item => item.id === id) ?? null;
}

/** `startAfterValues` must end in a document id. */
function runQuery(documents, { collectionPath, filters = [], orders = [], startAfterValues, limitCount }) {
  const results = orderBy(
    listCollection(documents, collectionPath).filter(item =>
      filters.every(([field, operator, value]) => OPERATORS[operator](item[field], value)),
    ),
    orders.map(([field]) => (field === DOCUMENT_ID_FIELD ? 'id' : field)),
    orders.map(([, direction]) => direction),
  );
  const startIndex = results.findIndex(({ id }) => id === startAfterValues?.at(-1)) + 1;
  return results.slice(startIndex).slice(0, limitCount);
}

/** The server writes a roster together with its memberships, so it is derived from them here. */
function readRoster(documents, { groupId }) {
  return buildRosterDocument(groupId, filter(documents.memberships, { groupId, status: 'active' }));
}

export const FAKE_SUBSCRIPTIONS = {
  ...mapValues(
    DOCUMENT_SUBSCRIPTIONS,
    getPath => (documents, parameters) => readDocument(documents, getPath(parameters)),
  ),
  ...mapValues(
    QUERY_SUBSCRIPTIONS,
    describeQuery => (documents, parameters) => runQuery(documents, describeQuery(parameters)),
  ),
  subscribeToRoster: readRoster,
};

export const FAKE_FETCHES = {
  fetchCurrentTerms: documents => runQuery(documents, FETCH_QUERIES.fetchCurrentTerms())[0],
  fetchSession: (documents, sessionId) => readDocument(documents, `sessions/${sessionId}`),
  fetchPoll: (documents, pollId) => readDocument(documents, `polls/${pollId}`),
  fetchRsvp: (documents, { sessionId, userId }) => readDocument(documents, `rsvps/${sessionId}_${userId}`),
  fetchGroup: (documents, groupId) => readDocument(documents, `groups/${groupId}`),
  fetchUnreadCount: (documents, parameters) =>
    runQuery(documents, FETCH_QUERIES.fetchUnreadCount(parameters)).length,
  fetchTurnHistory: (documents, parameters) =>
    runQuery(documents, FETCH_QUERIES.fetchTurnHistory(parameters)).reverse(),
  fetchPastSessions(documents, parameters) {
    const description = FETCH_QUERIES.fetchPastSessions(parameters);
    const sessions = runQuery(documents, description);
    return { sessions, nextCursor: sessions[description.limitCount - 1] ?? null };
  },
};
