/** Undoing a game takes its rating with it. */
export const doneState = ({ done, rating }: { done: boolean; rating?: number | null }) => ({
  done,
  rating: done ? (rating ?? null) : null,
});
