import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from '../devConfig.mjs';
import { getEmulatorFirestore } from '../fakes/getEmulatorFirestore.mjs';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

const app = initializeApp(
  // Without `serviceAccountId`, the SDK asks the cloud metadata address for one.
  { projectId: DEV_PROJECT_ID, serviceAccountId: `functions@${DEV_PROJECT_ID}.iam.gserviceaccount.com` },
  DEV_PROJECT_ID,
);

export const auth = getAuth(app);
export const firestore = getEmulatorFirestore(app);
