import * as z from 'zod';
import { ENERGIES, SETTINGS } from './activities';
import { LAST_MONTH } from './age';
import { AREAS } from './areas';
import { LOCALES } from './locales';

const id = z.int32().positive();
const key = z
  .string()
  .max(40)
  .regex(/^[a-z]+(-[a-z0-9]+)*$/, 'must be a key such as "laundry-basket"');
const month = z.int().min(0).max(LAST_MONTH);
const text = (limit: number) =>
  z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .max(limit)
    .regex(/^\P{Cc}*$/u, 'must be one line of text');

const translated = {
  locale: z.enum(LOCALES),
  /** The fingerprint of the English text that a translation was made from. Null on English. */
  source: z.string().max(16).nullable(),
};

/** The rows of the content tables, parents before the rows that refer to them. */
export const contentRows = {
  cautions: z.object({ key, untilMonths: month.nullable() }),
  cautionTexts: z.object({ cautionKey: key, ...translated, text: text(300) }),
  materials: z.object({ key, minAgeMonths: month, cautionKey: key.nullable() }),
  materialTexts: z.object({ materialKey: key, ...translated, name: text(80) }),
  skills: z.object({
    id,
    area: z.enum(AREAS),
    ageBandStartMonths: month,
    ageBandEndMonths: month,
    milestoneMonths: month.nullable(),
  }),
  skillTexts: z.object({ skillId: id, ...translated, label: text(200) }),
  activities: z.object({
    id,
    area: z.enum(AREAS),
    minAgeMonths: month,
    maxAgeMonths: month,
    minutes: z.int().min(3).max(30),
    isFree: z.boolean(),
    status: z.enum(['draft', 'published']),
    strand: key,
    setting: z.enum(SETTINGS),
    energy: z.enum(ENERGIES),
    wordplay: z.boolean(),
    materials: z.array(key).max(4),
    skillIds: z.array(id).min(1).max(3),
  }),
  activityTexts: z.object({
    activityId: id,
    ...translated,
    title: text(80),
    why: text(400),
    needs: text(200).nullable(),
    steps: z.array(text(500)).min(3).max(6),
    tip: text(400),
    easier: text(400),
    harder: text(400),
  }),
};

export type ContentTable = keyof typeof contentRows;
export type Row<Table extends ContentTable> = z.infer<(typeof contentRows)[Table]>;
export type Content = { [Table in ContentTable]: Row<Table>[] };

export const CONTENT_TABLES = Object.keys(contentRows) as ContentTable[];

export const emptyContent = (): Content => ({
  cautions: [],
  cautionTexts: [],
  materials: [],
  materialTexts: [],
  skills: [],
  skillTexts: [],
  activities: [],
  activityTexts: [],
});
