import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ProductId } from '@daily-play/domain/entitlement';
import { useOnline } from '../../data/contexts';
import { useFamily } from '../../data/family';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import type { Product } from '../../ports';
import { Benefit } from '../../ui/benefit';
import { Button, TextButton } from '../../ui/button';
import { CloudOffIcon, HeartIcon, LibraryIcon, SproutIcon, UsersIcon } from '../../ui/icons';
import { ChoiceRow, Group } from '../../ui/list';
import { LiveText } from '../../ui/live-text';
import { Message } from '../../ui/message';
import { OnlineButton } from '../../ui/online-button';
import { goBack, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LegalLinks } from '../about/legal-links';
import { useProducts } from './use-products';
import { usePurchase } from './use-purchase';

const PERIODS = { 'premium.monthly': 'monthly', 'premium.yearly': 'yearly' } as const;

export function PaywallScreen() {
  const { t, locale } = useLanguage();
  const isOnline = useOnline();
  const { products, load } = useProducts();
  const { stage, buy, restore } = usePurchase();
  const restoring = useAction(restore);
  const [wanted, setWanted] = useState<ProductId>('premium.monthly');
  const chosen = products?.find(({ id }) => id === wanted) ?? products?.[0];

  const { tier } = useFamily();
  const isFinished = useIsFocused() && tier === 'premium';
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  const priceOf = ({ id, displayPrice: price }: Product) => t(`paywall.${PERIODS[id]}Price`, { price });
  const isWaiting = stage === 'pending' || stage === 'slow';
  const footer = (
    <>
      {stage && (
        <LiveText kind="label" centred>
          {t(stage === 'inUse' ? 'problem.purchaseInUse' : `paywall.state.${stage}`)}
        </LiveText>
      )}
      {chosen && !stage && (
        <Text kind="label" centred>
          {priceOf(chosen)}
        </Text>
      )}
      <OnlineButton
        label={t('paywall.buy')}
        busy={stage === 'pending'}
        disabled={!chosen || isWaiting}
        onPress={() => chosen && buy(chosen.id)}
      />
      <TextButton
        label={t('paywall.restore')}
        disabled={!isOnline || restoring.isBusy}
        onPress={restoring.run}
      />
    </>
  );
  return (
    <Screen leave="close" title={t('paywall.title')} footer={footer}>
      <Benefit tint="thinking" icon={LibraryIcon} text={t('paywall.games')} />
      <Benefit tint="motor" icon={SproutIcon} text={t('paywall.recommendations')} />
      <Benefit tint="social" icon={UsersIcon} text={t('paywall.children')} />
      <Benefit tint="emotions" icon={HeartIcon} text={t('paywall.family')} />
      {locale !== 'en' && <Text kind="small">{t('paywall.englishOnly')}</Text>}
      {!products && <ActivityIndicator aria-label={t('common.loading')} />}
      {products?.length === 0 && (
        <Message icon={CloudOffIcon} title={t('paywall.unavailable')}>
          <Button label={t('common.tryAgain')} onPress={load} />
        </Message>
      )}
      {chosen && (
        <Group choiceOf={t('settings.plan')}>
          {products?.map((product) => (
            <ChoiceRow
              key={product.id}
              title={priceOf(product)}
              detail={t(`paywall.${PERIODS[product.id]}`)}
              checked={product === chosen}
              onPress={() => setWanted(product.id)}
            />
          ))}
        </Group>
      )}
      <Text kind="small" color="muted">
        {t('paywall.renewal')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
