import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Endpoint } from '@daily-play/domain/api/endpoints';
import { ApiError } from '@daily-play/domain/api/errors';
import { date } from '@daily-play/domain/api/fields';
import { isTodaySomewhere } from '@daily-play/domain/dates';
import { invalid } from './errors';

export function parse<T>(schema: z.ZodType<T>, value: unknown, name: string) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue?.path.join('.') || name, issue?.message ?? 'is invalid');
}

/** `?area=` means the same as leaving it out. */
const withoutBlanks = (query: unknown) =>
  Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));

export const parseParts = ({ params, query, body }: Endpoint, request: FastifyRequest) => ({
  params: params && parse(params, request.params, 'path'),
  query: query && parse(query, withoutBlanks(request.query), 'query'),
  body: body && parse(body, request.body, 'body'),
});

export function deviceDate(request: FastifyRequest, now: Date) {
  const today = parse(date, request.headers['x-local-date'], 'X-Local-Date');

  if (!isTodaySomewhere(today, now))
    throw new ApiError('wrong_date', "X-Local-Date is today nowhere on Earth. Check the device's clock.");
  return today;
}
