import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';

import { buildFunctionUrl } from '@courtfolk/functions/domain';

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
  inviteBaseUrl: buildFunctionUrl(firebaseConfig.projectId, 'invite'),
  webBaseUrl: buildFunctionUrl(firebaseConfig.projectId, 'web'),
  logger: consoleLogger,
});

registerRootElement(<App services={services} />);
