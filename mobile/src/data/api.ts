import type { Route } from '@daily-play/domain/api/endpoints';
import { ApiError, isApiError } from '@daily-play/domain/api/errors';
import type { Tokens } from '@daily-play/domain/api/shapes';
import type { Keychain } from '../ports';
import type { Client } from './client';
import type { Call } from './http';
import { singleFlight } from './single-flight';

export type Api = ReturnType<typeof createApi>;

const signedOut = () => new ApiError('unauthorized', 'This account is signed out.');

/** Requests in one user's name. Once closed it sends nothing, so one account's work never goes out under another's. */
export function createApi(userId: string, client: Client, keychain: Keychain, onRefused: () => void) {
  let tokens: Tokens | undefined;
  let isClosed = false;

  function refuse(): never {
    if (!isClosed) onRefused();
    throw signedOut();
  }

  async function currentTokens() {
    tokens ??= JSON.parse((await keychain.get()) ?? '{}');
    return !isClosed && tokens?.userId === userId ? tokens : refuse();
  }

  const refresh = singleFlight(async () => {
    const { refreshToken } = await currentTokens();
    const { data } = await client
      .send('POST /auth/refresh', { body: { refreshToken } })
      .catch((error: unknown) => (isApiError(error, 'unauthorized') ? refuse() : Promise.reject(error)));
    if (isClosed) throw signedOut();
    await keychain.set(JSON.stringify(data));
    tokens = data;
  });

  async function tagged<R extends Route>(route: R, call: Call<R>) {
    const { accessToken } = await currentTokens();
    try {
      return await client.send(route, { ...call, accessToken });
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
      if (tokens?.accessToken === accessToken) await refresh();
      return client.send(route, { ...call, accessToken: (await currentTokens()).accessToken });
    }
  }

  return {
    tagged,
    call: async <R extends Route>(route: R, call: Call<R>) => (await tagged(route, call)).data,
    /** Gives the refresh token, for revoking. */
    close() {
      isClosed = true;
      return tokens?.refreshToken;
    },
  };
}
