import { getCollection } from './collections.js';

test('getCollection rejects a collection that COLLECTIONS does not list', () => {
  expect(() => getCollection({}, 'scores')).toThrow('collectionId scores must be listed in COLLECTIONS');
});
