import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ISSUER } from '@daily-play/server/apple/identity';
import type { Clock } from '@daily-play/server/ports';

export type StandInIssuer = Awaited<ReturnType<typeof createStandInIssuer>>;

/** Signs identity tokens as Apple does, with a key of its own. */
export async function createStandInIssuer(bundleId: string, clock: Clock) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: 'stand-in' };
  return {
    keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...header }] }),
    sign(claims: JWTPayload) {
      const iat = Math.floor(clock.now().getTime() / 1000);
      return new SignJWT({ iss: APPLE_ISSUER, aud: bundleId, iat, exp: iat + 600, ...claims })
        .setProtectedHeader(header)
        .sign(privateKey);
    },
  };
}
