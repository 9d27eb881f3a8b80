import { generateKeyPairSync, hash } from 'node:crypto';
import { exportJWK, jwtVerify, SignJWT } from 'jose';
import { appleIdentityVerifier, appleKeys } from './identity';
import { appleTokenRevoker } from './revoker';
import { APPLE_ROOT_CA_G3 } from './root-certificate';

const apple = jest.spyOn(globalThis, 'fetch');
beforeEach(() => apple.mockReset().mockRejectedValue(new TypeError('fetch failed')));

test('the root certificate has the fingerprint that Apple publishes', () => {
  expect(hash('sha256', APPLE_ROOT_CA_G3)).toBe(
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
});

test("a token is checked against Apple's key set, and a failed fetch of it is our 503, not a refusal", async () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const token = await new SignJWT({ iss: 'https://appleid.apple.com', aud: 'our.app', sub: 's', nonce: 'n' })
    .setProtectedHeader({ alg: 'RS256', kid: 'k' })
    .setExpirationTime('5m')
    .sign(privateKey);
  const verify = appleIdentityVerifier(appleKeys(), 'our.app');
  await expect(verify(token, new Date())).rejects.toMatchObject({ code: 'unavailable' });
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'k' }];
  apple.mockResolvedValue(Response.json({ keys }));
  expect(await verify(token, new Date())).toEqual({ subject: 's', nonce: 'n', email: null });
  expect(apple.mock.lastCall[0]).toBe('https://appleid.apple.com/auth/keys');
});

test('a code is traded and a token revoked by form posts with a signed client secret', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const revoker = appleTokenRevoker({ bundleId: 'our.app', teamId: 'TEAM', keyId: 'KEY', privateKey });
  apple
    .mockResolvedValueOnce(Response.json({ refresh_token: 'r' }))
    .mockResolvedValueOnce(new Response())
    .mockResolvedValueOnce(new Response(null, { status: 503 }));
  await revoker.revoke(await revoker.exchange('c'));

  const posts = apple.mock.calls.map(([url, { body }]) => ({ url, ...Object.fromEntries(body) }));
  expect(posts).toMatchObject([
    {
      url: 'https://appleid.apple.com/auth/token',
      client_id: 'our.app',
      grant_type: 'authorization_code',
      code: 'c',
    },
    {
      url: 'https://appleid.apple.com/auth/revoke',
      client_id: 'our.app',
      token: 'r',
      token_type_hint: 'refresh_token',
    },
  ]);
  expect(await jwtVerify(posts[0].client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'our.app', aud: 'https://appleid.apple.com' },
  });
  await expect(revoker.revoke('r')).rejects.toMatchObject({ code: 'HTTP_503' });
});
