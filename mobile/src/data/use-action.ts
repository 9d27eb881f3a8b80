import { useRef, useState } from 'react';
import { useDevice } from './contexts';
import { problemOf } from './notices';

/** Something that the parent waits for. It runs once at a time, and a failure becomes a notice. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { notice, notify } = useDevice();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) return;
    setBusy((isRunning.current = true));
    notice.setState(null);
    try {
      await action(...args);
    } catch (error) {
      notify(problemOf(error));
    } finally {
      setBusy((isRunning.current = false));
    }
  }
  return { run, isBusy };
}
