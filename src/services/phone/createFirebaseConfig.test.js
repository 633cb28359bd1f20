import { createFirebaseConfig } from './createFirebaseConfig';

const SETTINGS = { FIREBASE_API_KEY: 'key1', FIREBASE_PROJECT_ID: 'project1', FIREBASE_APP_ID: 'app1' };

test('maps the settings to Firebase options', () => {
  expect(createFirebaseConfig(SETTINGS)).toEqual({ apiKey: 'key1', projectId: 'project1', appId: 'app1' });
});

test('throws an error that lists every undefined or empty setting', () => {
  const settings = { ...SETTINGS, FIREBASE_API_KEY: undefined, FIREBASE_APP_ID: '' };

  expect(() => createFirebaseConfig(settings)).toThrow(
    'Missing settings: FIREBASE_API_KEY, FIREBASE_APP_ID.',
  );
});
