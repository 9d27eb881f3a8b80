import { useNavigation } from 'expo-router';
import type { PlanItem } from '@daily-play/domain/api/shapes';
import { useAccount, useOnline } from '../../data/contexts';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { ShuffleIcon } from '../../ui/icons';
import { layout } from '../../ui/layout';
import { useToday } from '../today/use-today';

export function SwapButton({ item }: { item: PlanItem }) {
  const { t, locale } = useLanguage();
  const { api, queue } = useAccount();
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const isOnline = useOnline();
  const { day, resource } = useToday();
  const swapsLeft = day?.plan?.swapsLeft ?? 0;

  const { run, isBusy } = useAction(async () => {
    // An undo that is still waiting has to reach the server first.
    await queue.flush();
    const next = await api
      .call('POST /plan-items/:id/swap', { params: { id: item.id }, query: { locale } })
      .catch((error: unknown) => {
        void resource.refresh();
        throw error;
      });
    void resource.update(({ plan, ...rest }) => ({
      ...rest,
      plan: plan && {
        ...plan,
        swapsLeft: swapsLeft - 1,
        items: plan.items.map((one) => (one.id === item.id ? next : one)),
      },
    }));
    navigation.setParams({ id: String(next.activity.id) });
  });
  return (
    <Button
      kind="secondary"
      icon={ShuffleIcon}
      label={t('activity.swap', { count: swapsLeft })}
      disabled={swapsLeft === 0 || !isOnline}
      busy={isBusy}
      onPress={run}
      style={layout.share}
    />
  );
}
