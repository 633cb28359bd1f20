import { MINUTE_MS } from '../../functions/domain/index.js';
import { createDevFunctions } from '../functions/createDevFunctions.mjs';

const JOB_NAMES = ['sendDueReminders', 'completeEndedSessions'];

/** Runs the scheduled functions now and every minute. The emulator never fires `onSchedule`. */
export function startScheduledJobs(scope) {
  const functions = createDevFunctions({ getCurrentTime: Date.now });

  function runJobs() {
    for (const jobName of JOB_NAMES) {
      functions[jobName].run().catch(error => console.error(`[${jobName}]`, error));
    }
  }

  runJobs();
  const interval = setInterval(runJobs, MINUTE_MS);
  scope.addCleanup(() => clearInterval(interval));
}
