import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Workbook } from 'exceljs';
import { zipSync } from 'fflate';
import { importWorkbook } from '@daily-play/editorial/workbook/import';
import { LAYOUTS } from '@daily-play/editorial/workbook/layouts';
import { openWorkbook } from '@daily-play/editorial/workbook/read';
import { buildWorkbook } from '@daily-play/editorial/workbook/write';
import { readContent } from '@daily-play/server/catalogue/queries';
import { withDatabase } from '@daily-play/server/db/connection';
import { runSql } from '../../dev/server/database';
import { scratchDatabase } from '../support/database';

const folder = mkdtempSync(join(tmpdir(), 'workbook-'));
const file = join(folder, 'book.xlsx');
let url;
beforeEach(async () => (url = await scratchDatabase()));
afterAll(() => rmSync(folder, { recursive: true }));

const sql = async (text) => (await runSql(url, text)).rows;

/** An export, as one object for each row. */
async function exported(what, selection) {
  const { workbook } = buildWorkbook(await withDatabase(url, readContent), LAYOUTS[what], {
    language: 'en',
    area: 'motor',
    ...selection,
  });
  await workbook.xlsx.writeFile(file);
  const [, headers, ...rows] = (await openWorkbook(file)).worksheets[0].getSheetValues();
  return rows.map((row) =>
    Object.fromEntries(headers.flatMap((header, column) => [[header, row[column] ?? null]])),
  );
}

async function importGrid(grid, apply = true) {
  const workbook = new Workbook();
  workbook.addWorksheet('Mine').addRows(grid);
  workbook.addWorksheet('Notes').addRow(['Ask about the ball games']);
  await workbook.xlsx.writeFile(file);
  const opened = await openWorkbook(file);
  return withDatabase(url, (db) => importWorkbook(db, opened, apply));
}
const gridOf = (rows) => [Object.keys(rows[0]), ...rows.map(Object.values)];
const imported = (rows, apply) => importGrid(gridOf(rows), apply);

test.each([
  ['games', 'en'],
  ['games', 'fr'],
  ['skills', 'en'],
  ['skills', 'uk'],
])('exporting all %s in %s and importing them changes nothing', async (what, language) => {
  expect(await imported(await exported(what, { language, area: undefined }))).toEqual([]);
});

test('an edit is shown first and saved on request, however untidy the sheet', async () => {
  const [first, second] = await exported('games');
  const [headers, ...rows] = gridOf([
    { ...first, Id: ` ${first.Id}`, Minutes: '29', Area: 'MOTOR', Language: 'EN' },
    second,
  ]).map((row) => row.toReversed());
  const grid = [
    ['Motor games, January'],
    [],
    headers.map((header) => `${header.toUpperCase()} `),
    [],
    rows[0],
    [' '],
    rows[1],
  ];
  const minutes = async () => (await sql(`select minutes from activities where id = ${first.Id}`))[0].minutes;
  expect(await importGrid(grid, false)).toMatchObject([
    { subject: 'game 20101', changes: [`Minutes: "${first.Minutes}" → "29"`] },
  ]);
  expect(await minutes()).toBe(first.Minutes);
  await importGrid(grid);
  expect(await minutes()).toBe(29);
  expect(await importGrid(grid)).toEqual([]);
});

test.each([
  [{ Minutes: 'five' }, 'game 20102: Minutes'],
  [{ Tip: 'Blow up a balloon.' }, 'game 20102: "balloon"'],
  [{ Items: 'Dice' }, 'game 20102: "dice" is safe from month 48'],
  [{ Title: { formula: 'A1', result: 'x' } }, 'game 20102: Title is a formula'],
  [{ Minutes: new Date('2027-05-01') }, 'game 20102: Minutes has become a date'],
  [{ Id: 20101 }, 'game 20101: it also stands in sheet "Mine", row 2'],
  [{ Id: null }, 'Id must be a whole number'],
  [{ Version: null, Title: 'Another' }, 'game 20102: this id is taken'],
])('a row with %j is refused by sheet, row and cause, and nothing is saved', async (change, cause) => {
  const [first, second] = await exported('games');
  await expect(
    imported([
      { ...first, Title: 'Fine' },
      { ...second, ...change },
    ]),
  ).rejects.toThrow(`sheet "Mine", row 3: ${cause}`);
  expect(await sql(`select from activity_texts where title = 'Fine'`)).toEqual([]);
});

test('a missing column is named', async () => {
  const [{ Tip: _, ...row }] = await exported('games');
  await expect(imported([row])).rejects.toThrow('sheet "Mine": it needs one "Tip" column, and has 0');
});

test('a row that changed in the database since the export is a conflict', async () => {
  const [row] = await exported('games');
  await sql(`update activities set minutes = 28 where id = ${row.Id}`);
  await expect(imported([{ ...row, Title: 'Mine' }])).rejects.toThrow('row 2: game 20101: conflict');
});

test('a translator gets what is stale with the English beside it, and text stays text', async () => {
  await sql(
    `update skill_texts set label = 'Walks a little' where skill_id in (2031, 2032) and locale = 'en'`,
  );
  const todo = await exported('skills', { language: 'pl', todo: true });
  expect(todo).toMatchObject([
    { Id: 2031, 'English label': 'Walks a little', 'Up to date': 'no' },
    { Id: 2032 },
  ]);
  await imported([
    { ...todo[0], Label: '=SUMA(A1)' },
    { ...todo[1], 'Up to date': 'Yes' },
  ]);
  expect(await exported('skills', { language: 'pl', todo: true })).toEqual([]);
  expect((await exported('skills', { language: 'pl' })).find(({ Id }) => Id === 2031).Label).toBe(
    '=SUMA(A1)',
  );
});

test('a new row makes a new game', async () => {
  const [row] = await exported('games');
  await imported([{ ...row, Id: 20199, Status: 'Draft', Title: 'A New One', Version: null }]);
  expect(
    await sql(
      'select status, title from activities join activity_texts on id = activity_id where id = 20199',
    ),
  ).toEqual([{ status: 'draft', title: 'A New One' }]);
});

test.each([
  ['a CSV file', () => 'Id,Title\n1,x', 'Save it from your spreadsheet program'],
  [
    'another kind of archive',
    () => zipSync({ 'content.xml': new Uint8Array(9) }),
    'Save it from your spreadsheet program',
  ],
  ['an outsize file', () => new Uint8Array(21e6), 'over the limit of 20 MB'],
  [
    'a small file that unpacks hugely',
    () => zipSync({ big: new Uint8Array(101e6) }, { level: 1 }),
    'over the limit of 100 MB unpacked',
  ],
])('%s is refused with what to do', async (_, bytes, advice) => {
  writeFileSync(file, bytes());
  await expect(openWorkbook(file)).rejects.toThrow(advice);
});
