import { createInProcessBackend } from '../../dev/createInProcessBackend.mjs';
import { DAY_MS, HOUR_MS } from '../../functions/domain/index.js';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { backend, createTestGroup, createTestSession, fireSessionTimer } from '../support/e2e/testData.mjs';

test('a member can answer In once the opening has passed', async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { id: sessionId, link } = await createTestSession(group, { capacity: 4, rsvpOpenDaysBefore: 1 });
  const phone = await openPhone({ user: group.members[0], link });
  await expect(phone.getText(/^Sign-ups open /)).toBeVisible();
  await expect(phone.getButton("I'm In")).toBeHidden();

  await backend.callFunction('updateSession', group.admin.id, { sessionId, rsvpOpenDaysBefore: 6 });
  await phone.tapButton("I'm In");

  await expect(phone.getText('3 spots left')).toBeVisible();
});

/** Creates a Take turns session of two days ago in which `player` had a spot. */
async function createPastTurn(group, player) {
  const { id: sessionId } = await createTestSession(group, {
    startsInMs: -2 * DAY_MS,
    capacity: 2,
    allocationMode: 'roundRobin',
  });
  // The session's `allocateAt` is 30 minutes before its start, so this RSVP is confirmed.
  const pastBackend = createInProcessBackend({ currentTime: Date.now() - 2 * DAY_MS - HOUR_MS / 4 });
  await pastBackend.setRsvps({ sessionId, status: 'in', userIds: [player.id] });
}

test('the last spot goes to the member without a recent turn, who asked later', async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor', 'Lena Fischer'] });
  const [ben, lena] = group.members;
  await createPastTurn(group, ben);
  const { id: sessionId, link } = await createTestSession(group, {
    capacity: 2,
    allocationMode: 'roundRobin',
    rsvps: { in: [group.admin] },
  });
  const benPhone = await openPhone({ user: ben, link });
  const lenaPhone = await openPhone({ user: lena, link });
  await expect(benPhone.getText(/You last played on /)).toBeVisible();
  await benPhone.tapButton("I'm In");
  await expect(lenaPhone.getText('Asked to play · 2')).toBeVisible();
  await lenaPhone.tapButton("I'm In");
  await expect(benPhone.getText('Asked to play · 3')).toBeVisible();

  await fireSessionTimer(sessionId, 'allocateAt');

  await expect(benPhone.getText('Waitlist #1')).toBeVisible();
  await expect(lenaPhone.getText('In · 2')).toBeVisible();
  await expect(lenaPhone.getButton('Lena Fischer (you)')).toBeVisible();
});
