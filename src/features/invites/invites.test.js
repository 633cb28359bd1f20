import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { DAY_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  blurField,
  buildInvite,
  buildMembership,
  buildRejection,
  enterText,
  failSubscription,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  GROUP_LINK,
  LAUNCH_TIME,
  launchApp,
  MEMBERS_LINK,
  pressButton,
  pressButtons,
} from '../../../test/support/app';

const CODE_LABEL = 'Invite code or link';
const INVITE_LINK = 'courtfolk://invite/K7QM4XPD';

describe('Join with code', () => {
  async function openJoinScreen() {
    const app = await launchApp({ documents: { memberships: [] } });
    app.api.redeemInvite.mockResolvedValue({
      groupId: 'group1',
      groupName: 'Tuesday Smash',
      status: 'pending',
    });
    await pressButton('Join with code');
    return app;
  }

  async function submitCode(text) {
    await enterText(CODE_LABEL, text);
    await pressButton('Ask to join');
  }

  test.each([' k7qm-4xpd ', 'https://example.com/invite/K7QM4XPD'])('sends the code in "%s"', async text => {
    const { api } = await openJoinScreen();

    await submitCode(text);

    expect(getRequests(api.redeemInvite)).toEqual([{ code: 'K7QM4XPD' }]);
  });

  test('Paste extracts the code from a complete invite message', async () => {
    await openJoinScreen();
    Clipboard.getString.mockResolvedValueOnce('Join Aces on Courtfolk:\nhttps://example.com/invite/K7QM4XPD');

    await pressButton('Paste');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('K7QM 4XPD');
  });

  test('Paste shows an error when the clipboard has no invite', async () => {
    await openJoinScreen();
    await enterText(CODE_LABEL, 'K7Q');
    Clipboard.getString.mockResolvedValueOnce('see you at six');

    await pressButton('Paste');

    expect(screen.getByText(/^There's no invite on your clipboard/)).toBeOnTheScreen();
  });

  test('Paste retains the typed text when the clipboard has no invite', async () => {
    await openJoinScreen();
    await enterText(CODE_LABEL, 'K7Q');
    Clipboard.getString.mockResolvedValueOnce('see you at six');

    await pressButton('Paste');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('K7Q');
  });

  test('rejects a malformed code inline', async () => {
    await openJoinScreen();

    await enterText(CODE_LABEL, 'K7QM4XP0');
    await blurField(CODE_LABEL);

    expect(screen.getByText(/Codes never use 0, O, 1, I or L\.$/)).toBeOnTheScreen();
    expect(getButton('Ask to join')).toBeDisabled();
  });

  test('a valid code opens "Waiting for admin approval"', async () => {
    const app = await openJoinScreen();

    await submitCode('K7QM4XPD');
    await app.addDocument('memberships', buildMembership({ status: 'pending' }));

    expect(getHeading('Waiting for admin approval')).toBeOnTheScreen();
  });

  test.each([
    ['invite-expired', 'That code has expired. Ask an admin for a new one.'],
    ['invite-revoked', 'That code was revoked. Ask an admin for a new one.'],
    ['invite-not-found', "We can't find that code. Check it and try again."],
  ])('shows the error message for %s', async (errorCode, expectedMessage) => {
    const { api } = await openJoinScreen();
    api.redeemInvite.mockRejectedValueOnce(buildRejection(errorCode));

    await submitCode('K7QM4XPD');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a link fills in the code while the app is running', async () => {
    const app = await launchApp({ documents: { memberships: [] } });

    await app.openLink(INVITE_LINK);

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('K7QM 4XPD');
  });

  test('opens the group, with a toast, for an active member', async () => {
    const { api } = await launchApp({ link: INVITE_LINK });
    api.redeemInvite.mockResolvedValue({ groupId: 'group1', groupName: 'Tuesday Smash', status: 'active' });

    await pressButton('Ask to join');

    expect(screen.getByText("You're already in Tuesday Smash.")).toBeOnTheScreen();
    expect(getHeading('Tuesday Smash')).toBeOnTheScreen();
  });
});

describe('a pending request', () => {
  function openPendingGroup() {
    return launchApp({
      link: GROUP_LINK,
      documents: { memberships: [buildMembership({ status: 'pending' })] },
    });
  }

  test("shows the group's name", async () => {
    await openPendingGroup();

    expect(getHeading('Tuesday Smash')).toBeOnTheScreen();
  });

  test("subscribes to none of the group's data", async () => {
    const { api } = await openPendingGroup();

    expect(getHeading('Waiting for admin approval')).toBeOnTheScreen();
    expect(api.subscribeToGroup).not.toHaveBeenCalled();
    expect(api.subscribeToNextSessions).not.toHaveBeenCalled();
  });

  test('becomes Group home on approval', async () => {
    const app = await openPendingGroup();

    await app.updateDocument('memberships', 'group1_maya', { status: 'active' });

    expect(getHeading('Upcoming')).toBeOnTheScreen();
  });

  test('returns to Groups when declined', async () => {
    const app = await openPendingGroup();

    await app.deleteDocument('memberships', 'group1_maya');

    expect(getHeading('No groups yet')).toBeOnTheScreen();
    expect(getTexts(/was deleted/)).toEqual([]);
  });

  test('can be withdrawn', async () => {
    const { api } = await openPendingGroup();

    await pressButtons('Withdraw request', 'Withdraw request');

    expect(getRequests(api.leaveGroup)).toEqual([{ groupId: 'group1' }]);
  });
});

describe('invite codes', () => {
  async function openInviteSheet(invite = buildInvite()) {
    const app = await launchApp({ link: GROUP_LINK, documents: { invites: [invite], sessions: [] } });
    app.api.createInvite.mockResolvedValue({ code: 'W3ZB8RTN', expiresAt: LAUNCH_TIME + 7 * DAY_MS });
    await pressButton('Invite players');
    return app;
  }

  test('lists only unexpired codes, with their expiry and use count', async () => {
    const invites = [buildInvite({ uses: 3 }), buildInvite({ code: 'W3ZB8RTN', expiresAt: LAUNCH_TIME })];

    await launchApp({ link: MEMBERS_LINK, documents: { invites } });

    expect(getTexts(/K7QM|W3ZB|Expire/)).toEqual(['K7QM 4XPD', 'Expires in 7 days · used 3 times']);
  });

  test('Retry loads the codes after a failure', async () => {
    const app = await launchApp({
      link: MEMBERS_LINK,
      documents: { invites: [buildInvite()] },
      api: { subscribeToInvites: failSubscription },
    });
    app.restoreApiOperation('subscribeToInvites');

    await pressButton('Retry');

    expect(screen.getByText('K7QM 4XPD')).toBeOnTheScreen();
  });

  test('"Create code" shows the new code in the sheet', async () => {
    const { api } = await launchApp({ link: MEMBERS_LINK });
    api.createInvite.mockResolvedValue({ code: 'W3ZB8RTN', expiresAt: LAUNCH_TIME + 7 * DAY_MS });

    await pressButton('Create code');

    expect(screen.getByText('W3ZB 8RTN')).toBeOnTheScreen();
  });

  test('"Invite players" replaces a code that is about to expire', async () => {
    await openInviteSheet(buildInvite({ expiresAt: LAUNCH_TIME + DAY_MS }));

    expect(screen.getByText('W3ZB 8RTN')).toBeOnTheScreen();
  });

  test('shares the https link and the code', async () => {
    const { shareService } = await openInviteSheet();

    await pressButton('Share');

    expect(shareService.shareText).toHaveBeenCalledWith(
      'Join Tuesday Smash on Courtfolk:\nhttps://example.com/invite/K7QM4XPD\n\nOr enter this code: K7QM 4XPD',
    );
  });

  test('shows an error when the share sheet fails', async () => {
    const { shareService } = await openInviteSheet();
    shareService.shareText.mockRejectedValue(new Error('Share.open failed'));

    await pressButton('Share');

    expect(screen.getByText("Couldn't share the invite.")).toBeOnTheScreen();
  });

  test('encodes the same link in the QR code', async () => {
    await openInviteSheet();

    const qrCode = screen.getByLabelText('QR code of the invite link').findByType(QRCode);

    expect(qrCode.props.value).toBe('https://example.com/invite/K7QM4XPD');
  });

  test('copies the code', async () => {
    await openInviteSheet();

    await pressButton('Copy code');

    expect(Clipboard.setString).toHaveBeenLastCalledWith('K7QM4XPD');
  });

  test.each([
    ['This code was revoked', app => app.updateDocument('invites', 'K7QM4XPD', { revoked: true })],
    ['This code has expired', () => advanceTime(7 * DAY_MS)],
  ])('"%s" replaces the open sheet', async (expectedTitle, invalidateCode) => {
    const app = await openInviteSheet();

    await invalidateCode(app);

    expect(getTexts(/^(This code .*|Share)$/)).toEqual([expectedTitle]);
  });

  test('"Create a new code" replaces a revoked code in the sheet', async () => {
    const app = await openInviteSheet();
    await app.updateDocument('invites', 'K7QM4XPD', { revoked: true });

    await pressButton('Create a new code');

    expect(getTexts(/^(W3ZB 8RTN|Share)$/)).toEqual(['W3ZB 8RTN', 'Share']);
  });

  test('revokes a code after confirmation', async () => {
    const { api } = await openInviteSheet();

    await pressButtons('Revoke', 'Revoke code');

    expect(getRequests(api.revokeInvite)).toEqual([{ code: 'K7QM4XPD' }]);
  });
});
