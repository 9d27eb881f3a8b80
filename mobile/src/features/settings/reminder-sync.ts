import { router } from 'expo-router';
import { useEffect } from 'react';
import useSWR from 'swr';
import { useDevice, useSession } from '../../data/contexts';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';

/** The reminder is on only if the parent wants it and the system allows it, which is asked again on each return to the app. */
export function useReminder() {
  const { reminders } = useDevice();
  const { reminderEnabled, reminderTime } = useFamily().me.user;
  const { data: isAllowed, mutate } = useSWR('reminders-allowed', reminders.isAllowed, {
    revalidateOnMount: true,
    focusThrottleInterval: 0,
    dedupingInterval: 0,
  });
  return {
    isAllowed,
    isOn: reminderEnabled && isAllowed === true,
    time: reminderTime,
    ask: () => mutate(reminders.ask(), false),
  };
}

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
