import { createPublicKey, type KeyObject } from 'node:crypto';
import { calculateJwkThumbprint, createLocalJWKSet, exportJWK, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { ApiError } from '@daily-play/domain/api/errors';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
const ISSUER = 'daily-play';

export type AccessTokens = Awaited<ReturnType<typeof createAccessTokens>>;

const refused = () => new ApiError('unauthorized', 'The access token is missing, wrong or expired.');

export async function createAccessTokens(privateKeys: KeyObject[]) {
  const keys = await Promise.all(
    privateKeys.map(async (privateKey) => {
      const jwk = await exportJWK(createPublicKey(privateKey));
      return { privateKey, jwk: { ...jwk, kid: await calculateJwkThumbprint(jwk) } };
    }),
  );
  const [signer] = keys;
  if (!signer) throw new Error('There is no key to sign access tokens with.');
  const publicKeys = createLocalJWKSet({ keys: keys.map(({ jwk }) => jwk) });
  // Only the signature check is remembered. Expiry is compared each time.
  const verified = new LRUCache<string, { sub: string; exp: number }>({ max: 10_000 });

  async function verify(authorization: string, now: Date) {
    const { payload } = await jwtVerify<{ sub: string; exp: number }>(
      /^Bearer (.+)/i.exec(authorization)?.[1] ?? '',
      publicKeys,
      {
        issuer: ISSUER,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        currentDate: now,
      },
    ).catch(() => Promise.reject(refused()));
    verified.set(authorization, payload);
    return payload;
  }

  return {
    sign: (userId: string, now: Date) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'RS256', kid: signer.jwk.kid })
        .setIssuer(ISSUER)
        .setSubject(userId)
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_SECONDS * 1000))
        .sign(signer.privateKey),

    async userOf(authorization: string | undefined, now: Date) {
      if (!authorization) throw refused();
      const { sub, exp } = verified.get(authorization) ?? (await verify(authorization, now));
      if (exp * 1000 <= now.getTime()) throw refused();
      return sub;
    },
  };
}
