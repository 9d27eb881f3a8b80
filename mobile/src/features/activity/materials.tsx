import type { OpenActivity } from '@daily-play/domain/api/shapes';
import { groupBy } from '@daily-play/domain/collections';
import { useAccount } from '../../data/contexts';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Chip } from '../../ui/chip';
import { ShieldCheckIcon, XIcon } from '../../ui/icons';
import { Column, layout, Row } from '../../ui/layout';
import { Ornament } from '../../ui/ornament';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

export function Materials({ materials }: Pick<OpenActivity, 'materials'>) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { queue } = useAccount();
  const { missingMaterials } = useFamily();
  const cautions = groupBy(
    materials.filter(({ caution }) => caution),
    ({ caution }) => caution,
  );

  return (
    <Column gap="xs">
      <Row gap="s" wrap style={{ rowGap: 0 }}>
        <Text kind="strong" heading={2}>
          {t('activity.youNeed')}
        </Text>
        {materials.length === 0 && <Text color="muted">{t('activity.nothingNeeded')}</Text>}
        {materials.map(({ key, name }) => {
          const isMissing = missingMaterials.has(key);
          return (
            <Chip
              key={key}
              label={name}
              aria-label={t('activity.dontHave', { item: name })}
              checked={isMissing}
              checkedIcon={XIcon}
              tint={isMissing ? { ground: colors.note, ink: colors.muted } : undefined}
              onPress={() => queue.push({ kind: 'missing', key, missing: !isMissing })}
            />
          );
        })}
      </Row>
      {materials.length > 0 && (
        <Text kind="small" color="muted">
          {t('activity.missingHint')}
        </Text>
      )}
      {[...cautions].map(([caution, items]) => (
        <Row key={caution} gap="s" style={{ alignItems: 'flex-start' }}>
          <Ornament>
            <ShieldCheckIcon size={18} color={colors.accent} />
          </Ornament>
          <Text kind="small" style={layout.fill}>
            <Text kind="label">{items.map(({ name }) => name).join(', ')}</Text> · {caution}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
