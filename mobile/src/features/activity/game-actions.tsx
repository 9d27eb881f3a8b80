import { useNavigation } from 'expo-router';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { OpenActivity, PlanItem } from '@daily-play/domain/api/shapes';
import { useAccount, useOnline } from '../../data/contexts';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { Button, IconButton } from '../../ui/button';
import { CheckIcon, ShuffleIcon, StarIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { tapFeedback } from '../../ui/tick';
import { useToday } from '../today/use-today';
import { useDone, type Done } from './use-done';

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });

export function GameActions({ activity, together }: { activity: OpenActivity; together?: string[] }) {
  const { t } = useLanguage();
  const isOnline = useOnline();
  const done = useDone(together)(activity);
  const { item, isDone } = done;
  const swappable = isDone ? undefined : item;

  function toggle() {
    done.mark(!isDone);
    tapFeedback();
    if (!isDone) AccessibilityInfo.announceForAccessibility(t('today.tick', { title: activity.title }));
  }
  return (
    <>
      {isDone && <Rating done={done} />}
      {swappable && !isOnline && (
        <Text kind="small" color="muted">
          {t('activity.swapOffline')}
        </Text>
      )}
      <Row gap="s" wrap>
        {swappable && <SwapButton item={swappable} />}
        <Button
          kind={isDone ? 'secondary' : 'primary'}
          icon={CheckIcon}
          label={t(isDone ? 'activity.undo' : 'activity.markDone')}
          onPress={toggle}
          style={styles.button}
        />
      </Row>
    </>
  );
}

function Rating({ done: { rating, mark } }: { done: Done }) {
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

function SwapButton({ item }: { item: PlanItem }) {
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
      style={styles.button}
    />
  );
}
