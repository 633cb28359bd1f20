import { DAY_MS } from '../../functions/domain/index.js';
import { readPushes, waitForDeviceRegistration, waitForPush } from '../support/e2e/deliveries.mjs';
import { expect, test } from '../support/e2e/fixtures.mjs';
import {
  createTestGroup,
  createTestSession,
  createTestVenue,
  waitForEmptyOutbox,
} from '../support/e2e/testData.mjs';
import { chooseSessionOption } from '../support/e2e/userFlows.mjs';

test.describe('proposing a four-week series', () => {
  let group;
  let adminPhone;

  test.beforeEach(async ({ openPhone }) => {
    group = await createTestGroup({ memberNames: ['Omar Haddad'] });
    const [omar] = group.members;
    await createTestVenue(group);
    const proposerPhone = await openPhone({ user: omar, link: group.link });
    adminPhone = await openPhone({ user: group.admin });
    await waitForDeviceRegistration(group.admin);

    await proposerPhone.tapButton('Propose a session');
    await proposerPhone.tapRadio('Every week');
    await proposerPhone.pickOption('For', '4 weeks');
    await proposerPhone.tapButton('Propose 4 sessions');
  });

  test('creates four sessions', async () => {
    await adminPhone.tapTab(/^Schedule/);
    await adminPhone.tapButton('Show later sessions');

    await expect(adminPhone.getText(/ · Dink Dynasty$/).filter({ hasText: /[AP]M/ })).toHaveCount(4);
  });

  test('sends one push', async () => {
    await waitForPush(group.admin, 'sessionCreated');
    await waitForEmptyOutbox(group.id);
    expect(await readPushes(group.admin)).toMatchObject([{ body: 'Dink Dynasty · Weekly for 4 weeks' }]);
  });
});

test.describe('on the second session of a three-week series', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    const group = await createTestGroup();
    await createTestSession(group, { weekCount: 3 });
    phone = await openPhone({ user: group.admin, link: group.link });
    await phone.tapButton('Show 1 later session');
    await phone
      .getButton(/Riverside Courts/)
      .nth(1)
      .click();
  });

  test('editing "This session" leaves the other weeks unchanged', async () => {
    await phone.tapButton('Edit session');
    await phone.tapRadio('This session');
    await phone.tapRadio('8');
    await phone.tapButton('Save changes');
    await phone.tapButton('Back');

    await expect(phone.getButton(/Riverside Courts/)).toHaveText([
      /0 in · 0 maybe/,
      /0 in \/ 8Riverside/,
      /0 inRiverside/,
    ]);
  });

  test('cancelling "This and following" keeps only the first week', async () => {
    await chooseSessionOption(phone, 'Cancel session');
    await phone.tapRadio('This and following');
    await phone.tapButton('Cancel sessions');
    await phone.tapButton('Back');

    await expect(phone.getButton(/Riverside Courts/)).toHaveText([
      /0 in · 0 maybe/,
      /Cancelled/,
      /Cancelled/,
    ]);
  });
});

test('Play again prefills the form from a past session', async ({ openPhone }) => {
  const group = await createTestGroup();
  await createTestVenue(group, { name: 'Oak Park' });
  const { link } = await createTestSession(group, {
    startsInMs: -2 * DAY_MS,
    durationMin: 45,
    capacity: 8,
    note: 'Bring outdoor balls.',
  });
  const phone = await openPhone({ user: group.admin, link });

  await phone.tapButton('Play again');

  await expect(phone.getRadio('Riverside Courts')).toBeChecked();
  await expect(phone.getRadio('45 min')).toBeChecked();
  await expect(phone.getRadio('8')).toBeChecked();
  await expect(phone.getField('Note (optional)')).toHaveValue('Bring outdoor balls.');
});

test('continuing a series proposes sessions with the same rules', async ({ openPhone }) => {
  const group = await createTestGroup();
  const rules = { capacity: 8, minPlayerCount: 4, rsvpOpenDaysBefore: 5, allocationMode: 'roundRobin' };
  const { link } = await createTestSession(group, { weekCount: 2, weekdays: [2, 4, 6], ...rules });
  const phone = await openPhone({ user: group.admin, link: `${link}/continue` });

  await phone.tapButton('Propose 6 sessions');
  await phone.tapButton('Edit session');

  await expect(phone.getText('Opens 5 days before · needs 4 · take turns')).toBeVisible();
});
