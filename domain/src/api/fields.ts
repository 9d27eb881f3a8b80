import * as z from 'zod';
import { AREAS } from '../areas';
import { NAME_LIMIT, nameProblem } from '../family';
import { LOCALES } from '../locales';

const plausibleYear = (text: string) => /^(19|2\d)/.test(text);

export const uuid = z.guid('must be a UUID').toLowerCase();
export const contentId = z.int32().positive();
export const date = z.iso
  .date('must be a real date, as YYYY-MM-DD')
  .refine(plausibleYear, 'must be in the years 1900 to 2999');
export const month = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'must be a month, as YYYY-MM');
export const instant = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 instant' })
  .max(40)
  .refine(plausibleYear, 'must be in the years 1900 to 2999');
export const timeOfDay = z.iso.time({ precision: -1, error: 'must be a time, as HH:mm' });
export const rating = z.int().min(1).max(5);
export const area = z.enum(AREAS);
export const locale = z.enum(LOCALES);
export const tier = z.enum(['free', 'premium']);
export const materialKey = z.string().regex(/^[a-z0-9-]{1,40}$/, 'must be the key of a household item');
export const avatarColor = z.string().regex(/^[#\w-]{1,20}$/, 'must be a colour, such as "rose"');
export const childName = z
  .string()
  .trim()
  .refine(
    (name) => nameProblem(name) === null,
    `must be 1 to ${NAME_LIMIT} characters, with no control characters`,
  );
export const token = (limit: number) =>
  z
    .string()
    .max(limit)
    .regex(/^[ -~]+$/, 'must be plain ASCII, and not empty');
