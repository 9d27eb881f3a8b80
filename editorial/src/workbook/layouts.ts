import type { AnyRow } from '../rows';

/** How one column of a table is spelt in a sheet. A cell that makes no sense is passed on for the row's schema to refuse. */
export interface Field {
  column: string;
  headers: string[];
  write(value: unknown): (string | number)[];
  read(cells: string[]): unknown;
}

const field =
  (read: (cell: string) => unknown, write = (value: unknown): string | number => String(value ?? '')) =>
  (header: string, column: string): Field => ({
    column,
    headers: [header],
    write: (value) => [write(value)],
    read: ([cell = '']) => read(cell),
  });

export const readNumber = (cell: string) => (/^\d+([.,]0{1,2})?$/.test(cell) ? parseInt(cell) : cell || null);
const readKey = (cell: string) => cell.toLowerCase().replaceAll(' ', '-');
const readList = (cell: string) => cell.split(/\s*[,;]\s*/).filter(Boolean);
const writeList = (value: unknown) => (Array.isArray(value) ? value.join('; ') : '');
const ANSWERS = new Map(
  Object.entries({
    yes: true,
    y: true,
    true: true,
    1: true,
    no: false,
    n: false,
    false: false,
    0: false,
    '': false,
  }),
);
export const readAnswer = (cell: string) => ANSWERS.get(cell.toLowerCase()) ?? cell;

const text = field((cell) => cell);
const optionalText = field((cell) => cell || null);
const key = field(readKey);
const number = field(readNumber, (value) => (typeof value === 'number' ? value : ''));
const yesOrNo = field(readAnswer, (value) => (value ? 'yes' : 'no'));
const keys = field((cell) => readList(cell).map(readKey), writeList);
const numbers = field((cell) => readList(cell).map(readNumber), writeList);

const STEP_HEADERS = [1, 2, 3, 4, 5, 6].map((step) => `Step ${step}`);
const steps: Field = {
  column: 'steps',
  headers: STEP_HEADERS,
  write: (value) => STEP_HEADERS.map((_, index) => String((Array.isArray(value) && value[index]) || '')),
  read: (cells) => cells.filter(Boolean),
};

export const LAYOUTS = {
  games: {
    sheet: 'Games',
    table: 'activities',
    textTable: 'activityTexts',
    textId: 'activityId',
    facts: [
      key('Area', 'area'),
      key('Status', 'status'),
      yesOrNo('Free', 'isFree'),
      number('First month', 'minAgeMonths'),
      number('Last month', 'maxAgeMonths'),
      number('Minutes', 'minutes'),
      key('Strand', 'strand'),
      key('Setting', 'setting'),
      key('Energy', 'energy'),
      yesOrNo('Wordplay', 'wordplay'),
      keys('Items', 'materials'),
      numbers('Skills', 'skillIds'),
    ],
    words: [
      text('Title', 'title'),
      text('Why', 'why'),
      optionalText('Needs', 'needs'),
      steps,
      text('Tip', 'tip'),
      text('Easier', 'easier'),
      text('Harder', 'harder'),
    ],
  },
  skills: {
    sheet: 'Skills',
    table: 'skills',
    textTable: 'skillTexts',
    textId: 'skillId',
    facts: [
      key('Area', 'area'),
      number('First month', 'ageBandStartMonths'),
      number('Last month', 'ageBandEndMonths'),
      number('Milestone', 'milestoneMonths'),
    ],
    words: [text('Label', 'label')],
  },
} as const;

export type Layout = (typeof LAYOUTS)[keyof typeof LAYOUTS];

export const HEADERS = { id: 'Id', language: 'Language', upToDate: 'Up to date', version: 'Version' };

export const cellsOf = (fields: readonly Field[], row: AnyRow | undefined) =>
  fields.flatMap((one) => one.write(row?.[one.column]));

export const headersOf = (fields: readonly Field[]) => fields.flatMap((one) => one.headers);
