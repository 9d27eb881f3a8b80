import { useState } from 'react';
import { useAccount, useDevice } from '../../data/contexts';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { BellIcon, ExternalLinkIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { PickerField } from '../../ui/picker-field';
import { SwitchMark } from '../../ui/switch-mark';
import { space } from '../../ui/theme';
import { useReminder } from './use-reminder';

export function ReminderRows() {
  const { t } = useLanguage();
  const { reminders } = useDevice();
  const { queue } = useAccount();
  const { isOn, isAllowed, time, ask } = useReminder();
  const [wasDenied, setDenied] = useState(false);

  const toggle = useAction(async () => {
    if (isOn || (await ask())) queue.push({ kind: 'settings', settings: { reminderEnabled: !isOn } });
    else setDenied(true);
  });
  const setTime = (reminderTime: string) =>
    reminderTime && queue.push({ kind: 'settings', settings: { reminderTime } });

  return (
    <>
      <ListRow
        role="switch"
        aria-checked={isOn}
        icon={BellIcon}
        title={t('settings.reminder')}
        trailing={<SwitchMark on={isOn} />}
        onPress={toggle.run}
      />
      {wasDenied && !isAllowed && (
        <ListRow
          icon={ExternalLinkIcon}
          title={t('settings.reminderDenied')}
          onPress={reminders.openSettings}
        />
      )}
      {isOn && (
        <Column style={{ paddingBottom: space.m }}>
          <PickerField mode="time" label={t('settings.reminderTime')} value={time} onChange={setTime} />
        </Column>
      )}
    </>
  );
}
