// The Functions emulator's entry: one forwarder for each event trigger, because the Firestore emulator sends
// events only to the Functions emulator. That watches this directory; the `watchedSource` link adds functions/.
const { serialize } = require('node:v8');

const { FUNCTIONS_SERVER_URL } = require('../devConfig.mjs');
const { createDevFunctions } = require('./createDevFunctions.mjs');

async function forwardEvent(functionName, event) {
  const response = await fetch(`${FUNCTIONS_SERVER_URL}/events/${functionName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    // `event.data` is a Buffer, which JSON does not preserve.
    body: serialize(event),
  });
  if (!response.ok) {
    throw new Error(`Forwarding an event to ${functionName} failed with status ${response.status}`);
  }
}

const functions = createDevFunctions({ getCurrentTime: Date.now });
for (const [functionName, { __endpoint }] of Object.entries(functions)) {
  if (__endpoint.eventTrigger) {
    exports[functionName] = Object.assign(event => forwardEvent(functionName, event), { __endpoint });
  }
}
