import * as z from 'zod';
import { ENERGIES, SETTINGS } from '../activities';
import { ERROR_STATUS, type ErrorCode } from './errors';
import { area, contentId, date, instant, locale, rating, tier, timeOfDay, uuid } from './fields';

export const ErrorBody = z
  .object({
    error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
  })
  .meta({ id: 'Error' });

export const Tokens = z
  .object({
    accessToken: z.string(),
    expiresIn: z.int().describe('How many seconds the access token lasts.'),
    refreshToken: z.string(),
    userId: uuid,
  })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof Tokens>;

const User = z
  .object({
    id: uuid,
    email: z.string().nullable(),
    locale,
    localeChosen: z.boolean().describe("False while the app follows the device's language."),
    reminderEnabled: z.boolean(),
    reminderTime: timeOfDay,
  })
  .meta({ id: 'User' });

export const Entitlement = z
  .object({ tier, productId: z.string().nullable(), expiresAt: instant.nullable(), lastVerifiedAt: instant })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof Entitlement>;

export const Me = z
  .object({
    user: User,
    entitlement: Entitlement,
    mustChooseChild: z.boolean(),
    family: z.object({
      isOwner: z.boolean(),
      adults: z
        .array(z.object({ id: uuid, email: z.string().nullable(), joinedAt: instant }))
        .describe('Those who joined. Only the owner sees them.'),
    }),
    missingMaterials: z.array(z.string()),
  })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof Me>;

export const Child = z
  .object({
    id: uuid,
    name: z.string(),
    birthDate: date,
    dueDate: date.nullable(),
    avatarColor: z.string(),
    archived: z.boolean(),
  })
  .meta({ id: 'Child' });
export type Child = z.infer<typeof Child>;

const activityOutline = z.object({
  id: contentId,
  area,
  minAgeMonths: z.int(),
  maxAgeMonths: z.int(),
  minutes: z.int(),
  isFree: z.boolean(),
  setting: z.enum(SETTINGS),
  energy: z.enum(ENERGIES),
  usesItems: z.boolean(),
  locale: locale.describe('The language of the text that was served.'),
  title: z.string(),
});

const OpenActivity = activityOutline.extend({
  locked: z.literal(false),
  why: z.string(),
  needs: z.string().nullable(),
  steps: z.array(z.string()),
  tip: z.string(),
  easier: z.string(),
  harder: z.string(),
  skillIds: z.array(contentId),
  materials: z.array(
    z.object({ key: z.string(), name: z.string(), caution: z.string().nullable(), minAgeMonths: z.int() }),
  ),
});
export type OpenActivity = z.infer<typeof OpenActivity>;

export const Activity = z
  .discriminatedUnion('locked', [OpenActivity, activityOutline.extend({ locked: z.literal(true) })])
  .meta({ id: 'Activity' });
export type Activity = z.infer<typeof Activity>;

const status = z.enum(['pending', 'done', 'swapped']);

export const PlanItem = z
  .object({
    id: uuid,
    position: z.int(),
    status,
    rating: rating.nullable(),
    activity: Activity,
    skill: z
      .object({ id: contentId, label: z.string() })
      .nullable()
      .describe('The skill that a premium plan chose it for.'),
  })
  .meta({ id: 'PlanItem' });
export type PlanItem = z.infer<typeof PlanItem>;

export const Today = z
  .object({
    date,
    ageMonths: z.int(),
    outgrown: z.boolean(),
    plan: z.object({ id: uuid, swapsLeft: z.int(), items: z.array(PlanItem) }).nullable(),
    babyActivities: z.array(Activity),
  })
  .meta({ id: 'Today' });
export type Today = z.infer<typeof Today>;

export const Skill = z.object({
  id: contentId,
  area,
  label: z.string(),
  ageBandStartMonths: z.int(),
  milestoneMonths: z.int().nullable().describe('The age by which most children do it, for a CDC milestone.'),
});
export type Skill = z.infer<typeof Skill>;

export const Library = z
  .object({
    activities: z.array(Activity),
    skills: z.array(Skill.extend({ activityIds: z.array(contentId) })),
    materials: z.array(z.object({ key: z.string(), name: z.string() })),
  })
  .meta({ id: 'Library' });
export type Library = z.infer<typeof Library>;

export const Progress = z
  .object({
    ticks: z.array(z.object({ skillId: contentId, tickedAt: date })),
    favourites: z.array(contentId),
  })
  .meta({ id: 'Progress' });
export type Progress = z.infer<typeof Progress>;

const CalendarEntry = z.object({
  itemId: uuid.nullable().describe('Null for a play outside the plan.'),
  activityId: contentId,
  area,
  title: z.string(),
  status,
  rating: rating.nullable(),
});
export type CalendarEntry = z.infer<typeof CalendarEntry>;

export const Calendar = z
  .object({
    days: z.array(z.object({ date, done: z.int(), plays: z.int(), entries: z.array(CalendarEntry) })),
  })
  .meta({ id: 'Calendar' });
export type Calendar = z.infer<typeof Calendar>;
