import { readFileSync, statSync } from 'node:fs';
import { ValueType, Workbook, type Cell, type Worksheet } from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import { Refusal } from '../finding';
import { HEADERS } from './layouts';

const FILE_LIMIT_MB = 20;
const UNPACKED_LIMIT_MB = 100;

const tooLarge = (limit: string) =>
  new Refusal(
    `The workbook is over the limit of ${limit}. Export one area at a time, and leave out pictures.`,
  );

export async function openWorkbook(path: string) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw new Refusal(`There is no file ${path}.`);
  if (file.size > FILE_LIMIT_MB * 1e6) throw tooLarge(`${FILE_LIMIT_MB} MB`);

  try {
    // ExcelJS inflates without limit, so it gets a copy that was unpacked within ours.
    let unpacked = 0;
    const parts = unzipSync(readFileSync(path), {
      filter({ originalSize }) {
        unpacked += originalSize;
        if (unpacked > UNPACKED_LIMIT_MB * 1e6) throw tooLarge(`${UNPACKED_LIMIT_MB} MB unpacked`);
        return true;
      },
    });
    const workbook = await new Workbook().xlsx.load(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    if (workbook.worksheets.length > 0) return workbook;
  } catch (error) {
    if (error instanceof Refusal) throw error;
  }
  throw new Refusal(
    'This is not an .xlsx workbook. Save it from your spreadsheet program as "Excel Workbook (.xlsx)", with no password.',
  );
}

/** A no-break space between words comes from pasting. Beside a number or punctuation it is meant. */
export const tidy = (text: string) =>
  text
    .replace(/(?<=\p{L})\s+(?=\p{L})|[ \t\r\n]+/gu, ' ')
    .trim()
    .normalize();

const headerKey = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

const CELL_PROBLEMS = new Map([
  [ValueType.Formula, 'is a formula; type it as text'],
  [ValueType.Date, 'has become a date; format the cell as text and type it again'],
  [ValueType.Error, 'holds an error value'],
  [ValueType.Merge, 'is merged with another cell'],
]);

export interface SheetRow {
  place: string;
  text(header: string): string;
  problem(header: string): string | undefined;
}

/** The rows under a sheet's header, wherever that stands. Null for a sheet with no header, such as an editor's notes. */
export function readSheet(sheet: Worksheet) {
  let headers: string[] | undefined;
  const rows: SheetRow[] = [];

  sheet.eachRow((row, number) => {
    const cells: Cell[] = [];
    row.eachCell((cell, column) => (cells[column] = cell));
    const texts = cells.map((cell) => (cell.type === ValueType.Merge ? '' : tidy(String(cell.text))));
    const keys = texts.map(headerKey);
    if (keys.includes(headerKey(HEADERS.id)) || keys.includes(headerKey(HEADERS.version))) headers = keys;
    else if (headers && texts.some(Boolean)) {
      const above = headers;
      const columnOf = (header: string) => above.indexOf(headerKey(header));
      rows.push({
        place: `sheet "${sheet.name}", row ${number}`,
        text: (header) => texts[columnOf(header)] ?? '',
        problem: (header) => CELL_PROBLEMS.get(cells[columnOf(header)]?.type ?? ValueType.Null),
      });
    }
  });
  const count = (header: string) => headers?.filter((key) => key === headerKey(header)).length ?? 0;
  return headers ? { place: `sheet "${sheet.name}"`, rows, count } : null;
}
