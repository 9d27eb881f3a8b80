import useSWR from 'swr';
import { useDevice } from '../../data/contexts';
import { useFamily } from '../../data/family';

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
