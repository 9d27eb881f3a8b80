import { Linking } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { ExternalLinkIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

const CDC_MILESTONES = 'https://www.cdc.gov/ncbddd/actearly/milestones/index.html';

export function MilestoneSources({ kind }: { kind: 'small' | 'body' }) {
  const { t } = useLanguage();
  return (
    <Column style={{ alignItems: 'flex-start' }}>
      <Text kind={kind}>{t('stages.sources')}</Text>
      <TextButton
        icon={ExternalLinkIcon}
        label={t('stages.openSource')}
        onPress={() => Linking.openURL(CDC_MILESTONES)}
      />
    </Column>
  );
}
