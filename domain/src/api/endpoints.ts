import * as z from 'zod';
import { LAST_MONTH } from '../age';
import * as field from './fields';
import {
  Activity,
  Calendar,
  Child,
  Entitlement,
  Library,
  Me,
  PlanItem,
  Progress,
  Skill,
  Today,
  Tokens,
} from './shapes';

export interface Endpoint {
  summary: string;
  /** Closed to all but signed-in adults, unless it says otherwise. */
  access?: 'open' | 'owner';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

/** A body that no Wi-Fi login page or proxy would send, so the app can tell that we have the write. */
const ok = z.object({ ok: z.literal(true) });
const params = z.object({ id: field.uuid });
const inLanguage = z.object({ locale: field.locale.optional().describe("By default, the user's language.") });
const ofChild = inLanguage.extend({ childId: field.uuid });
const stamp = { at: field.instant, localDate: field.date };
const doneState = { done: z.boolean(), rating: field.rating.nullish(), ...stamp };
const refreshToken = z.object({ refreshToken: field.token(200) });
const children = z.object({ children: z.array(Child) });
const childFields = z.object({
  name: field.childName,
  birthDate: field.date,
  dueDate: field.date.nullish(),
  avatarColor: field.avatarColor.optional(),
});

/** The whole HTTP API. The server validates with it, the app parses with it, and OpenAPI is made from it. */
export const endpoints = {
  'GET /health': { summary: 'Whether the server can reach its database', access: 'open', response: ok },

  'POST /auth/nonce': {
    summary: 'A nonce, good for one sign-in within 10 minutes',
    access: 'open',
    response: z.object({ nonce: z.string() }),
  },
  'POST /auth/apple': {
    summary: "Sign in with Apple's identity token",
    access: 'open',
    body: z.object({
      identityToken: field.token(8192),
      nonce: field.token(200),
      authorizationCode: field.token(1024).nullish(),
    }),
    response: Tokens,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    access: 'open',
    body: refreshToken,
    response: Tokens,
  },
  'POST /auth/sign-out': {
    summary: "Revoke this device's refresh tokens",
    access: 'open',
    body: refreshToken,
    response: ok,
  },

  'GET /me': { summary: 'The caller, their tier and their family', response: Me },
  'PATCH /me': {
    summary: 'Change the language or the reminder',
    body: z
      .object({ locale: field.locale, reminderEnabled: z.boolean(), reminderTime: field.timeOfDay })
      .partial(),
    response: Me,
  },
  'DELETE /me': {
    summary: 'Delete the account at once',
    response: z.object({
      revokeByHand: z.boolean().describe('True if we hold no Apple token that we could revoke.'),
    }),
  },
  'GET /me/export': {
    summary: 'Everything stored about the caller and their children',
    response: z.looseObject({ exportedAt: field.instant }),
  },

  'GET /children': { summary: "The family's children, archived ones included", response: children },
  'POST /children': {
    summary: 'Add a child',
    access: 'owner',
    body: childFields.extend({
      requestKey: field
        .token(64)
        .optional()
        .describe('Sent again after a lost reply, it edits the child that it first added.'),
    }),
    response: Child,
  },
  'PATCH /children/:id': {
    summary: 'Edit a child',
    access: 'owner',
    params,
    body: childFields.partial(),
    response: Child,
  },
  'DELETE /children/:id': {
    summary: 'Delete a child with their history',
    access: 'owner',
    params,
    response: ok,
  },
  'POST /children/:id/keep': {
    summary: 'After a lapse, keep this child and archive the rest',
    access: 'owner',
    params,
    response: children,
  },
  'POST /children/:id/restore': {
    summary: 'Make an archived child active again',
    access: 'owner',
    params,
    response: Child,
  },

  'GET /today': {
    summary: "Today's plan, made on first open, or the baby list",
    query: ofChild,
    response: Today,
  },
  'POST /plan-items/:id/done': {
    summary: 'Mark a plan item done or not done',
    params,
    body: z.object(doneState),
    response: ok,
  },
  'POST /plan-items/:id/swap': {
    summary: 'Swap a pending item for another game of its area',
    params,
    query: inLanguage,
    response: PlanItem,
  },
  'POST /plays': {
    summary: 'Mark a game done or not done outside the plan',
    body: z.object({ childId: field.uuid, activityId: field.contentId, ...doneState }),
    response: ok,
  },
  'GET /calendar': {
    summary: 'Each day of a month, with its plan items and plays',
    query: ofChild.extend({ month: field.month }),
    response: Calendar,
  },

  'GET /activities': {
    summary: 'Every published game, with the skills and household items; compressed, with an ETag',
    query: inLanguage.extend({ area: field.area.optional() }),
    response: Library,
  },
  'GET /skills': {
    summary: "The skills of the child's band, or of the band that holds the month `band`",
    query: ofChild.extend({ band: z.coerce.number().int().min(0).max(LAST_MONTH).optional() }),
    response: z.object({ skills: z.array(Skill.extend({ tickedAt: field.date.nullable() })) }),
  },
  'GET /progress': {
    summary: "A child's skill ticks in every band, and favourite games",
    query: z.object({ childId: field.uuid }),
    response: Progress,
  },
  'POST /skill-ticks': {
    summary: 'Tick or untick a skill',
    body: z.object({ childId: field.uuid, skillId: field.contentId, ticked: z.boolean(), ...stamp }),
    response: ok,
  },
  'GET /recommendations': {
    summary: 'Three games for three unticked skills (premium)',
    query: ofChild,
    response: z.object({ activities: z.array(Activity) }),
  },

  'POST /favourites': {
    summary: "Add a game to a child's favourites, or take it off",
    body: z.object({ childId: field.uuid, activityId: field.contentId, favourite: z.boolean(), ...stamp }),
    response: ok,
  },
  'PUT /missing-materials': {
    summary: 'Set all the things that this home does not have',
    body: z.object({ keys: z.array(field.materialKey).max(500) }),
    response: ok,
  },
  'POST /missing-materials': {
    summary: 'Mark one thing missing or not, leaving the rest as they are',
    body: z.object({ key: field.materialKey, missing: z.boolean(), at: field.instant }),
    response: ok,
  },

  'POST /entitlement/verify': {
    summary: 'Verify a signed App Store transaction',
    body: z.object({ signedTransaction: field.token(20_000) }),
    response: Entitlement,
  },
  'POST /app-store/notifications': {
    summary: 'App Store Server Notifications V2',
    access: 'open',
    body: z.object({ signedPayload: field.token(60_000) }),
    response: ok,
  },

  'POST /family/invites': {
    summary: 'A one-time code for another adult, good for 48 hours',
    access: 'owner',
    response: z.object({ code: z.string() }),
  },
  'POST /family/join': {
    summary: 'Join a family with its code',
    body: z.object({ code: z.string().min(1).max(100) }),
    response: Me,
  },
  'DELETE /family/adults/:id': {
    summary: "Remove an adult (the owner may), or leave (with the caller's own id)",
    params,
    response: Me,
  },
} as const satisfies Record<string, Endpoint>;

export type Route = keyof typeof endpoints;
type Parts<R extends Route> = Pick<
  (typeof endpoints)[R],
  keyof (typeof endpoints)[R] & ('params' | 'query' | 'body')
>;

export type RequestOf<R extends Route> = { [Part in keyof Parts<R>]: z.output<Parts<R>[Part]> };
export type BodyOf<R extends Route> = RequestOf<R> extends { body: infer Body } ? Body : never;
export type ResponseOf<R extends Route> = z.output<(typeof endpoints)[R]['response']>;

export const splitRoute = (route: Route) => route.split(' ') as [method: string, path: string];
