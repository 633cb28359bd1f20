import { screen, within } from '@testing-library/react-native';

import {
  buildGroup,
  buildMembership,
  buildRoster,
  buildSession,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  launchApp,
  pressButton,
  pressButtons,
  pressTab,
  queryButton,
} from '../../../../test/support/app';

const PERMISSION_MESSAGE = "Notifications are off, so this phone won't alert you to new sessions.";

describe('group row', () => {
  test('shows the sport and the member count, which excludes join requests', async () => {
    const request = buildMembership({ userId: 'noor', status: 'pending' });

    await launchApp({ documents: { memberships: [...buildRoster(), request] } });

    expect(within(getButton('Tuesday Smash')).getByText('Squash · 4 members')).toBeOnTheScreen();
  });

  test('shows the start of the next session', async () => {
    await launchApp();

    expect(within(getButton('Tuesday Smash')).getByText('Next: Thu, Jan 14, 6:30 PM')).toBeOnTheScreen();
  });

  test('shows the admin role', async () => {
    await launchApp();

    expect(within(getButton('Tuesday Smash')).getByText('Admin')).toBeOnTheScreen();
  });

  test('shows the count of sessions without an RSVP', async () => {
    await launchApp();

    expect(within(getButton('Tuesday Smash')).getByText('1 to answer')).toBeOnTheScreen();
  });

  test('shows the count of join requests', async () => {
    const request = buildMembership({ userId: 'noor', status: 'pending' });

    await launchApp({ documents: { memberships: [...buildRoster(), request] } });

    expect(within(getButton('Tuesday Smash')).getByText('1 request')).toBeOnTheScreen();
  });

  test('shows "Nothing planned yet" once the only session is cancelled', async () => {
    const app = await launchApp();

    await app.replaceSession(buildSession({ status: 'cancelled', revision: 2 }));

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  test('lists a pending group last, with only its name', async () => {
    const request = buildMembership({ groupId: 'group2', groupName: 'Aces', status: 'pending' });

    await launchApp({ documents: { memberships: [request, ...buildRoster()] } });

    expect(getTexts(/^(Aces|Tuesday Smash|Waiting.*)$/)).toEqual([
      'Tuesday Smash',
      'Aces',
      'Waiting for admin approval',
    ]);
  });

  test('opens Group home with its three tabs', async () => {
    await launchApp();

    await pressButton('Tuesday Smash');

    expect(getTexts(/^(Sessions|Members|Venues)$/)).toEqual(['Sessions', 'Members', 'Venues']);
  });

  test('opens Group home on the Sessions tab', async () => {
    await launchApp();

    await pressButton('Tuesday Smash');

    expect(screen.getByRole('tab', { name: 'Sessions' })).toBeSelected();
  });
});

describe('Up next', () => {
  test('shows the earliest session of any group', async () => {
    await launchApp({
      documents: {
        groups: [buildGroup(), buildGroup({ id: 'group2', name: 'Weekday Aces' })],
        memberships: [buildMembership(), buildMembership({ groupId: 'group2', groupName: 'Weekday Aces' })],
        sessions: [
          buildSession(),
          buildSession({ id: 'session2', groupId: 'group2', localStartDateTime: '2027-01-13T07:00' }),
        ],
      },
    });

    expect(within(getButton(/^Up next/)).getByText('Tomorrow, 7:00 AM')).toBeOnTheScreen();
  });

  const FRIDAY_SESSION = buildSession({ id: 'session2', localStartDateTime: '2027-01-15T18:30' });

  test('skips a session answered Out', async () => {
    await launchApp({ documents: { sessions: [buildSession({ outUserIds: ['maya'] }), FRIDAY_SESSION] } });

    expect(within(getButton(/^Up next/)).getByText('Fri, Jan 15, 6:30 PM')).toBeOnTheScreen();
  });

  test('shows a session answered Out when there is no other', async () => {
    await launchApp({ documents: { sessions: [buildSession({ outUserIds: ['maya'] })] } });

    expect(getButton('Out')).toBeSelected();
  });

  test('a double tap on Out answers one session', async () => {
    const { api } = await launchApp({ documents: { sessions: [buildSession(), FRIDAY_SESSION] } });
    api.setRsvp.mockResolvedValue({ status: 'out', waitlisted: false, revision: 2 });

    await pressButtons('Out', 'Out');

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session1' }]);
  });

  test('skips a session with a queued Out on return to Groups', async () => {
    const app = await launchApp({ documents: { sessions: [buildSession(), FRIDAY_SESSION] } });
    await app.disconnectNetwork();

    await pressButtons('Out', 'Settings');
    await pressTab('Groups');

    expect(within(getButton(/^Up next/)).getByText('Fri, Jan 15, 6:30 PM')).toBeOnTheScreen();
  });

  test('sends an RSVP with one tap', async () => {
    const { api } = await launchApp();

    await pressButton("I'm In");

    expect(getRequests(api.setRsvp)).toMatchObject([{ sessionId: 'session1', status: 'in' }]);
  });

  test('has no RSVP buttons once the only session is cancelled', async () => {
    const app = await launchApp();
    expect(getButton("I'm In")).toBeOnTheScreen();

    await app.replaceSession(buildSession({ status: 'cancelled', revision: 2 }));

    expect(queryButton("I'm In")).not.toBeOnTheScreen();
  });

  test('opens the session', async () => {
    await launchApp();

    await pressButton(/^Up next/);

    expect(getHeading('Thu, 6:30 PM')).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  test('is not requested until the first membership', async () => {
    const app = await launchApp({ documents: { memberships: [] }, permissionStatus: 'undetermined' });
    expect(app.notificationService.requestPermission).not.toHaveBeenCalled();

    await app.addDocument('memberships', buildMembership({ status: 'pending' }));

    expect(app.notificationService.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is requested at first launch when the account has a group', async () => {
    const { notificationService } = await launchApp({ permissionStatus: 'undetermined' });

    expect(notificationService.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('when denied, a banner links to system settings', async () => {
    const { notificationService } = await launchApp({ permissionStatus: 'denied' });

    await pressButton('Open notification settings');

    expect(notificationService.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the banner clears on return from system settings', async () => {
    const app = await launchApp({ permissionStatus: 'denied' });
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
    await app.moveToBackground();
    app.notificationService.getPermissionStatus.mockResolvedValue('granted');

    await app.moveToForeground();

    expect(screen.queryByText(PERMISSION_MESSAGE)).not.toBeOnTheScreen();
  });

  test('when denied, the headcount still updates live', async () => {
    const app = await launchApp({ permissionStatus: 'denied' });

    await app.replaceSession(buildSession({ confirmedUserIds: ['ben'], revision: 2 }));

    expect(screen.getByText('1 in · 0 maybe · 0 out')).toBeOnTheScreen();
  });
});
