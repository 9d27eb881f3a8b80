import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LegalLinks } from './legal-links';
import { MilestoneSources } from './milestone-sources';

export function AboutScreen() {
  const { t } = useLanguage();
  return (
    <Screen leave="back" title={t('about.title')}>
      <Section title={t('about.content')}>
        <Card>
          <Text>{t('about.contentBody')}</Text>
        </Card>
      </Section>
      <Section title={t('about.sources')}>
        <Card>
          <Text>{t('about.safetySources')}</Text>
          <MilestoneSources kind="body" />
        </Card>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
