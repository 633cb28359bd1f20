/** Returns the `initializeApp` options for the .env `settings`, or throws with the names of the empty ones. */
export function createFirebaseConfig(settings) {
  const missingNames = Object.keys(settings).filter(name => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. Set them in .env and rebuild the app.`);
  }
  return {
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  };
}
