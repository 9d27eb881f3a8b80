import type { Workbook } from 'exceljs';
import { CONTENT_TABLES, emptyContent, type Content } from '@daily-play/domain/content';
import { readContent } from '@daily-play/server/catalogue/queries';
import type { Db } from '@daily-play/server/db/connection';
import { checkContent } from '../checks/check-content';
import { formatFinding, placed, Refusal } from '../finding';
import { bySubject, type AnyRow } from '../rows';
import { editContent, saveRows } from '../tables';
import { readEdits } from './edits';

/** What the edits would break. Findings that stood before are not this editor's to mend. */
function newFindings(held: Content, changes: Content) {
  const edited = emptyContent();
  for (const table of CONTENT_TABLES) {
    Object.assign(edited, {
      [table]: [...bySubject<AnyRow>(table, [...held[table], ...changes[table]]).values()],
    });
  }
  const [before, after] = [checkContent(held), checkContent(edited)];
  const known = new Set([
    ...before.faults.map(formatFinding),
    ...before.shortfalls.map(({ subject }) => subject),
  ]);
  return [
    ...after.faults.filter((fault) => !known.has(formatFinding(fault))),
    ...after.shortfalls.filter(({ subject }) => !known.has(subject)),
  ];
}

/** Checks a workbook and gives its edits. With `apply`, saves them all. */
export const importWorkbook = (db: Db, workbook: Workbook, apply: boolean) =>
  editContent(db, async (tx) => {
    const held = await readContent(tx);
    const edits = readEdits(workbook, held);
    if (edits.length === 0) return edits;

    const changes = emptyContent();
    for (const { table, row } of edits.flatMap((edit) => edit.rows)) (changes[table] as AnyRow[]).push(row);
    const findings = placed(
      newFindings(held, changes),
      new Map(edits.map((edit) => [edit.subject, edit.place])),
    );
    if (findings.length > 0) throw new Refusal('Nothing was changed.', findings);
    if (apply) await saveRows(tx, changes);
    return edits;
  });
