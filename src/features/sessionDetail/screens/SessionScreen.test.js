import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@courtfolk/functions/domain';

import {
  advanceTime,
  buildRoster,
  buildSession,
  getButton,
  getHeading,
  getRequests,
  getTexts,
  LAUNCH_TIME,
  launchOnSession,
  LONDON_START,
  pressButton,
  pressButtons,
  queryButton,
} from '../../../../test/support/app';

const FULL_SESSION_FIELDS = { capacity: 2, confirmedUserIds: ['ben', 'priya'] };

describe('details', () => {
  test('shows the sport, time, duration, venue, note and proposer', async () => {
    await launchOnSession({ note: 'Bring a towel' });

    expect(getTexts(/Squash|PM|Harbour|Quay|towel|Proposed/)).toEqual([
      'Squash',
      'Thu, 6:30 PM',
      'Jan 14 · 90 min · ends 8:00 PM · Tuesday Smash',
      'Harbour Club',
      '12 Quay Street',
      'Bring a towel',
      'Proposed by Ben Okafor',
    ]);
  });

  test('shows the date of an earlier year once', async () => {
    await launchOnSession({ localStartDateTime: '2026-12-17T18:30' });

    expect(getTexts(/Dec 17/)).toEqual(['Thu, Dec 17, 2026, 6:30 PM']);
  });

  test('shows a proposer without a membership as "Former member"', async () => {
    await launchOnSession({ proposerId: 'deletedUser' });

    expect(screen.getByText('Proposed by Former member')).toBeOnTheScreen();
  });

  test('shows court time, with its zone, on a phone in another zone', async () => {
    await launchOnSession(LONDON_START);

    expect(getHeading('Tue, 11:00 PM')).toBeOnTheScreen();
    expect(screen.getByText(/London time/)).toBeOnTheScreen();
  });

  test('updates the headcount when another player responds', async () => {
    const app = await launchOnSession({ capacity: 8 });

    await app.replaceSession(buildSession({ capacity: 8, confirmedUserIds: ['ben'], revision: 2 }));

    expect(screen.getByText('1 in / 8 · 0 maybe · 0 out')).toBeOnTheScreen();
  });

  test('announces the updated headcount to screen readers', async () => {
    const app = await launchOnSession({ capacity: 8 });

    await app.replaceSession(buildSession({ capacity: 8, confirmedUserIds: ['ben'], revision: 2 }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 in / 8 · 0 maybe · 0 out');
  });

  test.each([
    [16, 16],
    [17, 1],
  ])('the meter of capacity %i has %i segments', async (capacity, expectedSegmentCount) => {
    await launchOnSession({ capacity });

    expect(screen.getByTestId('capacity-meter', { includeHiddenElements: true }).children).toHaveLength(
      expectedSegmentCount,
    );
  });

  test('ignores a snapshot with an older revision', async () => {
    const app = await launchOnSession({ confirmedUserIds: ['ben'], revision: 3 });

    await app.replaceSession(buildSession({ revision: 2 }));

    expect(screen.getByText('1 in · 0 maybe · 0 out')).toBeOnTheScreen();
  });

  test('a cancellation shows its reason', async () => {
    const app = await launchOnSession();

    await app.replaceSession(
      buildSession({ status: 'cancelled', cancelReason: 'Courts flooded', revision: 2 }),
    );

    expect(screen.getByText('Cancelled: Courts flooded')).toBeOnTheScreen();
  });

  test('a cancellation removes the RSVP and edit buttons', async () => {
    const app = await launchOnSession();
    expect(getButton("I'm In")).toBeOnTheScreen();

    await app.replaceSession(
      buildSession({ status: 'cancelled', cancelReason: 'Courts flooded', revision: 2 }),
    );

    expect(queryButton(/I'm In|Edit session/)).not.toBeOnTheScreen();
  });

  test('shows "Completed" at the end time', async () => {
    await launchOnSession({ localStartDateTime: '2027-01-12T11:30' });

    await advanceTime(HOUR_MS);

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('removes the RSVP and edit buttons at the end time', async () => {
    await launchOnSession({ localStartDateTime: '2027-01-12T11:30' });
    expect(getButton("I'm In")).toBeOnTheScreen();

    await advanceTime(HOUR_MS);

    expect(queryButton(/I'm In|Edit session/)).not.toBeOnTheScreen();
  });
});

describe('waitlist', () => {
  test('a full session shows the waitlist hint before an RSVP', async () => {
    await launchOnSession(FULL_SESSION_FIELDS);

    expect(screen.getByText("It's full. “I'm In” joins the waitlist.")).toBeOnTheScreen();
  });

  test("shows the user's position", async () => {
    await launchOnSession({ ...FULL_SESSION_FIELDS, waitlistedUserIds: ['omar', 'maya'] });

    expect(screen.getByText('Waitlist #2')).toBeOnTheScreen();
  });

  test('shows a promoted user as confirmed', async () => {
    const app = await launchOnSession({ ...FULL_SESSION_FIELDS, waitlistedUserIds: ['omar', 'maya'] });
    expect(screen.getByText('Waitlist #2')).toBeOnTheScreen();

    await app.replaceSession(buildSession({ capacity: 2, confirmedUserIds: ['omar', 'maya'], revision: 2 }));

    expect(getTexts(/waitlist/i)).toEqual([]);
    expect(getButton("I'm In")).toBeSelected();
  });

  test.each([
    ['Keep my spot', []],
    ['Give up my spot', [{ status: 'out' }]],
  ])(
    'changing to Out with a non-empty waitlist requires confirmation: "%s"',
    async (buttonName, expectedRequests) => {
      const { api } = await launchOnSession({
        capacity: 2,
        confirmedUserIds: ['maya', 'ben'],
        waitlistedUserIds: ['omar'],
      });

      await pressButtons('Out', buttonName);

      expect(getRequests(api.setRsvp)).toMatchObject(expectedRequests);
    },
  );
});

describe('RSVP reminder', () => {
  test('is sent by an admin with one tap', async () => {
    const { api } = await launchOnSession();
    api.sendRsvpReminder.mockResolvedValue({ recipientCount: 3 });

    await pressButton('Remind them');

    expect(getRequests(api.sendRsvpReminder)).toEqual([{ sessionId: 'session1' }]);
  });

  test('shows the recipient count after sending', async () => {
    const { api } = await launchOnSession();
    api.sendRsvpReminder.mockResolvedValue({ recipientCount: 3 });

    await pressButton('Remind them');

    expect(screen.getByText(/^Reminded 3 members\./)).toBeOnTheScreen();
  });

  test('is offered again 12 hours after the last one', async () => {
    await launchOnSession({ lastRsvpReminderAt: LAUNCH_TIME - 12 * HOUR_MS + MINUTE_MS });
    expect(getTexts(/^Remind/)).toEqual(['Reminded 11 hours ago']);

    await advanceTime(MINUTE_MS);

    expect(getButton('Remind them')).toBeOnTheScreen();
  });

  test('is not offered to a member who did not propose the session', async () => {
    await launchOnSession({}, { memberships: buildRoster({ adminIds: ['ben'] }) });

    expect(getTexts(/^(No answer yet|Remind)/)).toEqual(['No answer yet · 4']);
  });

  test('is not offered when the user is the only non-respondent', async () => {
    await launchOnSession({ confirmedUserIds: ['ben', 'priya', 'omar'] });

    expect(getTexts(/^(No answer yet|Remind)/)).toEqual(['No answer yet · 1']);
  });
});

describe('sharing', () => {
  test("shares the line-up with the players' names", async () => {
    const { shareService } = await launchOnSession(FULL_SESSION_FIELDS);

    await pressButtons('Session options', 'Share the line-up');

    expect(shareService.shareText).toHaveBeenCalledWith(
      expect.stringContaining('1. Ben Okafor\n2. Priya Nair'),
    );
  });

  test('shares the calendar file that the server builds', async () => {
    const { api, shareService } = await launchOnSession();
    api.exportSessionCalendar.mockResolvedValue({ fileName: 'session.ics', base64Content: 'QkVHSU4=' });

    await pressButtons('Session options', 'Add to calendar');

    expect(shareService.shareFile).toHaveBeenCalledWith({
      fileName: 'session.ics',
      mimeType: 'text/calendar',
      base64Content: 'QkVHSU4=',
    });
  });
});

test('the venue is rendered below the RSVP buttons', async () => {
  await launchOnSession();

  expect(getTexts(/^(I'm In|Harbour Club)$/)).toEqual(["I'm In", 'Harbour Club']);
});
