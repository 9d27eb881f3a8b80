import type { Content } from '@daily-play/domain/content';
import { bySubject, fingerprint, rowDigest, subjectOf, type AnyRow } from '../rows';
import type { Layout } from './layouts';

/** Looks up what the tables hold for one row of a sheet: a game or skill in one language. */
export function entryFinder(content: Content, { table, textTable, textId }: Layout) {
  const allFacts = bySubject<AnyRow>(table, content[table]);
  const texts = bySubject<AnyRow>(textTable, content[textTable]);

  return (id: unknown, locale: string) => {
    const subject = subjectOf(textTable, { [textId]: id, locale });
    const facts = allFacts.get(subjectOf(table, { id }));
    const english = texts.get(subjectOf(table, { id }));
    const text = texts.get(subject);
    const source = english ? fingerprint(textTable, english) : null;
    const basis = locale === 'en' ? rowDigest(table, facts ?? {}) : source;
    return {
      subject,
      facts,
      english,
      text,
      source,
      isUpToDate: text?.source === source,
      /** Changes whenever something that the row shows does. */
      version: `v${rowDigest(textTable, text ?? {})}${basis}`,
    };
  };
}
