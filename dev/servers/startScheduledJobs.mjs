import { MINUTE_MS } from '../../functions/domain/index.js';
import { firestore } from '../functions/adminClients.mjs';
import { createDevFunctions } from '../functions/createDevFunctions.mjs';

async function retryOutboxEvents(functions) {
  const createdBefore = new Date(Date.now() - MINUTE_MS);
  const { docs: events } = await firestore.collection('outbox').where('createdAt', '<', createdBefore).get();
  await Promise.all(events.map(({ id }) => functions.processOutboxEvent.run({ params: { eventId: id } })));
}

/** Runs the jobs now and every minute. The emulator neither fires `onSchedule` nor retries a failed trigger. */
export function startScheduledJobs(scope) {
  const functions = createDevFunctions({ getCurrentTime: Date.now });
  const jobs = {
    runSessionTimers: () => functions.runSessionTimers.run(),
    retryOutboxEvents: () => retryOutboxEvents(functions),
  };

  function runJobs() {
    for (const [jobName, runJob] of Object.entries(jobs)) {
      runJob().catch(error => console.error(`[${jobName}]`, error));
    }
  }

  runJobs();
  const interval = setInterval(runJobs, MINUTE_MS);
  scope.addCleanup(() => clearInterval(interval));
}
