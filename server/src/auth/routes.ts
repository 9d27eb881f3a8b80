import { ApiError } from '@daily-play/domain/api/errors';
import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { createNonce, endSession, rotateRefreshToken, spendNonce, startSession, upsertUser } from './queries';

export function authRoutes(router: Router, { db, verifyIdentity, accessTokens, appleTokens }: Services) {
  router.open('POST /auth/nonce', async ({ now }) => ({ nonce: await createNonce(db, now) }));

  router.open('POST /auth/apple', async ({ body, now }) => {
    const { subject, email, nonce } = await verifyIdentity(body.identityToken, now);
    if (nonce !== body.nonce || !(await spendNonce(db, nonce, now))) {
      throw new ApiError('unauthorized', 'The nonce is wrong, used or expired.');
    }
    const appleToken = body.authorizationCode ? await appleTokens.obtain(body.authorizationCode) : null;
    const { id } = await upsertUser(db, { authSubject: subject, email, appleToken, createdAt: now });
    return { ...(await startSession(db, id, now)), accessToken: await accessTokens.sign(id, now) };
  });

  router.open('POST /auth/refresh', async ({ body, now }) => {
    const session = await rotateRefreshToken(db, body.refreshToken, now);
    if (!session) throw new ApiError('unauthorized', 'The refresh token is wrong, replaced or expired.');
    return { ...session, accessToken: await accessTokens.sign(session.userId, now) };
  });

  router.open('POST /auth/sign-out', async ({ body }) => {
    await endSession(db, body.refreshToken);
    return OK;
  });
}
