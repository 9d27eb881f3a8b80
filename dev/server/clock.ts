export type DevClock = ReturnType<typeof createDevClock>;

/** A clock that can be set, and runs on from there. */
export function createDevClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    offsetMs: () => offsetMs,
    set(now: string | null) {
      offsetMs = now === null ? 0 : Date.parse(now) - Date.now();
    },
  };
}
