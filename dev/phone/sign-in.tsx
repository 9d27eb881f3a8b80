import { Pressable, StyleSheet, Text } from 'react-native';
import type { SignIn } from '@daily-play/mobile/src/ports';
import { clock } from './clock';
import { post } from './dev-api';
import { saved } from './saved';
import { ask } from './sheet';

const lastSubject = saved<string>('subject');
const revocation = new EventTarget();

export const revokeSignIn = () => revocation.dispatchEvent(new Event('revoked'));

async function chooseSubject() {
  switch (
    await ask('Stand-in for Sign in with Apple', [
      'New parent',
      'Returning parent',
      'Sample family',
      'Fail',
      'Cancel',
    ])
  ) {
    case 'New parent':
      return `parent-${crypto.randomUUID().slice(0, 8)}`;
    case 'Returning parent':
      return lastSubject.get() ?? 'returning-parent';
    case 'Sample family':
      return (await post<{ sub: string }>('/dev/sample-family', { today: clock.today() })).sub;
    case 'Fail':
      throw new Error('The stand-in was told to fail.');
    default:
      return null;
  }
}

export const signIn: SignIn = {
  Button: ({ label, dark, onPress }) => (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { backgroundColor: dark ? 'white' : 'black' }]}
    >
      <Text style={[styles.label, { color: dark ? 'black' : 'white' }]}>{label}</Text>
    </Pressable>
  ),

  async request(nonce) {
    const sub = await chooseSubject();
    if (!sub) return null;
    lastSubject.set(sub);
    const { identityToken } = await post<{ identityToken: string }>('/dev/identity-token', {
      sub,
      email: `${sub}@example.com`,
      nonce,
    });
    return { identityToken, authorizationCode: crypto.randomUUID() };
  },

  onRevoked(listener) {
    revocation.addEventListener('revoked', listener);
    return () => revocation.removeEventListener('revoked', listener);
  },
};

const styles = StyleSheet.create({
  button: { minHeight: 52, borderRadius: 26, justifyContent: 'center' },
  label: { fontSize: 19, fontWeight: '600', textAlign: 'center' },
});
