import { migrateDocuments } from '../../functions/src/migrations/migrateDocuments.js';
import { RELEASED_MANIFEST } from '../support/releasedData.js';
import { readAllDocuments } from '../support/server/serverState.js';
import { expectOnlyChanges, setUpReleasedServer } from '../support/server/setUpReleasedServer.js';

const server = setUpReleasedServer();

test('adds an invitation timer to exactly the upcoming later weeks of a series', async () => {
  await migrateDocuments(server);

  const sessions = await server.listDocuments('sessions');
  const laterWeeks = sessions.filter(
    ({ id, seriesId, status, startAt }) =>
      seriesId !== null && seriesId !== id && status === 'scheduled' && startAt > server.getCurrentTime(),
  );
  expect(laterWeeks).not.toEqual([]);
  expect(sessions.filter(({ inviteAt }) => inviteAt)).toEqual(laterWeeks);
});

test('gives a group the roster of its active members', async () => {
  await migrateDocuments(server);

  const { members } = await server.readDocument(`rosters/${RELEASED_MANIFEST.groupId}`);
  expect(
    Object.values(members)
      .map(({ displayName }) => displayName)
      .sort(),
  ).toEqual(['Ben Okafor', 'Ivan Petrov', 'Maya Chen', 'Omar Haddad', 'Priya Nair']);
});

test('changes no released field', async () => {
  await migrateDocuments(server);

  await expectOnlyChanges(server, {});
});

test('a repetition does not restore a timer that has fired', async () => {
  await migrateDocuments(server);
  const { id, inviteAt } = (await server.listDocuments('sessions')).find(session => session.inviteAt);
  server.setTime(new Date(inviteAt).toISOString());
  await server.functions.runSessionTimers.run();
  const documentsBefore = await readAllDocuments(server);

  await migrateDocuments(server);

  expect(documentsBefore[`sessions/${id}`].inviteAt).toBeNull();
  expect(await readAllDocuments(server)).toEqual(documentsBefore);
});
