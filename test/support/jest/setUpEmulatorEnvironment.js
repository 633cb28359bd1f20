import { EMULATOR_ENVIRONMENT } from '../../../dev/devConfig.mjs';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
