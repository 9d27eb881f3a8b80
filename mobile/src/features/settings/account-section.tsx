import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useDevice } from '../../data/contexts';
import { useFamily } from '../../data/family';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { DownloadIcon, LogOutIcon, TrashIcon, TriangleAlertIcon } from '../../ui/icons';
import { Group, ListRow, Section } from '../../ui/list';
import { Note } from '../../ui/note';
import { ManageSubscriptionRow } from './subscription-section';

export function AccountSection() {
  const { t } = useLanguage();
  const { session, sharing, notify } = useDevice();
  const { api, queue } = useAccount();
  const { me, today } = useFamily();
  const unsent = useStore(queue.state, ({ pending }) => pending.length);
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = () => setAsking(null);

  const exporting = useAction(async () => {
    await queue.flush();
    await sharing.json(
      `daily-play-${today}.json`,
      JSON.stringify(await api.call('GET /me/export', {}), null, 2),
    );
  });

  async function deleteAccount() {
    const { revokeByHand } = await api.call('DELETE /me', {});
    session.signOut();
    if (revokeByHand) notify('revokeByHand');
  }

  return (
    <Section title={t('settings.account')}>
      <Group>
        <ListRow
          icon={DownloadIcon}
          title={t('settings.export')}
          detail={exporting.isBusy ? t('common.loading') : undefined}
          needsConnection
          onPress={exporting.run}
        />
        <ListRow
          icon={LogOutIcon}
          title={t('settings.signOut')}
          detail={me.user.email ?? undefined}
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon={TrashIcon}
          title={t('settings.delete')}
          danger
          needsConnection
          onPress={() => setAsking('delete')}
        />
      </Group>
      {asking === 'signOut' && (
        <ConfirmSheet
          worksOffline
          title={t('settings.signOutTitle')}
          body={t('settings.signOutBody')}
          action={t('settings.signOut')}
          onConfirm={session.signOut}
          onClose={close}
        >
          {unsent > 0 && (
            <Note icon={TriangleAlertIcon} kind="label" text={t('settings.unsent', { count: unsent })} />
          )}
        </ConfirmSheet>
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          title={t('settings.deleteTitle')}
          body={t(me.family.isOwner ? 'settings.deleteOwner' : 'settings.deleteAdult')}
          action={t('settings.delete')}
          onConfirm={deleteAccount}
          onClose={close}
        >
          <Note icon={TriangleAlertIcon} kind="label" text={t('settings.deleteBilling')} />
          <Group>
            <ManageSubscriptionRow />
          </Group>
        </ConfirmSheet>
      )}
    </Section>
  );
}
