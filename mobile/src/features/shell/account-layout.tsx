import { Stack } from 'expo-router';
import { memo, useLayoutEffect } from 'react';
import { AccountProvider } from '../../data/account-provider';
import { useDevice, useSession } from '../../data/contexts';
import { FamilyProvider } from '../../data/family';
import * as resources from '../../data/resources';
import { Sync } from '../../data/sync';
import { useFreshResource, useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { Awaiting } from '../../ui/awaiting';
import { Screen } from '../../ui/screen';
import { ReminderSync } from '../settings/reminder-sync';
import { AfterFirstPaint } from './after-first-paint';
import { StatusLine } from './status-line';

export function AccountLayout() {
  const { account } = useSession();
  return (
    account && (
      <AccountProvider key={account.serial} account={account}>
        <WithFamily />
      </AccountProvider>
    )
  );
}

function WithFamily() {
  const { session } = useDevice();
  const { data: me } = useResource(resources.me);
  const { data: children } = useResource(resources.children);

  const chosen = me && (me.user.localeChosen ? me.user.locale : null);
  useLayoutEffect(() => {
    if (chosen !== undefined) session.setLocale(chosen);
  }, [session, chosen]);

  if (!me || !children) return <FirstLoad />;
  return (
    <FamilyProvider me={me} childList={children}>
      <Screens hasChild={children.length > 0} mustChoose={me.mustChooseChild} />
      <AfterFirstPaint>
        <Sync />
        <ReminderSync />
      </AfterFirstPaint>
    </FamilyProvider>
  );
}

function FirstLoad() {
  const { t } = useLanguage();
  const me = useFreshResource(resources.me);
  const children = useFreshResource(resources.children);
  return (
    <Screen title={t('appName')}>
      <StatusLine />
      <Awaiting
        resource={{
          error: me.error ?? children.error,
          refresh: () => Promise.all([me.refresh(), children.refresh()]),
        }}
      />
    </Screen>
  );
}

const Screens = memo(function Screens({ hasChild, mustChoose }: { hasChild: boolean; mustChoose: boolean }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasChild && !mustChoose}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="activity/[id]" />
        <Stack.Screen name="skill/[id]" />
        <Stack.Screen name="child/new" />
        <Stack.Screen name="child/[id]" />
        <Stack.Screen name="about" />
      </Stack.Protected>
      <Stack.Protected guard={!hasChild}>
        <Stack.Screen name="first-child" />
      </Stack.Protected>
      <Stack.Protected guard={hasChild && mustChoose}>
        <Stack.Screen name="choose-child" />
      </Stack.Protected>
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
});
