import { useState } from 'react';
import { localDateOf } from '@daily-play/domain/dates';
import { OTHER_ADULT_LIMIT } from '@daily-play/domain/family';
import { useAccount } from '../../data/contexts';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { LogOutIcon, UsersIcon, XIcon } from '../../ui/icons';
import { Group, ListRow, Section } from '../../ui/list';
import { InviteRow } from './invite-row';

export function AdultsSection() {
  const { t, formatDate } = useLanguage();
  const { api, queue, userId } = useAccount();
  const { isOwner, adults } = useFamily().me.family;
  const { update, refresh } = useResource(resources.me);
  const [leaverId, setLeaverId] = useState<string | null>(null);
  const verb = isOwner ? 'remove' : 'leave';

  async function remove(id: string) {
    // Ticks that still wait belong in the children's history.
    await queue.flush();
    const me = await api.call('DELETE /family/adults/:id', { params: { id } });
    setLeaverId(null);
    await update(() => me);
  }

  return (
    <Section title={t('family.title')}>
      <Group>
        {adults.map(({ id, email, joinedAt }) => (
          <ListRow
            key={id}
            icon={UsersIcon}
            title={email ?? t('family.someone')}
            detail={t('family.joinedOn', { date: formatDate(localDateOf(new Date(joinedAt)), 'full') })}
            trailing={
              <IconButton
                icon={XIcon}
                label={`${t('family.remove')}: ${email ?? t('family.someone')}`}
                onPress={() => setLeaverId(id)}
              />
            }
          />
        ))}
        {isOwner && adults.length < OTHER_ADULT_LIMIT && <InviteRow onClosed={refresh} />}
        {!isOwner && (
          <ListRow
            icon={LogOutIcon}
            title={t('family.leave')}
            needsConnection
            onPress={() => setLeaverId(userId)}
          />
        )}
      </Group>
      {leaverId !== null && (
        <ConfirmSheet
          title={t(`family.${verb}Title`)}
          body={t(`family.${verb}Body`)}
          action={t(`family.${verb}`)}
          onConfirm={() => remove(leaverId)}
          onClose={() => setLeaverId(null)}
        />
      )}
    </Section>
  );
}
