import { createStore } from 'zustand/vanilla';
import type { Route } from '@daily-play/domain/api/endpoints';
import { ApiError } from '@daily-play/domain/api/errors';
import type { Ports } from '../ports';
import { createBackoff } from './backoff';
import type { Call } from './http';

export class OfflineError extends Error {}

export type Client = ReturnType<typeof createClient>;

/** Sends requests, and learns from them whether our server can be reached. The phone's own word is only a hint. */
export function createClient({ network, clock }: Pick<Ports, 'network' | 'clock'>) {
  const online = createStore(() => true);
  const probe = () =>
    send('GET /health', {}).catch((error: unknown) => error instanceof OfflineError && backoff.retry());
  const backoff = createBackoff(probe);
  online.subscribe((isOnline) => (isOnline ? backoff.reset() : backoff.retry()));
  network.onChange((connected) => {
    if (!connected) online.setState(false);
    // iOS also reports a connection at each launch, when there is nothing to find out.
    else if (!online.getState()) void probe();
  });

  async function send<R extends Route>(route: R, call: Call<R>) {
    try {
      // The schemas are slow to load and the first screen needs none of them.
      const { exchange } = await import('./http');
      const answer = await exchange(network, clock.today(), route, call);
      online.setState(true);
      return answer;
    } catch (error) {
      online.setState(error instanceof ApiError);
      throw error instanceof ApiError
        ? error
        : new OfflineError('The server cannot be reached.', { cause: error });
    }
  }
  return { send, online };
}
