// Runs every function concurrently in one process, at the Functions emulator's addresses. The emulator starts
// a process for each concurrent request. With --inspect-functions it uses one process, but serializes requests
// and sends the function's name over a second channel, so a request can reach the previous function.
import { deserialize } from 'node:v8';

import express from 'express';

import { FUNCTIONS_REGION } from '../../functions/domain/index.js';
import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from '../devConfig.mjs';
import { createDevFunctions } from './createDevFunctions.mjs';

const BODY_OPTIONS = {
  limit: '32mb',
  verify(request, response, rawBody) {
    request.rawBody = rawBody;
  },
};

/** Stands in for Google's front end. A test sends the header itself to simulate another client address. */
function setDefaultForwardedFor(request, response, next) {
  request.headers['x-forwarded-for'] ??= request.socket.remoteAddress;
  next();
}

const app = express();
// These settings and parsers give a function the same `request` as in Cloud Functions.
app.enable('trust proxy');
app.use(
  setDefaultForwardedFor,
  express.json(BODY_OPTIONS),
  express.text(BODY_OPTIONS),
  express.urlencoded({ ...BODY_OPTIONS, extended: true }),
  express.raw({ ...BODY_OPTIONS, type: '*/*' }),
);

const functions = createDevFunctions({ getCurrentTime: Date.now });
for (const [functionName, cloudFunction] of Object.entries(functions)) {
  const { callableTrigger, httpsTrigger, eventTrigger } = cloudFunction.__endpoint;
  if (callableTrigger || httpsTrigger) {
    app.use(`/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`, cloudFunction);
  }
  if (eventTrigger) {
    app.post(`/events/${functionName}`, async (request, response) => {
      // The emulator forwards one event at a time, so responding first lets the triggers overlap.
      response.status(202).end();
      try {
        await cloudFunction(deserialize(request.body));
      } catch (error) {
        console.error(`${functionName} failed:`, error);
      }
    });
  }
}

const server = app.listen(EMULATOR_PORTS.functions, LOOPBACK_HOST, error => {
  if (error) {
    throw error;
  }
});
// Closing an idle connection races with a client's next request on it.
server.keepAliveTimeout = 0;
// Ctrl-C also signals this process, which must accept events until the emulators have stopped.
process.on('SIGINT', () => {});
