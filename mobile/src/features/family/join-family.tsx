import { useState } from 'react';
import { isApiError } from '@daily-play/domain/api/errors';
import { useAccount } from '../../data/contexts';
import { problemOf } from '../../data/notices';
import { useRefreshAll } from '../../data/use-refresh-all';
import { useLanguage } from '../../i18n/language';
import { TextField } from '../../ui/field';
import { UsersIcon } from '../../ui/icons';
import { Group, ListRow } from '../../ui/list';
import { OnlineButton } from '../../ui/online-button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function JoinFamily() {
  const { t } = useLanguage();
  const { api } = useAccount();
  const refreshAll = useRefreshAll();
  const [isOpen, setOpen] = useState(false);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function join() {
    setError(null);
    try {
      await api.call('POST /family/join', { body: { code } });
      await refreshAll();
    } catch (refusal) {
      setError(
        t(isApiError(refusal, 'not_found', 'invalid') ? 'family.wrongCode' : `problem.${problemOf(refusal)}`),
      );
    }
  }
  return (
    <Group>
      <ListRow icon={UsersIcon} title={t('family.join')} needsConnection onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('family.join')} onClose={() => setOpen(false)}>
          <Text>{t('family.joinBody')}</Text>
          <TextField
            label={t('family.code')}
            error={error}
            value={code}
            onChangeText={setCode}
            autoCapitalize="characters"
            keyboardType="ascii-capable"
          />
          <OnlineButton label={t('family.joinNow')} disabled={code.trim() === ''} onPress={join} />
        </Sheet>
      )}
    </Group>
  );
}
