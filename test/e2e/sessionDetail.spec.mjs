import { waitForDeviceRegistration } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';
import { chooseSessionOption, waitForSystemRequest } from '../support/e2e/userFlows.mjs';

let lena;
let session;
let adminPhone;

test.beforeEach(async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Lena Fischer', 'Ben Okafor'] });
  [lena] = group.members;
  session = await createTestSession(group, { capacity: 4, rsvps: { in: [group.admin, group.members[1]] } });
  adminPhone = await openPhone({ user: group.admin, link: session.link });
});

test('an RSVP reminder is pushed to a non-respondent', async ({ openPhone }) => {
  const memberPhone = await openPhone({ user: lena });
  await waitForDeviceRegistration(lena);
  await expect(adminPhone.getHeading('No answer yet · 1')).toBeVisible();

  await adminPhone.tapButton('Remind them');

  await expect(memberPhone.getToast(/Are you in\? .+ at Riverside Courts/)).toBeVisible();
});

test('sending an RSVP reminder hides the reminder button', async () => {
  await adminPhone.tapButton('Remind them');

  await expect(adminPhone.getText(/Reminded just now/)).toBeVisible();
  await expect(adminPhone.getButton('Remind them')).toBeHidden();
});

test('the shared line-up lists the time, venue, confirmed players and remaining capacity', async () => {
  await chooseSessionOption(adminPhone, 'Share the line-up');

  const { message } = await waitForSystemRequest(adminPhone, 'shareText');
  expect(message.split('\n')).toEqual([
    'Dink Dynasty · Pickleball',
    expect.stringMatching(/^\w{3}, \w{3} \d+, 7:00\sPM to 8:30\sPM$/),
    'Riverside Courts · 18 Mill Lane',
    '',
    'In (2):',
    '1. Maya Chen',
    '2. Ben Okafor',
    '',
    '2 spots left.',
    expect.stringMatching(/\/web\/session\/[\w-]+\/[\w-]+$/),
  ]);
});

test('Add to calendar shares an .ics file with UTC times', async () => {
  await chooseSessionOption(adminPhone, 'Add to calendar');

  const file = await waitForSystemRequest(adminPhone, 'shareFile');
  const calendarText = Buffer.from(file.base64Content, 'base64').toString();
  expect(file).toMatchObject({ fileName: expect.stringMatching(/\.ics$/), mimeType: 'text/calendar' });
  expect(calendarText).toContain(`UID:courtfolk-session-${session.id}`);
  expect(calendarText).toMatch(/DTSTART:\d{8}T110000Z/);
  expect(calendarText).toMatch(/DTEND:\d{8}T123000Z/);
});

test("Directions opens the maps app at the venue's address", async () => {
  await adminPhone.tapButton('Directions');

  const { address } = await waitForSystemRequest(adminPhone, 'openMaps');
  expect(address).toContain('18 Mill Lane');
});
