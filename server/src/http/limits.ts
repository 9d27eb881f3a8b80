import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '@daily-play/domain/api/errors';

export const BODY_LIMIT_BYTES = 64 * 1024;

/** For each instance. Signed-in requests count by user, since a mobile carrier puts thousands behind one address. */
export const LIMITS = {
  inFlight: 512,
  perUserAMinute: 1200,
  perAddressAMinute: 6000,
  costlyPerUserAMinute: 60,
  guessesPerUserAnHour: 10,
};
export type Limits = typeof LIMITS;

export async function rateLimiters(app: FastifyInstance, limits: Limits) {
  await app.register(rateLimit, { global: false });
  const byUser = { keyGenerator: (request: FastifyRequest) => request.userId };

  const limiter = (max: number, timeWindow: string, key?: typeof byUser) => {
    const count = app.createRateLimit({ max, timeWindow, ...key });
    return async (request: FastifyRequest) => {
      const result = await count(request);
      if (!result.isAllowed && result.isExceeded) {
        throw new ApiError('rate_limited', `The limit is ${max} such requests in ${timeWindow}.`, {
          retryAfterSeconds: result.ttlInSeconds,
        });
      }
    };
  };
  return {
    address: limiter(limits.perAddressAMinute, '1 minute'),
    user: limiter(limits.perUserAMinute, '1 minute', byUser),
    costly: limiter(limits.costlyPerUserAMinute, '1 minute', byUser),
    guesses: limiter(limits.guessesPerUserAnHour, '1 hour', byUser),
  };
}
