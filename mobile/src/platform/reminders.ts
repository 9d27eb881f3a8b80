import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { Reminders } from '../ports';

/** Scheduling under one identifier replaces the reminder; without one each call would add another. */
const IDENTIFIER = 'morning-reminder';

const allows = ({ granted, ios }: Notifications.NotificationPermissionsStatus) =>
  granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;

export const reminders: Reminders = {
  isAllowed: async () => allows(await Notifications.getPermissionsAsync()),

  ask: async () =>
    allows(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

  async schedule({ hour, minute, text }) {
    await Notifications.scheduleNotificationAsync({
      identifier: IDENTIFIER,
      // With no sound iOS would not vibrate either. The ring switch still silences it.
      content: { body: text, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(IDENTIFIER),

  // A tap that launches the app needs no handling: the app starts on Today.
  onOpened(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },

  openSettings,
};
