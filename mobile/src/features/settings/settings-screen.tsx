import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { InfoIcon } from '../../ui/icons';
import { Group, ListRow, Section } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { AddChildRow } from '../children/add-child-row';
import { ChildRow } from '../children/child-row';
import { AdultsSection } from '../family/adults-section';
import { AccountSection } from './account-section';
import { LanguageRow } from './language-row';
import { MissingSection } from './missing-section';
import { ReminderRows } from './reminder-rows';
import { SubscriptionSection } from './subscription-section';

export function SettingsScreen() {
  const { t } = useLanguage();
  const { me, children } = useFamily();
  // Another adult may have joined since the last look.
  const { refresh } = useResource(resources.me);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  return (
    <Screen inTabs title={t('tabs.settings')}>
      <Section title={t('settings.children')}>
        <Group>
          {children.map((child) => (
            <ChildRow
              key={child.id}
              child={child}
              onPress={me.family.isOwner ? () => router.push(`/child/${child.id}`) : undefined}
            />
          ))}
          <AddChildRow />
        </Group>
      </Section>
      <Section title={t('settings.preferences')}>
        <Group>
          <LanguageRow />
          <ReminderRows />
        </Group>
      </Section>
      <SubscriptionSection />
      <AdultsSection />
      <MissingSection />
      <AccountSection />
      <Group>
        <ListRow icon={InfoIcon} title={t('about.title')} onPress={() => router.push('/about')} />
      </Group>
    </Screen>
  );
}
