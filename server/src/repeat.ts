import type { FastifyInstance } from 'fastify';

/** Runs a job until the server closes, pausing between runs. A failed run is logged and the next goes ahead. */
export function repeat(app: FastifyInstance, name: string, pauseMs: number, job: () => Promise<unknown>) {
  let running: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    running ??= job()
      .catch((error: unknown) => app.log.warn({ err: error }, `${name} failed`))
      .finally(() => (running = null));
  }, pauseMs).unref();

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
