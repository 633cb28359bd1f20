import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@courtfolk/functions/domain';

import { createFirebaseClients } from '../src/api/createFirebaseClients';
import { DEV_PROJECT_ID, EMULATOR_PORTS } from './devConfig.mjs';

/** Returns Firebase clients connected to the emulators on `host`, and the emulated pages' URLs. */
export function createEmulatorServices({ host, authPersistence }) {
  const firebaseClients = createFirebaseClients({
    firebaseConfig: { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' },
    authPersistence,
  });
  connectAuthEmulator(firebaseClients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebaseClients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebaseClients.functions, host, EMULATOR_PORTS.functions);

  const functionsUrl = `http://${host}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
  return {
    firebaseClients,
    inviteBaseUrl: `${functionsUrl}/invite`,
    webBaseUrl: `${functionsUrl}/web`,
  };
}
