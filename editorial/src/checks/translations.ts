import type { Content } from '@daily-play/domain/content';
import { LOCALES, type Locale } from '@daily-play/domain/locales';
import type { Finding } from '../finding';
import {
  bySubject,
  fingerprint,
  phrasesOf,
  subjectOf,
  TEXT_TABLES,
  type AnyRow,
  type TextTable,
} from '../rows';

/** Common English words that are no word in any of the other seven languages. */
const ENGLISH_WORD = /(?<![\p{L}'’])(?:the|and|your|with|they|their|child|then|while)(?!\p{L})/iu;

/** A card on the narrowest phone has room for 16 letters. */
const LONG_WORD = /\p{L}{17,}/u;

function scriptProblem(phrase: string, locale: Locale) {
  const cyrillic = phrase.match(/\p{Script=Cyrillic}/gu)?.length ?? 0;
  if (locale !== 'uk') return cyrillic > 0 ? 'has Cyrillic letters' : null;
  if ((phrase.match(/[a-z]/gi)?.length ?? 0) > cyrillic) return 'is not in Cyrillic';
  if (/[a-z]\p{Script=Cyrillic}|\p{Script=Cyrillic}[a-z]/iu.test(phrase))
    return 'mixes Latin and Cyrillic letters in a word';
  return /[ыэъё]/i.test(phrase) ? 'has letters that Ukrainian lacks' : null;
}

function* problemsOf(table: TextTable, text: AnyRow & { locale: Locale }, english: AnyRow) {
  if (
    Array.isArray(text.steps) &&
    Array.isArray(english.steps) &&
    text.steps.length !== english.steps.length
  ) {
    yield `it has ${text.steps.length} steps, and the English has ${english.steps.length}`;
  }
  if (Boolean(text.needs) !== Boolean(english.needs))
    yield '"needs" must be there exactly when the English has it';
  const [longWord] = LONG_WORD.exec(String(text.title ?? '')) ?? [];
  if (longWord) yield `"${longWord}" is too long for a card's title; split it with a hyphen, or reword it`;
  const englishPhrases = phrasesOf(table, english);
  for (const phrase of phrasesOf(table, text)) {
    const copied = englishPhrases.includes(phrase) && phrase.split(' ').length > 3;
    const problem =
      copied || ENGLISH_WORD.test(phrase) ? 'has English left in it' : scriptProblem(phrase, text.locale);
    if (problem) yield `"${phrase.slice(0, 60)}" ${problem}`;
  }
}

/** `faults` are wrong translations. `toTranslate` are those still missing, or made from an older English text. */
export function checkTranslations(content: Content) {
  const faults: Finding[] = [];
  const toTranslate: Finding[] = [];
  const free = new Set(
    content.activities.filter((one) => one.isFree && one.status === 'published').map(({ id }) => id),
  );

  for (const table of TEXT_TABLES) {
    const texts = bySubject<Content[TextTable][number]>(table, content[table]);
    for (const [subject, text] of texts) {
      if (text.locale !== 'en') {
        if (!texts.has(subjectOf(table, { ...text, locale: 'en' })))
          faults.push({ subject, cause: 'it has no English original' });
        continue;
      }
      const source = fingerprint(table, text);
      for (const locale of LOCALES.filter((other) => other !== 'en')) {
        const name = subjectOf(table, { ...text, locale });
        const translation = texts.get(name);
        if (!translation) {
          if (!('activityId' in text) || free.has(text.activityId))
            toTranslate.push({ subject: name, cause: 'missing' });
        } else if (translation.source === null) {
          faults.push({
            subject: name,
            cause: `it does not say which English it was made from; add source: '${source}'`,
          });
        } else if (translation.source !== source) {
          toTranslate.push({
            subject: name,
            cause: `stale; once it matches the English again, set source: '${source}'`,
          });
        } else {
          for (const cause of problemsOf(table, translation, text)) faults.push({ subject: name, cause });
        }
      }
    }
  }
  return { faults, toTranslate };
}
