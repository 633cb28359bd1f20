import { DEFAULT_NOTIFICATION_SETTINGS, NOTIFICATION_TYPES } from '../../domain/index.js';
import { EVENT_HANDLERS } from './eventHandlers.js';

test('the event types that notify are exactly the notification types', () => {
  const notifyingTypes = Object.keys(EVENT_HANDLERS).filter(type => EVENT_HANDLERS[type].composeNotification);

  expect(notifyingTypes.sort()).toEqual(Object.keys(NOTIFICATION_TYPES).sort());
});

test.each(Object.entries(NOTIFICATION_TYPES))(
  '%s names an existing toggle, or null',
  (type, { settingName }) => {
    expect([null, ...Object.keys(DEFAULT_NOTIFICATION_SETTINGS)]).toContain(settingName);
  },
);
