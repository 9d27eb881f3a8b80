import { ApiError } from '@daily-play/domain/api/errors';
import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { ACCESS_TOKEN_SECONDS } from './access-tokens';
import { createNonce, endSession, rotateRefreshToken, spendNonce, startSession, upsertUser } from './queries';

export function authRoutes(router: Router, { db, verifyIdentity, accessTokens, appleTokens }: Services) {
  const withAccess = async (session: { userId: string; refreshToken: string }, now: Date) => ({
    ...session,
    accessToken: await accessTokens.sign(session.userId, now),
    expiresIn: ACCESS_TOKEN_SECONDS,
  });

  router.open('POST /auth/nonce', async ({ now }) => ({ nonce: await createNonce(db, now) }));

  router.open('POST /auth/apple', async ({ body, now }) => {
    const { subject, email, nonce } = await verifyIdentity(body.identityToken, now);
    if (nonce !== body.nonce || !(await spendNonce(db, nonce, now))) {
      throw new ApiError('unauthorized', 'The nonce is wrong, used or expired.');
    }
    const appleToken = body.authorizationCode ? await appleTokens.obtain(body.authorizationCode) : null;
    const { id } = await upsertUser(db, { authSubject: subject, email, appleToken, createdAt: now });
    return withAccess(await startSession(db, id, now), now);
  });

  router.open('POST /auth/refresh', async ({ body, now }) => {
    const session = await rotateRefreshToken(db, body.refreshToken, now);
    if (!session) throw new ApiError('unauthorized', 'The refresh token is wrong, replaced or expired.');
    return withAccess(session, now);
  });

  router.open('POST /auth/sign-out', async ({ body }) => {
    await endSession(db, body.refreshToken);
    return OK;
  });
}
