import { TurboModuleRegistry } from 'react-native';

import { App } from '../../App';
import { consoleLogger } from '../../src/services/consoleLogger';
import { authPersistence } from '../../src/services/phone/authPersistence';
import { createPhoneServices } from '../../src/services/phone/createPhoneServices';
import { registerRootElement } from '../../src/services/phone/registerRootElement';
import { createEmulatorServices } from '../connectEmulators';
import { parseMetroHost } from './parseMetroHost';

// The Firebase emulators run on the computer that serves the bundle.
const host = parseMetroHost(TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL);

const services = createPhoneServices({
  ...createEmulatorServices({ host, authPersistence }),
  logger: consoleLogger,
});

registerRootElement(<App services={services} />);
