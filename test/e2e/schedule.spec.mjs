import { DAY_MS } from '../../functions/domain/index.js';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { backend, createTestGroup, createTestSession, createTestVenue } from '../support/e2e/testData.mjs';

test("an answer on Schedule, beside another group's overlapping session, reaches the organiser", async ({
  openPhone,
}) => {
  const ownGroup = await createTestGroup();
  const player = ownGroup.admin;
  const otherGroup = await createTestGroup({ name: 'Sunday Doubles', sport: 'tennis' });
  await backend.addMembers({ groupId: otherGroup.id, adminId: otherGroup.admin.id, userIds: [player.id] });
  await createTestSession(ownGroup, { rsvps: { in: [player] } });
  const { link } = await createTestSession(otherGroup);
  await createTestSession(otherGroup, { startsInMs: 20 * DAY_MS });
  const organiserPhone = await openPhone({ user: otherGroup.admin, link });
  const playerPhone = await openPhone({ user: player });
  await expect(organiserPhone.getText('0 in · 0 maybe · 0 out')).toBeVisible();
  await playerPhone.tapTab('Schedule, 1 to answer');
  await expect(playerPhone.getText(/^Overlaps 7:00/)).toBeVisible();

  await playerPhone.tapButton('Out');

  await expect(organiserPhone.getText('0 in · 0 maybe · 1 out')).toBeVisible();
  await expect(playerPhone.page.getByRole('tab', { name: 'Schedule', exact: true })).toBeVisible();
});

test('tapping a day in the strip scrolls to its session', async ({ openPhone }) => {
  const group = await createTestGroup();
  const venueId = await createTestVenue(group);
  for (const dayCount of [1, 1, 2, 2, 3, 3, 4, 4]) {
    await createTestSession(group, { venueId, startsInMs: dayCount * DAY_MS });
  }
  await createTestSession(group, { venueId, startsInMs: 5 * DAY_MS, capacity: 12 });
  const phone = await openPhone({ user: group.admin });
  await phone.tapTab('Schedule, 9 to answer');

  await phone.tapButton(/, 1 session$/);

  await expect(phone.getText(/0 in \/ 12$/)).toBeInViewport();
});
