import type { Route } from '@daily-play/domain/api/endpoints';
import { ApiError, isApiError } from '@daily-play/domain/api/errors';
import type { Ports } from '../ports';
import type { Client } from './client';
import type { Call } from './http';
import { singleFlight } from './single-flight';
import { readTokens, saveTokens, type HeldTokens } from './tokens';

export type Api = ReturnType<typeof createApi>;

const signedOut = () => new ApiError('unauthorized', 'This account is signed out.');

/** Requests in one user's name. Once closed it sends nothing, so one account's work never goes out under another's. */
export function createApi(userId: string, client: Client, ports: Ports, onRefused: () => void) {
  let tokens: HeldTokens | null = null;
  let isClosed = false;

  function refuse(): never {
    if (!isClosed) onRefused();
    throw signedOut();
  }

  async function currentTokens() {
    tokens ??= await readTokens(ports);
    return !isClosed && tokens?.userId === userId ? tokens : refuse();
  }

  const refresh = singleFlight(async () => {
    const { refreshToken } = await currentTokens();
    const { data } = await client
      .send('POST /auth/refresh', { body: { refreshToken } })
      .catch((error: unknown) => (isApiError(error, 'unauthorized') ? refuse() : Promise.reject(error)));
    if (isClosed) throw signedOut();
    tokens = await saveTokens(ports, data);
  });

  async function tagged<R extends Route>(route: R, call: Call<R>) {
    if ((await currentTokens()).renewAt <= ports.clock.now().getTime()) await refresh();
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
