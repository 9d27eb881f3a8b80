import { useState } from 'react';
import { useAccount, useDevice } from '../../data/contexts';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { PlusIcon } from '../../ui/icons';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function InviteRow({ onClosed }: { onClosed: () => void }) {
  const { t } = useLanguage();
  const { api } = useAccount();
  const { sharing } = useDevice();
  const [code, setCode] = useState<string | null>(null);
  const invite = useAction(async () => setCode((await api.call('POST /family/invites', {})).code));
  const share = useAction(() => sharing.text(t('family.shareMessage', { code })));

  function close() {
    setCode(null);
    onClosed();
  }
  return (
    <>
      <ListRow
        icon={PlusIcon}
        title={t('family.invite')}
        detail={t('family.inviteHint')}
        needsConnection
        onPress={invite.run}
      />
      {code !== null && (
        <Sheet title={t('family.invite')} onClose={close}>
          <Card>
            <Text kind="title" selectable centred>
              {code}
            </Text>
          </Card>
          <Text>{t('family.codeBody')}</Text>
          <Button label={t('family.share')} onPress={share.run} />
        </Sheet>
      )}
    </>
  );
}
