import type { FastifyInstance } from 'fastify';

/** Listens until a signal to stop, then finishes the requests in flight. */
export function listen(app: FastifyInstance, host: string, port: number) {
  const stop = () => {
    // A keep-alive connection that was busy at the signal would otherwise hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 250);
    void app.close().finally(() => process.exit());
  };
  process.once('SIGTERM', stop).once('SIGINT', stop);
  return app.listen({ host, port });
}
