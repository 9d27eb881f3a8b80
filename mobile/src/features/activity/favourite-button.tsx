import { useAccount } from '../../data/contexts';
import { useChild } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { HeartIcon } from '../../ui/icons';

export function FavouriteButton({ activityId, tint }: { activityId: number; tint: string }) {
  const { t } = useLanguage();
  const { queue } = useAccount();
  const childId = useChild().id;
  const isFavourite = useResource(resources.progress(childId)).data?.favourites.includes(activityId) ?? false;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      icon={HeartIcon}
      filled={isFavourite}
      tint={tint}
      label={t('activity.favourite')}
      onPress={() => queue.push({ kind: 'favourite', childId, activityId, favourite: !isFavourite })}
    />
  );
}
