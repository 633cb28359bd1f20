import {
  buildSession,
  buildVenue,
  getRequests,
  GROUP_LINK,
  launchApp,
  pressButtons,
} from '../../../test/support/app';

const VENUES = [buildVenue(), buildVenue({ id: 'venue2', name: 'Westside Hall' })];

async function submitDefaultProposal(sessionFieldsList) {
  const sessions = sessionFieldsList.map((fields, index) =>
    buildSession({ id: `session${index + 1}`, ...fields }),
  );
  const { api } = await launchApp({ link: GROUP_LINK, documents: { sessions, venues: VENUES } });
  api.createSession.mockResolvedValue({ sessionId: 'session9', sessionIds: ['session9'] });
  await pressButtons('Propose a session', 'Propose session');
  return getRequests(api.createSession)[0];
}

test.each([
  ['upcoming', '2027-01-20T19:30'],
  ['past', '2027-01-05T19:30'],
])('uses the venue and start time of the last %s session', async (description, localStartDateTime) => {
  const request = await submitDefaultProposal([
    { localStartDateTime: '2027-01-02T09:00' },
    { venueId: 'venue2', localStartDateTime },
  ]);

  expect(request).toMatchObject({ venueId: 'venue2', localStartDateTime: '2027-01-12T19:30' });
});

test.each([
  ['a cancelled session', { status: 'cancelled' }],
  ['a later week of a series', { seriesId: 'series1' }],
])('ignores %s', async (description, laterSessionFields) => {
  const request = await submitDefaultProposal([
    { venueId: 'venue2', localStartDateTime: '2027-01-20T19:30' },
    { localStartDateTime: '2027-02-06T09:00', ...laterSessionFields },
  ]);

  expect(request).toMatchObject({ venueId: 'venue2', localStartDateTime: '2027-01-12T19:30' });
});

test('skips a day on which the proposal would overlap a session', async () => {
  const request = await submitDefaultProposal([{ localStartDateTime: '2027-01-12T19:30' }]);

  expect(request.localStartDateTime).toBe('2027-01-13T19:30');
});

test('uses the first venue when the last venue was deleted', async () => {
  const request = await submitDefaultProposal([
    { venueId: 'venue3', localStartDateTime: '2027-01-05T19:30' },
  ]);

  expect(request.venueId).toBe('venue1');
});
