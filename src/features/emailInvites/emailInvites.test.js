import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@courtfolk/functions/domain';

import {
  buildNetworkError,
  enterText,
  getHeading,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchApp,
  MEMBERS_LINK,
  pressButton,
  pressButtons,
} from '../../../test/support/app';

const FIELD_LABEL = 'Email addresses';

describe('Invite by email', () => {
  async function enterList(text) {
    const app = await launchApp({ link: MEMBERS_LINK });
    app.api.sendEmailInvites.mockImplementation(async ({ emailAddresses }) => ({
      addressCount: emailAddresses.length,
    }));
    await pressButton('Invite by email');
    await enterText(FIELD_LABEL, text);
    return app;
  }

  test('sends each address once', async () => {
    const { api } = await enterList('Ann <ann@example.com>; bo@example.com, ANN@example.com');

    await pressButton('Send 2 invitations');

    expect(getRequests(api.sendEmailInvites)).toEqual([
      { groupId: 'group1', emailAddresses: ['ann@example.com', 'bo@example.com'] },
    ]);
  });

  test('retains an invalid entry after sending the others', async () => {
    await enterList('ann@example.com, joan@example');

    await pressButton('Send 1 invitation');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('joan@example');
  });

  test('asks before discarding a retained entry', async () => {
    await enterList('ann@example.com, joan@example');

    await pressButtons('Send 1 invitation', 'Close');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('retains the addresses over the limit for the next request', async () => {
    await enterList(Array.from({ length: 101 }, (value, index) => `user${index}@example.com`).join('\n'));

    await pressButton('Send 100 invitations');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('user100@example.com');
  });

  test('retains the list when the request fails', async () => {
    const { api } = await enterList('ann@example.com');
    api.sendEmailInvites.mockRejectedValue(buildNetworkError());

    await pressButton('Send 1 invitation');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('ann@example.com');
  });
});

describe('open invitations', () => {
  function buildEmailInvite(id, fields) {
    return {
      id,
      groupId: 'group1',
      userId: 'maya',
      email: `${id}@example.com`,
      status: 'open',
      sentAt: LAUNCH_TIME,
      expiresAt: LAUNCH_TIME + DAY_MS,
      ...fields,
    };
  }

  function launchWithInvites(emailInvites) {
    return launchApp({ link: MEMBERS_LINK, documents: { emailInvites } });
  }

  test('omits an expired invitation', async () => {
    await launchWithInvites([buildEmailInvite('ann'), buildEmailInvite('bo', { expiresAt: LAUNCH_TIME })]);

    expect(getTexts(/@example/)).toEqual(['ann@example.com']);
  });

  test('expands a collapsed list', async () => {
    await launchWithInvites(['ann', 'bo', 'cy', 'di'].map(id => buildEmailInvite(id)));

    await pressButton('Show all 4');

    expect(getTexts(/@example/)).toHaveLength(4);
  });

  test('withdraws an invitation after confirmation', async () => {
    const { api } = await launchWithInvites([buildEmailInvite('ann')]);

    await pressButtons('Withdraw the invitation to ann@example.com', 'Withdraw');

    expect(getRequests(api.withdrawEmailInvite)).toEqual([{ groupId: 'group1', inviteId: 'ann' }]);
  });
});
