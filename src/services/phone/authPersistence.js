import { getReactNativePersistence } from 'firebase/auth';

import { storage } from './storage';

export const authPersistence = getReactNativePersistence(storage);
