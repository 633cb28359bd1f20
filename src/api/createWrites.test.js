import { buildSettingsUpdate } from './createWrites';

test.each([true, false])('stores the resolved sessionEmail when urgentEmail changes from %s', wasEnabled => {
  const storedUser = { notificationSettings: { reminders: false, urgentEmail: wasEnabled } };

  const update = buildSettingsUpdate(storedUser, { settingName: 'urgentEmail', isEnabled: !wasEnabled });

  expect(update.notificationSettings).toMatchObject({
    newSession: true,
    reminders: false,
    urgentEmail: !wasEnabled,
    sessionEmail: wasEnabled,
  });
});
