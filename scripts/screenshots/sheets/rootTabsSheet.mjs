import { DAY_MS } from '../../../functions/domain/index.js';
import { backend, createTestGroup, createTestSession } from '../../../test/support/e2e/testData.mjs';
import { disconnectNetwork } from '../faultSteps.mjs';
import { addJoinRequests, createUserFixture } from '../fixtures.mjs';
import { selectSampleUser } from '../sampleFixtures.mjs';
import { launchApp, scrollToEnd, selectTab, tapButton, waitForText } from '../steps.mjs';

/** A player in two tennis groups whose sessions overlap. One group has three approved join requests. */
async function createOverlapFixture() {
  const ownGroup = await createTestGroup({
    name: 'Sunday Doubles',
    sport: 'tennis',
  });
  const user = ownGroup.admin;
  const otherGroup = await createTestGroup({ name: 'Lunchtime Ladder', sport: 'tennis' });
  await backend.addMembers({ groupId: otherGroup.id, adminId: otherGroup.admin.id, userIds: [user.id] });
  const requesters = await addJoinRequests(ownGroup, ['Ben Okafor', 'Lena Fischer', 'Mei Lin']);
  // Creating a session waits for the outbox, so the requests are notified before they are approved.
  await createTestSession(ownGroup, { capacity: 4, rsvps: { in: [user] } });
  for (const { id } of requesters) {
    await backend.callFunction('approveMember', user.id, { groupId: ownGroup.id, userId: id });
  }
  await createTestSession(otherGroup, { capacity: 8 });
  await createTestSession(otherGroup, { startsInMs: 20 * DAY_MS });
  return { user };
}

export const ROOT_TABS_SHEET = {
  name: 'root-tabs',
  flows: [
    {
      createFixture: selectSampleUser('maya'),
      scenes: [
        { name: 'Groups', steps: [launchApp(), waitForText('need your answer', '1 request')] },
        { name: 'Schedule', steps: [selectTab('Schedule'), waitForText("I'm In")] },
        { name: 'Schedule, end', steps: [scrollToEnd()] },
      ],
    },
    {
      createFixture: createOverlapFixture,
      scenes: [
        { name: 'Groups of one sport', steps: [launchApp(), waitForText('needs your answer')] },
        {
          name: 'Handled requests',
          steps: [selectTab('Notifications'), waitForText('3 join requests handled')],
        },
        { name: 'Schedule, overlap', steps: [selectTab('Schedule'), waitForText('Overlaps')] },
        {
          name: 'Schedule, offline',
          steps: [
            disconnectNetwork(),
            tapButton('Out'),
            tapButton('Show later sessions'),
            waitForText('pending'),
          ],
        },
      ],
    },
    {
      createFixture: createUserFixture,
      scenes: [
        { name: 'Groups, empty', steps: [launchApp(), waitForText('No groups yet')] },
        { name: 'Schedule, empty', steps: [selectTab('Schedule'), waitForText('Go to Groups')] },
        { name: 'Settings', steps: [selectTab('Settings'), waitForText('Appearance')] },
      ],
    },
  ],
};
