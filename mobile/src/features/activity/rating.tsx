import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { StarIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { Done } from './use-done';

export function Rating({ done: { rating, mark } }: { done: Done }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <Row apart wrap style={{ gap: 0 }}>
      <Text kind="label">{t('activity.rate')}</Text>
      <Row role="radiogroup" aria-label={t('activity.rate')} style={{ gap: 0 }}>
        {[1, 2, 3, 4, 5].map((count) => (
          <IconButton
            key={count}
            role="radio"
            aria-checked={count === rating}
            icon={StarIcon}
            size={28}
            tint={colors.accent}
            filled={count <= (rating ?? 0)}
            label={t('activity.stars', { count })}
            onPress={() => mark(true, count === rating ? null : count)}
          />
        ))}
      </Row>
    </Row>
  );
}
