import { createStore } from 'zustand/vanilla';
import { isApiError } from '@daily-play/domain/api/errors';
import type { Clock } from '../ports';
import type { Api } from './api';
import { createBackoff } from './backoff';
import type { Notify } from './notices';
import type { Shelf } from './shelf';
import { singleFlight } from './single-flight';
import { sendWrite, type Change, type Write } from './writes';

const LAST_STAMP = 'last-stamp';

interface Listeners {
  /** Runs after the server has a write, and before the queue forgets it. */
  onSent(write: Write): Promise<unknown>;
  onEmptied(writes: Write[]): void;
}

/** One account's unsent writes: on disk first, each under its own stamp, and sent one at a time in order. */
export function createQueue(shelf: Shelf, api: Api, clock: Clock, notify: Notify) {
  const stored = shelf
    .keys()
    .filter((key) => key !== LAST_STAMP)
    .sort();
  const state = createStore(() => ({ pending: stored.flatMap(readOrDiscard), isStalled: false }));
  let lastStamp = Date.parse(shelf.read<string>(LAST_STAMP) ?? stored.at(-1) ?? '') || 0;
  let listeners: Listeners | undefined;

  function readOrDiscard(key: string) {
    const write = shelf.read<Write>(key);
    if (write) return [write];
    shelf.remove(key);
    notify('dropped');
    return [];
  }

  async function deliver(write: Write) {
    try {
      await sendWrite(api, write);
      await listeners?.onSent(write);
    } catch (error) {
      // Only these can never succeed. Dropping them lets the writes behind them through.
      if (!isApiError(error, 'invalid', 'not_found', 'day_closed')) throw error;
      if (listeners) notify('dropped');
    }
    shelf.remove(write.at);
    state.setState(({ pending }) => ({ pending: pending.slice(1), isStalled: false }));
  }

  const sendAll = singleFlight(async () => {
    const finished: Write[] = [];
    for (let write; listeners && (write = state.getState().pending[0]); finished.push(write)) {
      try {
        await deliver(write);
        backoff.reset();
      } catch (error) {
        state.setState({ isStalled: true });
        if (listeners) backoff.retry(error);
        return 'failed';
      }
    }
    listeners?.onEmptied(finished);
    return 'ended';
  });

  /** Settles when the queue is empty or has met a failure. */
  async function flush(): Promise<void> {
    const outcome = await sendAll();
    // A write may have come just as the last pass was ending.
    if (outcome === 'ended' && listeners && state.getState().pending.length > 0) await flush();
  }
  const backoff = createBackoff(flush);

  return {
    state,
    flush,

    push(change: Change) {
      // Stamps only ever rise, even when the clock is put back.
      lastStamp = Math.max(clock.now().getTime(), lastStamp + 1);
      const write: Write = { ...change, at: new Date(lastStamp).toISOString(), localDate: clock.today() };
      try {
        shelf.write(LAST_STAMP, write.at);
        shelf.write(write.at, write);
      } catch {
        return notify('notSaved');
      }
      state.setState(({ pending }) => ({ pending: [...pending, write] }));
      void flush();
    },

    /** Sends until the returned function is called. */
    start(given: Listeners) {
      listeners = given;
      void flush();
      return () => {
        listeners = undefined;
        backoff.reset();
      };
    },
  };
}
