import { ApiError } from '@daily-play/domain/api/errors';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 20_000;

/** Runs `attempt` again after pauses that double. The jitter keeps phones from all returning at once. */
export function createBackoff(attempt: () => unknown) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    retry(error?: unknown) {
      const asked = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
      const pause = Math.max(asked, Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS));
      clearTimeout(timer);
      timer = setTimeout(attempt, pause * (1 + Math.random()));
    },
    reset() {
      failures = 0;
      clearTimeout(timer);
    },
  };
}
