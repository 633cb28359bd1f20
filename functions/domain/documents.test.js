import { applyDocumentDefaults } from './documents.js';

test('a toggle that a user document lacks has its default', () => {
  const user = applyDocumentDefaults('users', { notificationSettings: {} });

  expect(user.notificationSettings.reminders).toBe(true);
});

test('a stored toggle overrides its default', () => {
  const user = applyDocumentDefaults('users', { notificationSettings: { reminders: false } });

  expect(user.notificationSettings.reminders).toBe(false);
});

test('a document of a collection without defaults is unchanged', () => {
  expect(applyDocumentDefaults('terms', { version: 1 })).toEqual({ version: 1 });
});
