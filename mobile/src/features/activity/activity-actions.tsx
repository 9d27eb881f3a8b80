import { AccessibilityInfo } from 'react-native';
import type { OpenActivity } from '@daily-play/domain/api/shapes';
import { useOnline } from '../../data/contexts';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { CheckIcon } from '../../ui/icons';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { tapFeedback } from '../../ui/tick';
import { Rating } from './rating';
import { SwapButton } from './swap-button';
import { useDone } from './use-done';

export function ActivityActions({ activity, together }: { activity: OpenActivity; together?: string[] }) {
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
          style={layout.share}
        />
      </Row>
    </>
  );
}
