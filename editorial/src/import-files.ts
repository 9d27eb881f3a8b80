import { createHash } from 'node:crypto';
import { CONTENT_TABLES, emptyContent, type ContentTable } from '@daily-play/domain/content';
import { readContent } from '@daily-play/server/catalogue/queries';
import type { Db } from '@daily-play/server/db/connection';
import { checkEntries } from './checks/check-content';
import { parseFiles, type ContentFile } from './files/read';
import { placed, Refusal, type Finding } from './finding';
import { bySubject, rowDigest, type AnyRow } from './rows';
import { deleteRows, editContent, saveRows, upsert } from './tables';

const ABSENT = '';

/** What becomes of a row that the files no longer have. Families' history refers to games and skills, so they stay. */
function retired(table: ContentTable, row: AnyRow | undefined) {
  if (!row || (row.locale && row.locale !== 'en')) return undefined;
  return table === 'activities' ? { ...row, status: 'draft' } : row;
}

/** A three-way merge of one table: the files now, the database now, and the files at the last import. */
function mergeTable(
  table: ContentTable,
  fileRows: readonly AnyRow[],
  tableRows: readonly AnyRow[],
  imported: Map<string, string>,
) {
  const [inFiles, inTable] = [bySubject(table, fileRows), bySubject(table, tableRows)];
  const digestOf = (row: AnyRow | undefined) => (row ? rowDigest(table, row) : ABSENT);
  const merge = {
    save: [] as AnyRow[],
    remove: [] as AnyRow[],
    imports: [] as AnyRow[],
    conflicts: [] as Finding[],
  };

  for (const subject of new Set([...inFiles.keys(), ...imported.keys()])) {
    const held = inTable.get(subject);
    const wanted = inFiles.get(subject) ?? retired(table, held);
    const [before, now, digest] = [imported.get(subject) ?? ABSENT, digestOf(held), digestOf(wanted)];
    if (digest === before) continue;
    if (now !== before && now !== digest) {
      merge.conflicts.push({
        subject,
        cause: "changed both in the files and by an editor; the editor's version stays",
      });
      continue;
    }
    merge.imports.push({ tableName: table, subject, digest });
    if (now === digest) continue;
    if (wanted) merge.save.push(wanted);
    else if (held) merge.remove.push(held);
  }
  return merge;
}

/** Brings the content tables up to date with the files, in one transaction, without overwriting an editor's change. */
export const importFiles = (db: Db, files: readonly ContentFile[]) =>
  editContent(db, async (tx, lastDigest) => {
    const result = { changedRows: 0, conflicts: [] as Finding[] };
    const filesDigest = files
      .reduce((hash, { path, text }) => hash.update(`${path}\0${text}\0`), createHash('sha256'))
      .digest('hex');
    if (filesDigest === lastDigest) return result;

    const { content, places, findings } = parseFiles(files);
    const faults = [...findings, ...checkEntries(content).faults];
    if (faults.length > 0) throw new Refusal('Nothing was imported.', placed(faults, places));
    if (content.activities.length === 0)
      throw new Refusal('The folder holds no games. Nothing was imported.');

    const held = await readContent(tx);
    const changes = emptyContent();
    for (const table of CONTENT_TABLES) {
      const imported = await tx
        .selectFrom('contentImports')
        .selectAll()
        .where('tableName', '=', table)
        .execute();
      const { save, remove, imports, conflicts } = mergeTable(
        table,
        content[table],
        held[table],
        new Map(imported.map((row) => [row.subject, row.digest])),
      );
      Object.assign(changes, { [table]: save });
      await deleteRows(tx, table, remove);
      await upsert(tx, 'contentImports', ['tableName', 'subject'], ['digest'], imports);
      result.changedRows += save.length + remove.length;
      result.conflicts.push(...placed(conflicts, places));
    }
    await saveRows(tx, changes);
    // While conflicts stand, each import reads the files again and lists them.
    await tx
      .updateTable('contentState')
      .set({ filesDigest: result.conflicts.length > 0 ? null : filesDigest })
      .execute();
    return result;
  });
