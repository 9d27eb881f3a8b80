import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../data/contexts';
import { useLanguage } from '../i18n/language';
import { Button } from './button';
import { Field, useInputStyle, type PickerProps } from './field';
import { layout } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

/** The wheel runs in UTC, so that no time zone can move the date or the time that the parent set. */
export function PickerField({ mode, value, onChange, ...field }: PickerProps) {
  const { t, tag, formatDate } = useLanguage();
  const today = useDevice().clock.today();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const instant = isDate ? `${value || today}T12:00Z` : `${today}T${value}Z`;
  const shown = value ? formatDate(instant, isDate ? 'full' : 'time') : t('child.chooseDate');

  function open() {
    Keyboard.dismiss();
    setDraft(new Date(instant));
  }
  function confirm(iso: string) {
    onChange(isDate ? iso.slice(0, 10) : iso.slice(11, 16));
    setDraft(null);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[layout.row, useInputStyle(field.error)]}
      >
        <Text color={value ? 'ink' : 'muted'}>{shown}</Text>
      </Touchable>
      {draft && (
        <Sheet title={field.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={tag}
            timeZoneName="UTC"
            value={draft}
            onValueChange={(_, picked) => setDraft(picked)}
          />
          <Button
            label={t(isDate ? 'child.useDate' : 'common.save')}
            onPress={() => confirm(draft.toISOString())}
          />
        </Sheet>
      )}
    </Field>
  );
}
