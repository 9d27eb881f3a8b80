import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const TOPICS = ['you', 'children', 'sharing', 'control'] as const;

export function PrivacyScreen() {
  const { t } = useLanguage();
  return (
    <Screen leave="back" title={t('privacy.title')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}`)}>
          <Card>
            <Text>{t(`privacy.${topic}Body`)}</Text>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
