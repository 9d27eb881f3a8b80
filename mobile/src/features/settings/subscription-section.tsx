import { router } from 'expo-router';
import { localDateOf } from '@daily-play/domain/dates';
import { useDevice } from '../../data/contexts';
import { useFamily } from '../../data/family';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { ExternalLinkIcon, LockIcon, SparklesIcon } from '../../ui/icons';
import { Group, ListRow, Section } from '../../ui/list';

export function ManageSubscriptionRow() {
  const { t } = useLanguage();
  const { run } = useAction(useDevice().store.manage);
  return <ListRow icon={ExternalLinkIcon} title={t('settings.manage')} needsConnection onPress={run} />;
}

export function SubscriptionSection() {
  const { t, formatDate } = useLanguage();
  const { me, tier: honoured } = useFamily();
  const { tier, expiresAt } = me.entitlement;

  function detail() {
    if (tier !== honoured) return t('settings.premiumUnverified');
    if (!expiresAt) return undefined;
    return t(tier === 'premium' ? 'settings.premiumUntil' : 'settings.premiumEnded', {
      date: formatDate(localDateOf(new Date(expiresAt)), 'full'),
    });
  }
  return (
    <Section title={t('settings.plan')}>
      <Group>
        <ListRow icon={SparklesIcon} title={t(`settings.${tier}`)} detail={detail()} />
        {tier === 'free' && (
          <ListRow icon={LockIcon} title={t('common.seePremium')} onPress={() => router.push('/paywall')} />
        )}
        <ManageSubscriptionRow />
      </Group>
    </Section>
  );
}
