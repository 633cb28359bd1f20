import { Platform } from 'react-native';
import Share from 'react-native-share';

import { shareService } from './shareService';

// The library ships no mock.
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CALENDAR_FILE = { fileName: 'session.ics', mimeType: 'text/calendar', base64Content: 'QkVHSU4=' };

test('shares text without treating a cancel as a failure', async () => {
  await shareService.shareText('Join Tuesday Smash');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Join Tuesday Smash', failOnCancel: false });
});

test('shares a file as a data URL with the options of the platform', async () => {
  await shareService.shareFile(CALENDAR_FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'data:text/calendar;base64,QkVHSU4=',
    type: 'text/calendar',
    failOnCancel: false,
    ...Platform.select({
      ios: { filename: 'session.ics' },
      android: { filename: 'session', useInternalStorage: true, showAppsToView: true },
    }),
  });
});

test('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('no activity'));

  await expect(shareService.shareFile(CALENDAR_FILE)).rejects.toThrow('no activity');
});
