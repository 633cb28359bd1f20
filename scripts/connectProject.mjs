import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns services for the Firebase project in `--project`, with Application Default Credentials. */
export function connectProject(scriptName) {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  // There is no default project, because these scripts change what every user sees.
  if (!projectId) {
    console.error(`--project is missing. Usage: npm run ${scriptName} -- --project <Firebase project id>`);
    process.exit(1);
  }
  return { projectId, firestore: getFirestore(initializeApp({ projectId })), getCurrentTime: Date.now };
}
