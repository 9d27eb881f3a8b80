import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Child } from '@daily-play/domain/api/shapes';
import { useAccount } from '../../data/contexts';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { TrashIcon } from '../../ui/icons';
import { goBack } from '../../ui/screen';
import { ChildForm } from './child-form';
import { FormExit } from './form-exit';
import { RestoreChild } from './restore-child';
import { useChildForm } from './use-child-form';

export function EditChildScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { children } = useFamily();
  const child = children.find((one) => one.id === id);
  // Once the last child is gone, the layout moves to Add Child by itself.
  const mustLeave = !child && children.length > 0;
  useEffect(() => {
    if (mustLeave) goBack();
  }, [mustLeave]);
  return child && <EditChild child={child} />;
}

function EditChild({ child }: { child: Child }) {
  const { t } = useLanguage();
  const { api } = useAccount();
  const { update } = useResource(resources.children);
  const form = useChildForm(child);
  const [isAsking, setAsking] = useState(false);

  async function remove() {
    await api.call('DELETE /children/:id', { params: { id: child.id } });
    await update((held) => held.filter(({ id }) => id !== child.id));
  }
  return (
    <ChildForm title={t('child.editTitle')} form={form} leave="back">
      {child.archived && <RestoreChild id={child.id} />}
      <TextButton color="danger" icon={TrashIcon} label={t('child.delete')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('child.deleteTitle', { name: child.name })}
          body={t('child.deleteBody')}
          action={t('child.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
      <FormExit form={form} />
    </ChildForm>
  );
}
