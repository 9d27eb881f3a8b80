import { getOrMake, groupBy } from '@daily-play/domain/collections';
import { fold } from '@daily-play/domain/search';
import type { Finding } from '../finding';
import { wordsOf } from './words';
import type { WrittenActivity } from './written';

const MOST_SHARED = 0.2;
const MEDIAN_SHARED = 0.04;
const STOCK_SENTENCE = { words: 8, activities: 3 };

export const percent = (share: number) => `${(100 * share).toFixed(1)}%`;

function trigramsOf(activity: WrittenActivity) {
  const words = wordsOf(activity.text.steps.join(' '));
  return new Set(words.slice(2).map((word, i) => `${words[i]} ${words[i + 1]} ${word}`));
}

/** For each game, the other whose steps share most word trigrams with it (Jaccard). */
export function measureVariety(activities: readonly WrittenActivity[]) {
  interface Entry {
    activity: WrittenActivity;
    size: number;
    nearest: WrittenActivity | null;
    share: number;
  }
  const holders = new Map<string, Entry[]>();
  const neighbours = activities.map((activity) => {
    const trigrams = trigramsOf(activity);
    const entry: Entry = { activity, size: trigrams.size, nearest: null, share: 0 };
    const overlaps = new Map<Entry, number>();
    for (const trigram of trigrams) {
      const earlier = getOrMake(holders, trigram, () => []);
      for (const other of earlier) overlaps.set(other, (overlaps.get(other) ?? 0) + 1);
      earlier.push(entry);
    }
    for (const [other, overlap] of overlaps) {
      const share = overlap / (entry.size + other.size - overlap);
      if (share > entry.share) Object.assign(entry, { share, nearest: other.activity });
      if (share > other.share) Object.assign(other, { share, nearest: activity });
    }
    return entry;
  });
  const shares = neighbours.map(({ share }) => share).sort((a, b) => a - b);
  return { neighbours, median: shares[shares.length >> 1] ?? 0, highest: shares.at(-1) ?? 0 };
}

export function* checkVariety(
  activities: readonly WrittenActivity[],
  { neighbours, median }: ReturnType<typeof measureVariety>,
): Iterable<Finding> {
  for (const { activity, nearest, share } of neighbours) {
    if (share > MOST_SHARED)
      yield {
        subject: activity.subject,
        cause: `its steps share ${percent(share)} of their trigrams with ${nearest?.subject}`,
      };
  }
  if (median > MEDIAN_SHARED) {
    yield {
      subject: 'library',
      cause: `the median game shares ${percent(median)} with its nearest; the limit is ${percent(MEDIAN_SHARED)}`,
    };
  }

  for (const namesakes of groupBy(activities, (activity) =>
    wordsOf(fold(activity.text.title)).join(' '),
  ).values()) {
    for (const activity of namesakes) {
      const other = namesakes.find((namesake) => namesake !== activity);
      if (other)
        yield {
          subject: activity.subject,
          cause: `its title "${activity.text.title}" repeats that of ${other.subject}`,
        };
    }
  }

  const users = new Map<string, Set<WrittenActivity>>();
  for (const activity of activities) {
    for (const sentence of activity.text.steps.flatMap((step) => step.split(/[.!?…]["”]?\s/))) {
      const words = wordsOf(sentence);
      if (words.length >= STOCK_SENTENCE.words)
        getOrMake(users, words.join(' '), () => new Set()).add(activity);
    }
  }
  for (const [sentence, using] of users) {
    if (using.size <= STOCK_SENTENCE.activities) continue;
    for (const { subject } of using)
      yield { subject, cause: `the sentence "${sentence}" stands in ${using.size} games` };
  }
}
