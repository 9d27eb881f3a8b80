import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  endpoints,
  splitRoute,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
  type Route,
} from '@daily-play/domain/api/endpoints';
import { ApiError, isApiError } from '@daily-play/domain/api/errors';
import type { LocalDate } from '@daily-play/domain/dates';
import { getAccount, requireOwner, type Account } from '../account/queries';
import { getChild } from '../children/queries';
import type { Services } from '../services';
import { deviceDate, parseParts } from './input';
import { rateLimiters, type Limits } from './limits';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  now: Date;
}

/** Who is asking, and when. `today` is the date on their device. */
export interface Caller {
  userId: string;
  now: Date;
  today: LocalDate;
}

type Handler<R extends Route, Extra> = (
  call: RequestOf<R> & Exchange & Extra,
) => Promise<ResponseOf<R> | FastifyReply>;
type OpenRoute = { [R in Route]: (typeof endpoints)[R] extends { access: 'open' } ? R : never }[Route];
type AdultRoute = { [R in Route]: (typeof endpoints)[R] extends { access: string } ? never : R }[Route];

export const OK = { ok: true } as const;

export type Router = Awaited<ReturnType<typeof createRouter>>;

/** Puts handlers behind the checks that their entries in `endpoints` call for. */
export async function createRouter(
  app: FastifyInstance,
  { db, clock, accessTokens }: Services,
  limits: Limits,
) {
  const limiters = await rateLimiters(app, limits);
  type Rate = keyof typeof limiters;
  let inFlight = 0;
  app.decorateRequest('userId', '');

  function add<R extends Route>(route: R, rate: Rate, handler: Handler<R, Caller>) {
    const endpoint: Endpoint = endpoints[route];
    const isOpen = endpoint.access === 'open';
    const [method, url] = splitRoute(route);
    app.route({
      method,
      url,
      async onRequest(request) {
        if (!isOpen) request.userId = await accessTokens.userOf(request.headers.authorization, clock.now());
        await limiters[rate](request);
      },
      async handler(request, reply) {
        if (inFlight >= limits.inFlight)
          throw new ApiError('unavailable', 'The server is busy. Try again shortly.');
        inFlight++;
        try {
          const now = clock.now();
          const today = isOpen ? '' : deviceDate(request, now);
          const parts = parseParts(endpoint, request) as unknown as RequestOf<R>;
          return await handler({ request, reply, now, today, userId: request.userId, ...parts });
        } finally {
          inFlight--;
        }
      },
    });
  }

  return {
    open: <R extends OpenRoute>(route: R, handler: Handler<R, unknown>) => add(route, 'address', handler),

    /** Reads the caller's account first, so deletion, expiry and removal from a family take effect at once. */
    signedIn: <R extends Exclude<Route, OpenRoute>>(
      route: R,
      handler: Handler<R, Caller & { account: Account }>,
      rate: Rate = 'user',
    ) =>
      add(route, rate, async (call) => {
        const account = await getAccount(db, call);
        const { access }: Endpoint = endpoints[route];
        if (access === 'owner') {
          // Another family's child is "not found", even to an adult who is no owner.
          const { id } = call.request.params as { id?: string };
          if (id) await getChild(db, call.userId, id);
          requireOwner(account);
        }
        return handler({ ...call, account });
      }),

    /** For the morning rush: the handler's own statement checks the caller, and the account is read only to explain a miss. */
    selfChecking: <R extends AdultRoute>(route: R, handler: Handler<R, Caller>) =>
      add(route, 'user', (call) =>
        handler(call).catch(async (error: unknown) => {
          if (isApiError(error, 'not_found')) await getAccount(db, call);
          throw error;
        }),
      ),
  };
}
