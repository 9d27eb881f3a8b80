import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice, useSession } from '../../data/contexts';
import { useLanguage } from '../../i18n/language';
import { useReminder } from './use-reminder';

/** Keeps the one scheduled reminder in step with the settings. Its text is fixed when scheduled, so language counts too. */
export function ReminderSync() {
  const { reminders, notify } = useDevice();
  const { isExpired } = useSession();
  const { isOn, time } = useReminder();
  const text = useLanguage().t('settings.reminderText');

  useEffect(() => {
    const change =
      isOn && !isExpired
        ? reminders.schedule({ hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)), text })
        : reminders.cancel();
    change.catch(() => notify('unknown'));
  }, [reminders, notify, isOn, isExpired, time, text]);

  useEffect(
    () => reminders.onOpened(() => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'))),
    [reminders],
  );
  return null;
}
