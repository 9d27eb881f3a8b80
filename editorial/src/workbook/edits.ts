import type { Workbook } from 'exceljs';
import { contentRows, type Content, type ContentTable } from '@daily-play/domain/content';
import { Refusal, type Finding } from '../finding';
import type { AnyRow } from '../rows';
import { entryFinder } from './entries';
import {
  cellsOf,
  HEADERS,
  headersOf,
  LAYOUTS,
  readAnswer,
  readNumber,
  type Field,
  type Layout,
} from './layouts';
import { readSheet, tidy, type SheetRow } from './read';

/** A row of a sheet that differs from the tables. */
export interface Edit {
  place: string;
  subject: string;
  changes: string[];
  rows: { table: ContentTable; row: AnyRow }[];
}

type Entry = ReturnType<ReturnType<typeof entryFinder>>;

function changesIn(row: SheetRow, fields: readonly Field[], held: AnyRow | undefined) {
  const before = cellsOf(fields, held).map((cell) => tidy(String(cell)));
  const after = cellsOf(fields, valuesOf(row, fields)).map(String);
  return headersOf(fields).flatMap((header, i) =>
    before[i] === after[i] ? [] : `${header}: "${before[i]}" → "${after[i]}"`,
  );
}

const valuesOf = (row: SheetRow, fields: readonly Field[]) =>
  Object.fromEntries(fields.map((field) => [field.column, field.read(field.headers.map(row.text))]));

/** The row's edit, or what is wrong with it. */
function readRow(
  row: SheetRow,
  layout: Layout,
  { id, locale }: { id: unknown; locale: string },
  entry: Entry,
): Edit | string[] {
  const isEnglish = locale === 'en';
  const edit: Edit = { place: row.place, subject: entry.subject, changes: [], rows: [] };
  const parts = [
    ...(isEnglish ? [{ table: layout.table, fields: layout.facts, held: entry.facts, key: { id } }] : []),
    {
      table: layout.textTable,
      fields: layout.words,
      held: entry.text,
      key: { [layout.textId]: id, locale, source: isEnglish ? null : entry.source },
    },
  ];

  for (const { table, fields, held, key } of parts) {
    const headers = headersOf(fields);
    const problems = headers.filter(row.problem).map((header) => `${header} ${row.problem(header)}`);
    if (problems.length > 0) return problems;
    if (!held && !headers.some(row.text)) continue;

    const parsed = contentRows[table].safeParse({ ...key, ...valuesOf(row, fields) });
    if (!parsed.success) {
      return parsed.error.issues.map(({ path: [column], message }) => {
        const header = fields.find((field) => field.column === column)?.headers.join(', ');
        return `${header ?? (column === 'locale' ? HEADERS.language : HEADERS.id)}: ${message}`;
      });
    }
    const changes = changesIn(row, fields, held);
    const confirmed = !isEnglish && !entry.isUpToDate && readAnswer(row.text(HEADERS.upToDate)) === true;
    if (confirmed) changes.push(`${HEADERS.upToDate}: "no" → "yes"`);
    if (changes.length > 0) edit.rows.push({ table, row: parsed.data });
    edit.changes.push(...changes);
  }

  const version = row.text(HEADERS.version).toLowerCase();
  if (edit.changes.length === 0 || version === entry.version) return edit;
  if (version)
    return [
      'conflict: it changed in the database after this export. Delete this row, or export again and redo it',
    ];
  return (isEnglish ? entry.facts : entry.text)
    ? [`this id is taken, and the row has no ${HEADERS.version} from an export`]
    : edit;
}

/** Compares a workbook with the tables. Refuses it whole if any row cannot be read. */
export function readEdits(workbook: Workbook, content: Content) {
  const sheets = workbook.worksheets.flatMap((sheet) => readSheet(sheet) ?? []);
  if (sheets.length === 0)
    throw new Refusal(
      `No sheet has a header row with an "${HEADERS.id}" column. Start from an exported workbook.`,
    );
  const edits: Edit[] = [];
  const findings: Finding[] = [];
  const seen = new Map<string, string>();

  for (const { place, rows, count } of sheets) {
    const layout = headersOf(LAYOUTS.skills.words).some(count) ? LAYOUTS.skills : LAYOUTS.games;
    const localeOf = (row: SheetRow) => row.text(HEADERS.language).toLowerCase();
    const fields = rows.some((row) => localeOf(row) === 'en')
      ? [...layout.facts, ...layout.words]
      : layout.words;
    const unclear = [HEADERS.id, HEADERS.language, HEADERS.version, ...headersOf(fields)].filter(
      (header) => count(header) !== 1,
    );
    findings.push(
      ...unclear.map((header) => ({
        place,
        subject: '',
        cause: `it needs one "${header}" column, and has ${count(header)}`,
      })),
    );
    if (unclear.length > 0) continue;

    const entryOf = entryFinder(content, layout);
    for (const row of rows) {
      const key = { id: readNumber(row.text(HEADERS.id)), locale: localeOf(row) };
      if (typeof key.id !== 'number') {
        findings.push({
          place: row.place,
          subject: '',
          cause: `${HEADERS.id} must be a whole number, not "${key.id ?? ''}"`,
        });
        continue;
      }
      const entry = entryOf(key.id, key.locale);
      const { subject } = entry;
      const read = seen.has(subject)
        ? [`it also stands in ${seen.get(subject)}`]
        : readRow(row, layout, key, entry);
      seen.set(subject, row.place);
      if (Array.isArray(read)) findings.push(...read.map((cause) => ({ place: row.place, subject, cause })));
      else if (read.changes.length > 0) edits.push(read);
    }
  }
  if (findings.length > 0) throw new Refusal('Nothing was changed.', findings);
  return edits;
}
