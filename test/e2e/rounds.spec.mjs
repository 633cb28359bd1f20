import { MINUTE_MS } from '../../functions/domain/index.js';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';

/** Starts the first round of five players, and opens it on a member's phone. */
async function startFirstRound(openPhone) {
  const group = await createTestGroup({
    memberNames: ['Ben Okafor', 'Lena Fischer', 'Omar Haddad', 'Priya Nair'],
  });
  const { link } = await createTestSession(group, {
    startsInMs: 30 * MINUTE_MS,
    rsvps: { in: [group.admin, ...group.members] },
  });
  const adminPhone = await openPhone({ user: group.admin, link });
  const memberPhone = await openPhone({ user: group.members[0], link });
  await expect(memberPhone.getText('No messages yet')).toBeVisible();
  await adminPhone.tapButton(/^Mix courts/);
  await adminPhone.tapButton('Start round 1');
  await memberPhone.tapButton(/^Round 1/);
  await expect(memberPhone.getText('5 players · 1 court')).toBeVisible();
  return { adminPhone, memberPhone };
}

test("the next round appears on a member's phone", async ({ openPhone }) => {
  const { adminPhone, memberPhone } = await startFirstRound(openPhone);

  await adminPhone.tapButton('Next round');

  await expect(memberPhone.getHeading('Round 2')).toBeVisible();
});

test("an undone round is removed from a member's phone", async ({ openPhone }) => {
  const { adminPhone, memberPhone } = await startFirstRound(openPhone);

  await adminPhone.tapButton('Undo the latest round');
  await adminPhone.tapButton('Undo round');

  await expect(memberPhone.getHeading('No round yet')).toBeVisible();
});
