import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';

import { FUNCTIONS_REGION } from '@courtfolk/functions/domain';

import { App } from './App';
import { createFirebaseClients } from './src/api/createFirebaseClients';
import { consoleLogger } from './src/services/consoleLogger';
import { authPersistence } from './src/services/phone/authPersistence';
import { createFirebaseConfig } from './src/services/phone/createFirebaseConfig';
import { createPhoneServices } from './src/services/phone/createPhoneServices';
import { registerRootElement } from './src/services/phone/registerRootElement';

const firebaseConfig = createFirebaseConfig({ FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID });

const services = createPhoneServices({
  firebaseClients: createFirebaseClients({ firebaseConfig, authPersistence }),
  inviteBaseUrl: `https://${FUNCTIONS_REGION}-${firebaseConfig.projectId}.cloudfunctions.net/invite`,
  logger: consoleLogger,
});

registerRootElement(<App services={services} />);
