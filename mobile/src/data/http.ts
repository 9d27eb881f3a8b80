import {
  endpoints,
  splitRoute,
  type RequestOf,
  type ResponseOf,
  type Route,
} from '@daily-play/domain/api/endpoints';
import { ApiError } from '@daily-play/domain/api/errors';
import { ErrorBody } from '@daily-play/domain/api/shapes';
import type { LocalDate } from '@daily-play/domain/dates';
import type { Network } from '../ports';

const USUAL_TIMEOUT_MS = 8000;
/** The library is large, and the others wait on Apple. */
const TIMEOUTS_MS: Partial<Record<Route, number>> = {
  'GET /activities': 120_000,
  'GET /me/export': 60_000,
  'POST /entitlement/verify': 40_000,
  'POST /auth/apple': 20_000,
  'DELETE /me': 20_000,
};

export interface Tagged<Data> {
  data: Data;
  etag: string | null;
}

export type Call<R extends Route> = RequestOf<R> & {
  /** An earlier answer, which comes back as it is if the server has nothing newer. */
  held?: Tagged<ResponseOf<R>>;
  accessToken?: string;
};

/** One request. It throws an ApiError only for an answer of our own server; any other failure means offline. */
export async function exchange<R extends Route>(
  network: Network,
  today: LocalDate,
  route: R,
  call: Call<R>,
): Promise<Tagged<ResponseOf<R>>> {
  const { held, accessToken } = call;
  const { params, query, body } = call as {
    params?: { id: string };
    query?: Record<string, string>;
    body?: object;
  };
  const [method, pattern] = splitRoute(route);
  const path = pattern.replace(':id', params?.id ?? '') + (query ? `?${new URLSearchParams(query)}` : '');

  const response = await network.fetch(path, {
    method,
    signal: AbortSignal.timeout(TIMEOUTS_MS[route] ?? USUAL_TIMEOUT_MS),
    body: body && JSON.stringify(body),
    headers: {
      'x-local-date': today,
      ...(body && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(held?.etag && { 'if-none-match': held.etag }),
    },
  });
  if (held && response.status === 304) return held;
  const answer: unknown = await response.json();
  if (response.ok)
    return {
      data: endpoints[route].response.parse(answer) as ResponseOf<R>,
      etag: response.headers.get('etag'),
    };
  const { code, message } = ErrorBody.parse(answer).error;
  throw new ApiError(code, message, { retryAfterSeconds: Number(response.headers.get('retry-after')) });
}
