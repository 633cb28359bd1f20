import firebaseDevConfig from '../firebase.dev.json' with { type: 'json' };
import { FUNCTIONS_REGION } from '../functions/domain/index.js';

const { emulators } = firebaseDevConfig;

/** The `demo-` prefix stops the Firebase CLI and SDKs from reaching a real project. */
export const DEV_PROJECT_ID = 'demo-courtfolk';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebSocket: emulators.firestore.websocketPort,
  // Clients call dev/functions/functionsServer.mjs. The Functions emulator only forwards events to it.
  functions: 5001,
  eventForwarder: emulators.functions.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
};

export const SMTP_PORT = 2525;
export const DEV_API_PORT = 5174;
export const PREVIEW_PORT = 5173;
export const METRO_PORT = 8081;

export const FUNCTIONS_SERVER_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
export const DEV_API_URL = `http://${LOOPBACK_HOST}:${DEV_API_PORT}`;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
/** The same server under another origin, whose separate storage makes it a second phone. */
export const SECOND_PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Points the Admin SDK at the emulators and disables its probe of the cloud metadata address. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

export const WEB_BASE_URL = `${FUNCTIONS_SERVER_URL}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/web`;
