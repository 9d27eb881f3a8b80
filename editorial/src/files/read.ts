import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { CORE_SCHEMA, load, YAMLException } from 'js-yaml';
import { CONTENT_TABLES, emptyContent } from '@daily-play/domain/content';
import { causesOf, Refusal, type Finding } from '../finding';
import { subjectOf, type AnyRow } from '../rows';
import { fileFormats } from './formats';

const FILE_LIMIT_BYTES = 2_000_000;

export interface ContentFile {
  path: string;
  text: string;
}

export function readFiles(folder: string): ContentFile[] {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new Refusal(`${folder} is not a folder.`);
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.ya?ml$/i.test(path) && !/(^|\/)\./.test(path))
    .sort()
    .map((path) => {
      if (statSync(join(folder, path)).size > FILE_LIMIT_BYTES)
        throw new Refusal(`${path} is over the 2 MB limit.`);
      return { path, text: readFileSync(join(folder, path), 'utf8') };
    });
}

function entriesOf(text: string): unknown[] | { cause: string } {
  if (text.includes('\uFFFD')) return { cause: 'is not UTF-8; save it again in that encoding' };
  try {
    const entries = load(text, { schema: CORE_SCHEMA }) ?? [];
    return Array.isArray(entries) ? entries : { cause: 'must be a list, each entry starting with "- "' };
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    return { cause: error.mark ? `line ${error.mark.line + 1}: ${error.reason}` : error.reason };
  }
}

function nameOf(entry: unknown, index: number, path: string) {
  const { id } = (entry ?? {}) as AnyRow;
  if (typeof id !== 'number' && typeof id !== 'string') return `entry ${index + 1}`;
  return `${path.includes('skills/') ? 'skill' : 'game'} ${id}`;
}

/** The files as table rows, with the file that each came from. Entries that do not fit the format are findings. */
export function parseFiles(files: readonly ContentFile[]) {
  const formats = fileFormats();
  const content = emptyContent();
  const places = new Map<string, string>();
  const findings: Finding[] = [];

  for (const { path, text } of files) {
    const report = (subject: string, cause: string) => findings.push({ place: path, subject, cause });
    const format = formats.get(path.toLowerCase().replace(/\.yml$/, '.yaml'));
    if (!format) {
      report('', 'is not a content file; expected a name such as activities/motor/12-17.yaml');
      continue;
    }
    const entries = entriesOf(text);
    if (!Array.isArray(entries)) {
      report('', entries.cause);
      continue;
    }
    entries.forEach((entry, index) => {
      const parsed = format.safeParse(entry);
      if (!parsed.success)
        return causesOf(parsed.error).forEach((cause) => report(nameOf(entry, index, path), cause));
      const rows = CONTENT_TABLES.flatMap((table) =>
        (parsed.data[table] ?? []).map((row) => ({ table, row, subject: subjectOf(table, row) })),
      );
      const repeated = rows.find(({ subject }) => places.has(subject));
      if (repeated)
        return report(repeated.subject, `this id is already used in ${places.get(repeated.subject)}`);
      for (const { table, row, subject } of rows) {
        (content[table] as AnyRow[]).push(row);
        places.set(subject, path);
      }
    });
  }
  return { content, places, findings };
}
