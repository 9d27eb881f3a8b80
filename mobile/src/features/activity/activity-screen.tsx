import { useLocalSearchParams } from 'expo-router';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Awaiting } from '../../ui/awaiting';
import { SearchIcon } from '../../ui/icons';
import { Message } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { isOpen, useLibrary } from '../library/use-library';
import { useToday } from '../today/use-today';
import { Instructions } from './instructions';
import { LockedPreview } from './locked-preview';

export function ActivityScreen() {
  const { t } = useLanguage();
  const params = useLocalSearchParams<{ id: string; together?: string }>();
  const { tier } = useFamily();
  const { day } = useToday();
  const isWanted = ({ id }: { id: number }) => id === Number(params.id);
  const onHome = (day?.plan?.items.map((item) => item.activity) ?? day?.babyActivities)?.find(isWanted);
  const { library, resource } = useLibrary(!onHome);
  const activity = onHome ?? library?.activities.find(isWanted);

  if (!activity) {
    return (
      <Screen leave="back">
        {library ? (
          <Message icon={SearchIcon} title={t('activity.gone')} />
        ) : (
          <Awaiting resource={resource} />
        )}
      </Screen>
    );
  }
  return isOpen(activity, tier) ? (
    <Instructions key={activity.id} activity={activity} together={params.together?.split(',')} />
  ) : (
    <LockedPreview activity={activity} />
  );
}
