import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

export const storage = createAsyncStorage('courtfolk');

export const authPersistence = getReactNativePersistence(storage);
