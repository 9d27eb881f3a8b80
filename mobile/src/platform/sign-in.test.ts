import { signInAsync } from 'expo-apple-authentication';
import { signIn } from './sign-in';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));

test('it asks for the e-mail alone, with the nonce as it is, and passes on only what Apple signed', async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'jwt',
    authorizationCode: 'code',
    email: 'unsigned@example.com',
  });
  expect(await signIn.request('nonce')).toEqual({ identityToken: 'jwt', authorizationCode: 'code' });
  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'nonce', requestedScopes: [1] });
});

test('cancelling is no failure, and a credential with no token is', async () => {
  signInAsync
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockResolvedValueOnce({ identityToken: null });
  expect(await signIn.request('nonce')).toBeNull();
  await expect(signIn.request('nonce')).rejects.toThrow('no identity token');
});
