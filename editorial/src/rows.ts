import { createHash } from 'node:crypto';
import { contentRows, type ContentTable, type Row } from '@daily-play/domain/content';

export type AnyRow = Readonly<Record<string, unknown>>;

/** For each table: what its rows are about, and the columns that identify one. */
export const TABLES = {
  cautions: { kind: 'caution', key: ['key'] },
  cautionTexts: { kind: 'caution', key: ['cautionKey', 'locale'] },
  materials: { kind: 'item', key: ['key'] },
  materialTexts: { kind: 'item', key: ['materialKey', 'locale'] },
  skills: { kind: 'skill', key: ['id'] },
  skillTexts: { kind: 'skill', key: ['skillId', 'locale'] },
  activities: { kind: 'game', key: ['id'] },
  activityTexts: { kind: 'game', key: ['activityId', 'locale'] },
} as const satisfies { [Table in ContentTable]: { kind: string; key: readonly (keyof Row<Table>)[] } };

export const TEXT_TABLES = ['cautionTexts', 'materialTexts', 'skillTexts', 'activityTexts'] as const;
export type TextTable = (typeof TEXT_TABLES)[number];

/** How findings name a row: "game 20301", or "game 20301 (pl)" for a translation. */
export function subjectOf(table: ContentTable, row: AnyRow) {
  const { kind, key } = TABLES[table];
  const language = row.locale && row.locale !== 'en' ? ` (${String(row.locale)})` : '';
  return `${kind} ${String(row[key[0]])}${language}`;
}

export const bySubject = <R extends AnyRow>(table: ContentTable, rows: readonly R[]) =>
  new Map(rows.map((row) => [subjectOf(table, row), row]));

export const columnsOf = (table: ContentTable) => Object.keys(contentRows[table].shape);

const digest = (value: unknown) => createHash('sha256').update(JSON.stringify(value)).digest('hex');

export const rowDigest = (table: ContentTable, row: AnyRow) =>
  digest(columnsOf(table).map((column) => row[column])).slice(0, 16);

/** Everything in a text row that a parent reads. */
export const phrasesOf = (table: TextTable, row: AnyRow) =>
  columnsOf(table)
    .filter((column) => column !== 'source' && !TABLES[table].key.some((key) => key === column))
    .flatMap((column) => row[column])
    .filter((phrase) => typeof phrase === 'string');

/** What a translation records as its `source`. */
export const fingerprint = (table: TextTable, english: AnyRow) =>
  digest(phrasesOf(table, english)).slice(0, 8);
