import fc from 'fast-check';

import { REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { buildValidRequests } from '../support/server/buildValidRequests.js';
import { seedGroups } from '../support/server/seedData.js';
import { readAllDocuments } from '../support/server/serverState.js';
import { buildSessionRequest, createTestSession } from '../support/server/sessionFixtures.js';
import { setUpTestServer } from '../support/server/setUpTestServer.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 100 };

// Keys of Object.prototype break code that converts a value to a string or looks a key up in a plain object.
const objectKey = fc.oneof(
  fc.string(),
  fc.constantFrom('toString', 'valueOf', 'constructor', 'toJSON', 'length'),
);
const jsonObject = fc.dictionary(objectKey, fc.jsonValue({ maxDepth: 1 }), {
  minKeys: 1,
  noNullPrototype: true,
});
const wrongTypeValue = fc.oneof(
  fc.boolean(),
  jsonObject,
  fc.array(jsonObject),
  fc.constantFrom(-1, 0.5, 1e21),
);
const oversizedString = fc.constantFrom('a', '9', '🎾', 'a/').map(unit => unit.repeat(10000));
const malformedId = fc.constantFrom(
  '',
  '.',
  '..',
  '/',
  'a/b',
  'group1/x/y',
  '../groups/group1',
  '__id__',
  ' group1',
);

const server = setUpTestServer();
let validRequests;
let otherGroupIdsByField;

beforeEach(async () => {
  await seedGroups(server);
  const otherGroupRequest = buildSessionRequest({ groupId: 'otherGroup', venueId: 'otherVenue' });
  const { sessionId } = await server.call('createSession', 'nonMember', otherGroupRequest);
  otherGroupIdsByField = { groupId: 'otherGroup', venueId: 'otherVenue', userId: 'nonMember', sessionId };
  validRequests = buildValidRequests(await createTestSession(server));
});

function generateBadValue(fieldName) {
  const idInOtherGroup = otherGroupIdsByField[fieldName];
  const badIds = idInOtherGroup ? [malformedId, fc.constantFrom(idInOtherGroup, 'missing')] : [];
  return fc.oneof(wrongTypeValue, oversizedString, ...badIds);
}

/** Generates a valid request with one defect, or a value that is not an object. */
function generateBadRequest(name) {
  const validRequest = validRequests[name];
  const { fields } = REQUEST_SCHEMAS[name];
  const fieldNames = Object.keys(fields);
  const requiredFieldNames = fieldNames.filter(fieldName => !fields[fieldName].isValidSync(undefined));

  return fc.oneof(
    fc.constantFrom('text', '', 7, true, [], [validRequest]),
    objectKey.filter(key => !fieldNames.includes(key)).map(key => ({ ...validRequest, [key]: 1 })),
    ...requiredFieldNames.map(fieldName => fc.constant({ ...validRequest, [fieldName]: undefined })),
    ...fieldNames.map(fieldName =>
      generateBadValue(fieldName)
        .filter(value => !(fields[fieldName].type === 'boolean' && typeof value === 'boolean'))
        .map(value => ({ ...validRequest, [fieldName]: value })),
    ),
  );
}

test.each(Object.keys(REQUEST_SCHEMAS))(
  '%s rejects bad input with an error code and changes nothing',
  async name => {
    const documentsBefore = await readAllDocuments(server);

    await fc.assert(
      fc.asyncProperty(generateBadRequest(name), async data => {
        await expect(server.call(name, 'admin1', data)).rejects.toMatchObject({
          code: expect.stringMatching(/^(invalid-argument|not-found|permission-denied)$/),
          details: { errorCode: expect.any(String) },
        });
      }),
      PROPERTY_OPTIONS,
    );

    expect(await readAllDocuments(server)).toEqual(documentsBefore);
  },
);
