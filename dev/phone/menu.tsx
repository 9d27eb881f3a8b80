import { Pressable, StyleSheet, Text, View } from 'react-native';
import { clock, setClock } from './clock';
import { airplaneMode, toggleAirplaneMode } from './network';
import { fireReminder } from './reminders';
import { ask } from './sheet';
import { revokeSignIn } from './sign-in';
import { expireSubscription, storeIsDown } from './store';

async function openMenu() {
  const actions: Record<string, () => unknown> = {
    [`Turn airplane mode ${airplaneMode.get() ? 'off' : 'on'}`]: toggleAirplaneMode,
    'Go to tomorrow': () => setClock(new Date(clock.now().getTime() + 86_400_000)),
    'Reset the clock': () => setClock(null),
    'Fire the reminder': fireReminder,
    'Expire the subscription': expireSubscription,
    [`Turn the store's prices ${storeIsDown.get() ? 'on' : 'off'}`]: () =>
      storeIsDown.set(!storeIsDown.get()),
    'Revoke the sign-in': revokeSignIn,
  };
  const answer = await ask('Stand-in controls', [...Object.keys(actions), 'Close']);
  await actions[answer ?? '']?.();
}

export const DevMenu = () => (
  <View role="complementary" testID="dev-menu" style={styles.place}>
    <Pressable role="button" onPress={openMenu} style={styles.tab}>
      <Text style={styles.label}>Dev</Text>
    </Pressable>
  </View>
);

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 0, left: '50%', marginLeft: -24 },
  tab: {
    paddingHorizontal: 14,
    paddingVertical: 3,
    backgroundColor: '#FFE08A',
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
  label: { fontSize: 11, fontWeight: '700' },
});
