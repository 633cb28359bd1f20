import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import { findOrCreateUser } from '../../functions/src/auth/findOrCreateUser.js';
import { DEV_API_PORT, LOOPBACK_HOST, PREVIEW_URL, SECOND_PREVIEW_URL } from '../devConfig.mjs';
import { auth, firestore } from '../functions/adminClients.mjs';

/** Serves `emails`, recorded pushes and test logins to devApiClient.mjs. */
export async function startDevApi(scope, { emails }) {
  const pushes = [];
  const app = express();
  app.use(cors({ origin: [PREVIEW_URL, SECOND_PREVIEW_URL] }), express.json());

  app.get('/emails', ({ query: { recipient } }, response) =>
    response.json(recipient ? emails.filter(({ recipients }) => recipients.includes(recipient)) : emails),
  );
  app.get('/pushes', (request, response) => response.json(pushes));
  app.post('/pushes', (request, response) => {
    const { deviceIds, payload } = request.body;
    pushes.push({ id: pushes.length, deviceIds, payload });
    response.json({});
  });
  app.post('/sign-in-tokens', async (request, response) => {
    const userId = await findOrCreateUser({ firestore, auth, getCurrentTime: Date.now }, request.body.email);
    response.json({ token: await auth.createCustomToken(userId) });
  });

  const server = app.listen(DEV_API_PORT, LOOPBACK_HOST);
  // Closing an idle connection races with a client's next request on it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  scope.addCleanup(() => server.close());
}
