import { useAccount } from '../../data/contexts';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Group, Section } from '../../ui/list';
import { Text } from '../../ui/text';
import { useLibrary } from '../library/use-library';

export function MissingSection() {
  const { t } = useLanguage();
  const { queue } = useAccount();
  const { missingMaterials } = useFamily();
  const missing = useLibrary().library?.materials.filter(({ key }) => missingMaterials.has(key)) ?? [];
  return (
    <Section title={t('settings.missing')}>
      {missing.length === 0 ? (
        <Card>
          <Text kind="small" color="muted">
            {t('settings.missingEmpty')}
          </Text>
        </Card>
      ) : (
        <Group>
          {missing.map(({ key, name }) => (
            <Row key={key} gap="xs" apart wrap>
              <Text>{name}</Text>
              <TextButton
                label={t('settings.haveNow')}
                aria-label={`${t('settings.haveNow')}: ${name}`}
                onPress={() => queue.push({ kind: 'missing', key, missing: false })}
              />
            </Row>
          ))}
        </Group>
      )}
    </Section>
  );
}
