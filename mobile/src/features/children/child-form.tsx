import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Avatar } from '../../ui/avatar';
import { TextField } from '../../ui/field';
import { layout, Row } from '../../ui/layout';
import { ChoiceRow } from '../../ui/list';
import { OnlineButton } from '../../ui/online-button';
import { Ornament } from '../../ui/ornament';
import { PickerField } from '../../ui/picker-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ColourPicker } from './colour-picker';
import type { useChildForm } from './use-child-form';

interface Props {
  title: string;
  form: ReturnType<typeof useChildForm>;
  leave?: 'back';
  children?: ReactNode;
}

export function ChildForm({ title, form, leave, children }: Props) {
  const { t } = useLanguage();
  const { values, problems, set } = form;
  const errorOf = (field: keyof typeof problems) => problems[field] && t(`child.errors.${problems[field]}`);

  return (
    <Screen
      title={title}
      leave={leave}
      footer={<OnlineButton label={t('common.save')} disabled={!form.canSave} onPress={form.save} />}
    >
      <Row>
        <Ornament>
          <Avatar child={values} size={56} />
        </Ornament>
        <Text color="muted" style={layout.fill}>
          {t('child.intro')}
        </Text>
      </Row>
      <TextField
        label={t('child.name')}
        error={errorOf('name')}
        value={values.name}
        onChangeText={(name) => set({ name })}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <PickerField
        mode="date"
        label={t('child.birthDate')}
        error={errorOf('birthDate')}
        value={values.birthDate}
        onChange={(birthDate) => set({ birthDate })}
      />
      <ChoiceRow
        role="checkbox"
        title={t('child.bornEarly')}
        checked={values.bornEarly}
        onPress={() => set({ bornEarly: !values.bornEarly })}
      />
      {values.bornEarly && (
        <PickerField
          mode="date"
          label={t('child.dueDate')}
          hint={t('child.dueDateHint')}
          error={errorOf('dueDate')}
          value={values.dueDate}
          onChange={(dueDate) => set({ dueDate })}
        />
      )}
      <ColourPicker value={values.avatarColor} onChange={(avatarColor) => set({ avatarColor })} />
      {children}
    </Screen>
  );
}
