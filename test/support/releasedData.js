// Installations hold data in the formats under test/releasedFormats. Never edit those files: a release that
// changes a format must read or migrate them.
import storedItems from '../releasedFormats/version1/asyncStorage.json';
import documents from '../releasedFormats/version1/firestore.json';
import manifest from '../releasedFormats/version1/manifest.json';

/** The generated ids and codes of the recorded data, and the time `recordedAt`. */
export const RELEASED_MANIFEST = manifest;

/** Maya's AsyncStorage items. She answered Maybe for `week1` while offline. */
export const RELEASED_STORED_ITEMS = storedItems;

/** Returns the Firestore documents by path, with each Timestamp as `convertTimestamp(seconds, nanoseconds)`. */
export function parseReleasedDocuments(convertTimestamp) {
  return JSON.parse(JSON.stringify(documents), (key, value) =>
    value?._seconds === undefined ? value : convertTimestamp(value._seconds, value._nanoseconds),
  );
}
