import { randomUUID } from 'node:crypto';
import fastify, { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { notFound, sendError } from './errors';
import { BODY_LIMIT_BYTES } from './limits';

export interface HttpOptions {
  logLevel: string;
  /** By default, standard output, a line at a time. */
  logStream?: { write(line: string): void };
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string;
}

/** An error's message can quote the value that caused it, so logs get its kind and its frames only. */
const withoutValues = (error: FastifyError) => ({
  type: error.name,
  message: String(error.code ?? ''),
  stack: (error.stack ?? '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n'),
});

/** One line for a request, naming its route and not its address, which holds ids. */
class RequestLog extends LogController {
  override incomingRequest() {}

  override requestCompleted(
    err: Error | null | undefined,
    { method, routeOptions }: FastifyRequest,
    reply: FastifyReply,
  ) {
    const [status, ms] = [reply.statusCode, Math.round(reply.elapsedTime)];
    reply.log.info({ method, route: routeOptions.url, status, ms, ...(err && { err }) }, 'request');
  }
}

export function createApp({ logLevel, logStream, trustedProxies }: HttpOptions) {
  const app = fastify({
    logger: { level: logLevel, serializers: { err: withoutValues }, stream: logStream },
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: trustedProxies ?? false,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply));

  // Many HTTP clients label every request as JSON, those with no body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
  return app;
}
