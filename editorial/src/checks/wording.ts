import type { Content } from '@daily-play/domain/content';
import type { Finding } from '../finding';
import { phrasesOf } from '../rows';
import { WORD_RULES, type WordRule } from './word-rules';
import type { WrittenActivity } from './written';

function patternOf(words: readonly string[]) {
  const choices = words.map((word) =>
    word
      .trim()
      .replace(/(?<=[^aeiou])y$/, '(?:y|ies)')
      .replaceAll(' ~ ', String.raw`(?:\x20[\w'’-]+){0,4}\x20`)
      .replaceAll('*', String.raw`\w*`)
      .replaceAll(' ', '[ -]+'),
  );
  return new RegExp(String.raw`\b(${choices.join('|')})(?:e?s)?\b`, 'gi');
}

const fullText = (activity: WrittenActivity) => phrasesOf('activityTexts', activity.text).join('\n');

export function* checkWording(
  activities: readonly WrittenActivity[],
  action: WordRule['action'],
): Iterable<Finding> {
  const rules = WORD_RULES.filter((rule) => rule.action === action).map((rule) => ({
    ...rule,
    pattern: patternOf(rule.words.split(',')),
  }));
  for (const activity of activities) {
    const text = fullText(activity);
    for (const { under = Infinity, pattern, reason } of rules) {
      if (activity.minAgeMonths >= under) continue;
      for (const word of new Set(text.match(pattern)))
        yield { subject: activity.subject, cause: `"${word}" ${reason}` };
    }
  }
}

/** Items that a game's text names but its list leaves out. Many are only pretended or looked at. */
export function* findUnlistedItems(
  { materials }: Content,
  activities: readonly WrittenActivity[],
): Iterable<Finding> {
  const names = materials.map(({ key }) => key.replaceAll('-', ' ')).sort((a, b) => b.length - a.length);
  const pattern = patternOf(names);
  for (const activity of activities) {
    const named = [...fullText(activity).matchAll(pattern)].map(([, name = '']) =>
      name.toLowerCase().replaceAll(' ', '-'),
    );
    for (const key of new Set(named)) {
      if (!activity.materials.some((listed) => listed.includes(key)))
        yield { subject: activity.subject, cause: `"${key}" is named but not listed` };
    }
  }
}
