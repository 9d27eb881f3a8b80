import { useLanguage } from '../../i18n/language';
import { JoinFamily } from '../family/join-family';
import { ChildForm } from './child-form';
import { FormExit } from './form-exit';
import { useChildForm } from './use-child-form';

export function AddChildScreen() {
  const { t } = useLanguage();
  const form = useChildForm();
  return (
    <ChildForm title={t('child.addTitle')} form={form} leave="back">
      <JoinFamily />
      <FormExit form={form} />
    </ChildForm>
  );
}
