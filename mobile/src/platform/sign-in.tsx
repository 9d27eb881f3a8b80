import * as Apple from 'expo-apple-authentication';
import type { SignIn } from '../ports';

export const signIn: SignIn = {
  // Apple draws and words this button itself.
  Button: ({ dark, onPress }) => (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={
        dark ? Apple.AppleAuthenticationButtonStyle.WHITE : Apple.AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={26}
      style={{ height: 52, width: '100%' }}
      onPress={onPress}
    />
  ),

  async request(nonce) {
    try {
      const { identityToken, authorizationCode } = await Apple.signInAsync({
        nonce,
        requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken) throw new Error('Apple gave no identity token.');
      return { identityToken, authorizationCode };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },

  onRevoked(listener) {
    const subscription = Apple.addRevokeListener(listener);
    return () => subscription.remove();
  },
};
