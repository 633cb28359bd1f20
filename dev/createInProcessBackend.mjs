import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { findOrCreateUser } from '../functions/src/auth/findOrCreateUser.js';
import { publishTerms } from '../functions/src/terms/publishTerms.js';
import { auth, firestore } from './functions/adminClients.mjs';
import { createDevFunctions } from './functions/createDevFunctions.mjs';

const TERMS_URL = new URL('../TERMS.md', import.meta.url);

/**
 * Runs the real handlers in this process against the emulators, for sample data and test set-up.
 * With `currentTime` (epoch ms) the handlers see that fixed time instead of the clock.
 */
export function createInProcessBackend({ currentTime, mailer } = {}) {
  const getCurrentTime = () => currentTime ?? Date.now();
  const services = { firestore, auth, getCurrentTime };
  const functions = createDevFunctions({ getCurrentTime, mailer });

  function callFunction(functionName, callerId, data = {}) {
    const token = { firebase: { sign_in_provider: 'custom' } };
    return functions[functionName].run({ auth: { uid: callerId, token }, data });
  }

  function callCreateFunction(functionName, callerId, data) {
    return callFunction(functionName, callerId, { requestId: randomUUID(), ...data });
  }

  /** Creates an account with the `profile` fields, and returns the user id. */
  async function createUser({ email, ...profile }) {
    const userId = await findOrCreateUser(services, email);
    const snapshot = await firestore.doc(`users/${userId}`).get();
    // An update would fire syncDisplayName, whose locks stall the requests that follow for seconds.
    await snapshot.ref.delete();
    await snapshot.ref.create({ ...snapshot.data(), ...profile });
    return userId;
  }

  /** Creates an invite, redeems it as each of `userIds`, and returns its code. */
  async function requestMemberships({ groupId, adminId, userIds }) {
    const { code } = await callFunction('createInvite', adminId, { groupId });
    for (const userId of userIds) {
      await callFunction('redeemInvite', userId, { code });
    }
    return code;
  }

  async function addMembers({ groupId, adminId, userIds }) {
    await requestMemberships({ groupId, adminId, userIds });
    await callFunction('approveMembers', adminId, { groupId, userIds });
  }

  async function setRsvps({ sessionId, status, userIds }) {
    for (const userId of userIds) {
      await callFunction('setRsvp', userId, { sessionId, status });
    }
  }

  /** Returns the current version. */
  async function publishTermsFile() {
    return publishTerms(services, await readFile(TERMS_URL, 'utf8'));
  }

  return {
    functions,
    callFunction,
    callCreateFunction,
    createUser,
    requestMemberships,
    addMembers,
    setRsvps,
    publishTermsFile,
  };
}
