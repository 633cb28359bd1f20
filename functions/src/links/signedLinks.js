// A link's token is a JWT whose audience is its purpose, so a token of one page is invalid on every other.

import { createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { SECOND_MS } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';

const ALGORITHM = 'HS256';

/** Given a string, jsonwebtoken first tries to parse it as a PEM key, which takes longer than signing. */
function getSigningKey({ getLinkTokenSecret }) {
  return createSecretKey(getLinkTokenSecret(), 'utf8');
}

/** Returns `<web function>/<purpose>/<token>`. Without `expiresAt` (epoch ms), the page decides when it ends. */
export function createSignedLink(services, purpose, { expiresAt, ...claims }) {
  const payload = { ...claims, ...(expiresAt && { exp: expiresAt / SECOND_MS }) };
  const options = { algorithm: ALGORITHM, audience: purpose, noTimestamp: true };
  return `${services.getWebBaseUrl()}/${purpose}/${jwt.sign(payload, getSigningKey(services), options)}`;
}

/** Returns the claims of `token`, or rejects if it is altered, expired or made for another `purpose`. */
export function verifyLinkToken(services, purpose, token) {
  const signingKey = getSigningKey(services);
  const clockTimestamp = services.getCurrentTime() / SECOND_MS;
  try {
    return jwt.verify(token, signingKey, { algorithms: [ALGORITHM], audience: purpose, clockTimestamp });
  } catch (error) {
    const errorCode = error instanceof jwt.TokenExpiredError ? 'expired-link' : 'invalid-link';
    throw createRejection(errorCode, `token is not valid for ${purpose}: ${error.message}`);
  }
}

export function createAnswerLink(services, userId, sessionId) {
  return createSignedLink(services, 'rsvp', { userId, sessionId });
}

export function createPollLink(services, userId, pollId) {
  return createSignedLink(services, 'poll', { userId, pollId });
}
