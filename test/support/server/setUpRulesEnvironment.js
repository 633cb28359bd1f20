import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import {
  buildGroup,
  buildInvite,
  buildNotification,
  buildOnMyWay,
  buildPoll,
  buildRound,
  buildRsvp,
  buildSession,
  buildSessionMessage,
  buildTerms,
  buildVenue,
  convertToStoredDocuments,
} from '../documentBuilders.mjs';
import { buildStoredMembership, buildStoredUser } from './seedData.js';
import { createTestProjectId } from './setUpTestServer.js';

/** Each is also that user's id, and describes their relation to group1. */
const USER_ROLES = ['nonMember', 'pending', 'removed', 'admin', 'member'];

const groupId = 'group1';

/** One document or more in every collection. The per-user documents belong to `member`. */
export const SEEDED_DOCUMENTS = {
  ...Object.assign({}, ...USER_ROLES.map(buildStoredUser)),
  ...buildStoredMembership('otherGroup', 'nonMember', { role: 'admin' }),
  ...buildStoredMembership(groupId, 'pending', { status: 'pending' }),
  ...buildStoredMembership(groupId, 'removed', { status: 'removed', role: 'admin' }),
  ...buildStoredMembership(groupId, 'member'),
  ...buildStoredMembership(groupId, 'admin', { role: 'admin' }),
  ...convertToStoredDocuments({
    groups: [buildGroup({ id: groupId }), buildGroup({ id: 'otherGroup' })],
    invites: [buildInvite({ code: 'K7QM4XPD', createdBy: 'admin' })],
    venues: [buildVenue({ createdBy: 'member' })],
    sessions: [buildSession({ proposerId: 'member' })],
    rsvps: [buildRsvp({ userId: 'member', waitlisted: true })],
    sessionMessages: [buildSessionMessage({ authorId: 'member' })],
    polls: [buildPoll({ proposerId: 'member' })],
    rounds: [buildRound()],
    onMyWay: [buildOnMyWay({ userId: 'member' })],
    notifications: [buildNotification({ userId: 'member' })],
    terms: [buildTerms({ version: 1 }), buildTerms({ version: 2 })],
  }),
  'devices/member-device/messages/message1': { userId: 'member' },
  'rosters/group1': { groupId, members: {} },
  'emailInvites/open': { groupId, userId: 'member', status: 'open' },
  'emailInvites/accepted': { groupId, userId: 'member', status: 'accepted' },
  'emailInviteRecipients/hash': { groupId },
  'emailInviteRefusals/hash': { createdAt: new Date(0) },
  'calendarLinks/member': { userId: 'member', linkId: 'link1' },
  'outbox/event1': { groupId, userId: 'member' },
  'emailIndex/hash': { userId: 'member' },
  'signInCodes/hash': { codeHash: 'hash' },
  'signInEmails/email1': { expiresAt: new Date(0) },
  'rateLimits/invite_member': { attemptTimes: [] },
};

async function isOperationAllowed(operationPromise) {
  try {
    await operationPromise;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Loads firestore.rules, and resets the database to SEEDED_DOCUMENTS before each test. */
export function setUpRulesEnvironment() {
  let environment;
  let clientByRole;

  function seedDocuments(fieldsByPath) {
    return environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      Object.entries(fieldsByPath).forEach(([path, fields]) =>
        fields === null
          ? batch.delete(doc(firestore, path))
          : batch.set(doc(firestore, path), fields, { merge: true }),
      );
      return batch.commit();
    });
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId: createTestProjectId(), firestore: { rules } });

    const createClient = (userId, provider) =>
      environment.authenticatedContext(userId, { firebase: { sign_in_provider: provider } }).firestore();
    clientByRole = {
      signedOut: environment.unauthenticatedContext().firestore(),
      memberViaOtherProvider: createClient('member', 'password'),
      ...Object.fromEntries(USER_ROLES.map(userId => [userId, createClient(userId, 'custom')])),
    };
  });
  beforeEach(() => seedDocuments(SEEDED_DOCUMENTS));
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** Merges fields into documents with the rules disabled. Null deletes the document. */
    seedDocuments,

    isAllowed: (role, runOperation) => isOperationAllowed(runOperation(clientByRole[role])),

    /** Runs `runOperation(firestore)` as every role, signed out included, and returns those that may. */
    async listAllowedRoles(runOperation) {
      const allowedRoles = [];
      for (const [role, firestore] of Object.entries(clientByRole)) {
        if (await isOperationAllowed(runOperation(firestore))) {
          allowedRoles.push(role);
        }
      }
      return allowedRoles;
    },
  };
}
