/** Callers who come while the task runs share that run. */
export function singleFlight<T>(task: () => Promise<T>) {
  let running: Promise<T> | undefined;
  return () => (running ??= task().finally(() => (running = undefined)));
}
