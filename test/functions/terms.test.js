import { publishTerms } from '../../functions/src/terms/publishTerms.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';

const server = setUpTestServer();

test('publishes each new text as the next version', async () => {
  await publishTerms(server, '## First');

  expect(await publishTerms(server, '## Second')).toBe(2);
  expect(await server.listDocuments('terms')).toEqual([
    { id: '1', version: 1, text: '## First', publishedAt: INITIAL_TIME },
    { id: '2', version: 2, text: '## Second', publishedAt: INITIAL_TIME },
  ]);
});

test('the same text with Windows line endings is not a new version', async () => {
  await publishTerms(server, '## First\n\nText\n');

  expect(await publishTerms(server, '## First\r\n\r\nText\r\n')).toBe(1);
});

test('rejects empty text', async () => {
  await expect(publishTerms(server, '\n')).rejects.toThrow('terms text must not be empty');
});
