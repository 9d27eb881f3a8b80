import type { Reminders } from '@daily-play/mobile/src/ports';
import { saved } from './saved';
import { ask } from './sheet';

const allowed = saved<boolean>('notifications-allowed');
const scheduled = saved<Parameters<Reminders['schedule']>[0]>('reminder');
const listeners = new Set<() => void>();

const askPermission = async (title: string) =>
  allowed.set((await ask(title, ['Allow', "Don't allow"])) === 'Allow');

export async function fireReminder() {
  const text = scheduled.get()?.text;
  const answer = await ask(
    text ? `Stand-in notification: ${text}` : 'No reminder is scheduled',
    text ? ['Open', 'Dismiss'] : ['Dismiss'],
  );
  if (answer === 'Open') listeners.forEach((listener) => listener());
}

export const reminders: Reminders = {
  isAllowed: async () => allowed.get() === true,
  async ask() {
    // Like iOS, it asks only once.
    if (allowed.get() === null) await askPermission('Stand-in for the notification prompt');
    return reminders.isAllowed();
  },
  schedule: async (reminder) => scheduled.set(reminder),
  cancel: async () => scheduled.set(null),
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  openSettings: () => askPermission('Stand-in for system settings: notifications'),
};
