import { expect, test } from '../support/e2e/fixtures.mjs';
import { backend, createTestGroup, createTestSession, createTestVenue } from '../support/e2e/testData.mjs';

test('an organiser adds a player, who sees who set the answer', async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { link } = await createTestSession(group, { capacity: 4 });
  const adminPhone = await openPhone({ user: group.admin, link });
  const playerPhone = await openPhone({ user: group.members[0], link });

  await adminPhone.tapButton('Add player');
  await adminPhone.fillField('Search members', 'ben');
  await adminPhone.tapButton(/^Ben Okafor/);
  await adminPhone.tapButton('Mark Ben In');

  await playerPhone.tapButton('Ben Okafor (you)');
  await expect(playerPhone.getText(/^Set by Maya Chen /)).toBeVisible();
});

test("a member's guest takes a spot", async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { link } = await createTestSession(group, { capacity: 4, rsvps: { in: group.members } });
  const phone = await openPhone({ user: group.members[0], link });

  await phone.tapButton('Bring a guest');
  await phone.fillField("Guest's name", 'Alex Kim');
  await phone.tapButton('Add guest');

  await expect(phone.getButton('Alex Kim, Your guest')).toBeVisible();
  await expect(phone.getText('2 spots left')).toBeVisible();
});

test("a host's Out frees their guest's spot too", async ({ openPhone }) => {
  const group = await createTestGroup();
  const { id: sessionId, link } = await createTestSession(group, {
    capacity: 4,
    rsvps: { in: [group.admin] },
  });
  await backend.callCreateFunction('addGuest', group.admin.id, { sessionId, name: 'Alex Kim' });
  const phone = await openPhone({ user: group.admin, link });
  await expect(phone.getText('2 spots left')).toBeVisible();

  await phone.tapButton('Out');
  await phone.tapButton('Change my answer');

  await expect(phone.getText('4 spots left')).toBeVisible();
});

test('a proposer is In by default', async ({ openPhone }) => {
  const group = await createTestGroup();
  await createTestVenue(group);
  const phone = await openPhone({ user: group.admin, link: group.link });

  await phone.tapButton('Propose a session');
  await phone.tapButton('Propose session');

  await expect(phone.getButton('Maya Chen (you)')).toBeVisible();
});
