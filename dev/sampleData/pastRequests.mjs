import { DAY_MS } from '../../functions/domain/index.js';
import { createInProcessBackend } from '../createInProcessBackend.mjs';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../devConfig.mjs';
import { createFakeMailer } from '../fakes/fakeSenders.mjs';
import { firestore } from '../functions/adminClients.mjs';

/** Older events are discarded, which keeps the sample users' notification lists short. */
const MAX_EVENT_AGE_MS = 3 * DAY_MS;

async function sendHubCommand(command) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${EMULATOR_PORTS.hub}/functions/${command}`, {
    method: 'PUT',
  });
  if (!response.ok) {
    throw new Error(`Emulator hub command ${command} failed with status ${response.status}`);
  }
}

/** Suspends the emulated triggers, which would handle past outbox events with the real clock. */
export async function runWithoutTriggers(callback) {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await callback();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}

/** Calls `callback(backend)` with the handlers' clock at `time`, then empties the outbox at that time. */
export async function runAtTime(time, callback) {
  const backend = createInProcessBackend({ currentTime: time, mailer: createFakeMailer() });
  const result = await callback(backend);

  const { docs: events } = await firestore.collection('outbox').get();
  for (const event of events) {
    if (Date.now() - time > MAX_EVENT_AGE_MS) {
      await event.ref.delete();
    } else {
      await backend.functions.processOutboxEvent.run({ params: { eventId: event.id } });
    }
  }
  return result;
}
