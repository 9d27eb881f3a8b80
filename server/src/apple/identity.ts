import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { ApiError } from '@daily-play/domain/api/errors';
import { token } from '@daily-play/domain/api/fields';
import type { IdentityVerifier } from '../ports';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export const appleKeys = () => createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER));

const Claims = z.object({
  sub: token(255),
  nonce: token(200),
  email: z
    .string()
    .regex(/^\P{Cc}{1,320}$/u)
    .nullable()
    .catch(null),
});

export function appleIdentityVerifier(keys: JWTVerifyGetKey, bundleId: string): IdentityVerifier {
  const keyOrUnavailable: JWTVerifyGetKey = async (header, input) => {
    try {
      return await keys(header, input);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause;
      throw new ApiError('unavailable', "Apple's keys cannot be fetched. Try again shortly.", { cause });
    }
  };

  return async (identityToken, now) => {
    try {
      const { payload } = await jwtVerify(identityToken, keyOrUnavailable, {
        issuer: APPLE_ISSUER,
        audience: bundleId,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        currentDate: now,
      });
      const { sub, nonce, email } = Claims.parse(payload);
      return { subject: sub, nonce, email };
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new ApiError('unauthorized', 'The identity token was refused.');
    }
  };
}
