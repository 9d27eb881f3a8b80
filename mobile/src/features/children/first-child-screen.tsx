import { useState } from 'react';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { UsersIcon } from '../../ui/icons';
import { Message } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { AdultsSection } from '../family/adults-section';
import { JoinFamily } from '../family/join-family';
import { AccountSection } from '../settings/account-section';
import { StatusLine } from '../shell/status-line';
import { ChildForm } from './child-form';
import { useChildForm } from './use-child-form';

/** With no child there are no tabs, so what Settings offers for the account is here too. */
export function FirstChildScreen() {
  const { t } = useLanguage();
  const { family } = useFamily().me;
  const form = useChildForm();
  const [showsAccount, setShowsAccount] = useState(false);

  if (!family.isOwner) {
    return (
      <Screen title={t('child.addTitle')}>
        <Message icon={UsersIcon} title={t('problem.ownerOnly')} />
        <AdultsSection />
        <AccountSection />
      </Screen>
    );
  }
  return (
    <ChildForm title={t('child.addTitle')} form={form}>
      <StatusLine />
      {family.adults.length > 0 ? <AdultsSection /> : <JoinFamily />}
      {showsAccount ? (
        <AccountSection />
      ) : (
        <TextButton color="muted" label={t('settings.account')} onPress={() => setShowsAccount(true)} />
      )}
    </ChildForm>
  );
}
