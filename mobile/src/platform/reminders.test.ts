import * as Notifications from 'expo-notifications';
import { reminders } from './reminders';

jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    pending,
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    scheduleNotificationAsync: async ({ identifier = Symbol(), ...request }) =>
      pending.set(identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    getPermissionsAsync: jest.fn(),
  };
});

test('three changes of time and one of language leave one reminder, in the new language', async () => {
  for (const hour of [6, 9, 7]) await reminders.schedule({ hour, minute: 30, text: 'Ready' });
  await reminders.schedule({ hour: 7, minute: 30, text: 'Gotowe' });
  expect([...Notifications.pending.values()]).toEqual([
    { content: { body: 'Gotowe', sound: true }, trigger: { type: 'daily', hour: 7, minute: 30 } },
  ]);
  await reminders.cancel();
  expect(Notifications.pending.size).toBe(0);
});

test.each([
  [{ granted: true }, true],
  [{ granted: false, ios: { status: 1 } }, false],
  [{ granted: false, ios: { status: 3 } }, true],
])('permission %j allows it: %p', async (status, allowed) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await reminders.isAllowed()).toBe(allowed);
});
