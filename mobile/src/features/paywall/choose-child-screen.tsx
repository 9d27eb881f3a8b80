import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../data/contexts';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { Group } from '../../ui/list';
import { OnlineButton } from '../../ui/online-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChildRow } from '../children/child-row';
import { StatusLine } from '../shell/status-line';

export function ChooseChildScreen() {
  const { t } = useLanguage();
  const { api } = useAccount();
  const { active, select } = useFamily();
  const me = useResource(resources.me);
  const children = useResource(resources.children);
  const [chosen, setChosen] = useState<string>();

  async function keep(id: string) {
    try {
      const answer = await api.call('POST /children/:id/keep', { params: { id } });
      select(id);
      await children.update(() => answer.children);
    } finally {
      await me.refresh();
    }
  }
  const footer = (
    <>
      <OnlineButton label={t('lapse.keep')} disabled={!chosen} onPress={() => chosen && keep(chosen)} />
      <TextButton label={t('lapse.renew')} onPress={() => router.push('/paywall')} />
    </>
  );
  return (
    <Screen title={t('lapse.title')} footer={footer}>
      <Text>{t('lapse.body')}</Text>
      <Group choiceOf={t('lapse.title')}>
        {active.map((child) => (
          <ChildRow
            key={child.id}
            child={child}
            checked={child.id === chosen}
            onPress={() => setChosen(child.id)}
          />
        ))}
      </Group>
      <StatusLine />
    </Screen>
  );
}
