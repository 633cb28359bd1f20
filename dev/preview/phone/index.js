import './phone.css';

import storage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { createRoot } from 'react-dom/client';

import { App } from '../../../App';
import { createApi } from '../../../src/api/createApi';
import { consoleLogger } from '../../../src/services/consoleLogger';
import { createPushService } from '../../../src/services/createPushService';
import { createEmulatorServices } from '../../connectEmulators';
import { LOOPBACK_HOST } from '../../devConfig.mjs';
import { createFakePhone } from './createFakePhone';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';

/** The query parameter `link` is the launch link, and `signInToken` starts a fresh install as that user. */
async function launchApp() {
  const launchParameters = new URLSearchParams(window.location.search);
  // A reload is then a plain cold start.
  window.history.replaceState(null, '', window.location.pathname);

  const phone = createFakePhone({ initialUrl: launchParameters.get('link') });
  const { firebaseClients, inviteBaseUrl, webBaseUrl } = createEmulatorServices({
    host: LOOPBACK_HOST,
    authPersistence: browserLocalPersistence,
  });
  // Otherwise the emulator keeps evaluating a closed page's listeners, and slows down with each reload.
  window.addEventListener('pagehide', () => terminate(firebaseClients.firestore));
  if (launchParameters.has('signInToken')) {
    await storage.clear();
    await signInWithCustomToken(firebaseClients.auth, launchParameters.get('signInToken'));
  }

  const api = createApi(firebaseClients);
  const services = {
    ...phone.services,
    api,
    storage,
    logger: consoleLogger,
    inviteBaseUrl,
    webBaseUrl,
    pushService: createPushService({
      firebaseClients,
      api,
      storage,
      platform: 'preview',
      logger: consoleLogger,
    }),
  };
  window.phoneControls = phone.controls;
  createRoot(document.getElementById('root')).render(
    <PhoneSafeAreaProvider>
      <App services={services} />
    </PhoneSafeAreaProvider>,
  );
}

launchApp();
