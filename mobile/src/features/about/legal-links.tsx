import { router } from 'expo-router';
import { Linking } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { layout, Row } from '../../ui/layout';

const APPLE_STANDARD_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function LegalLinks() {
  const { t } = useLanguage();
  return (
    <Row gap="xl" wrap style={[layout.centre, { rowGap: 0 }]}>
      <TextButton label={t('about.terms')} onPress={() => Linking.openURL(APPLE_STANDARD_TERMS)} />
      <TextButton label={t('privacy.title')} onPress={() => router.push('/privacy')} />
    </Row>
  );
}
