import { groupBy } from '@daily-play/domain/collections';
import type { Catalogue } from '../catalogue/catalogue';
import { childrenOf } from '../children/queries';
import type { Db } from '../db/connection';
import { describeAccount, type Account } from './queries';

/** Everything stored about an account and its children, but for secrets, with titles so that a person can read it. */
export async function exportAccount(db: Db, catalogue: Catalogue, account: Account) {
  const { id: userId, locale } = account.user;
  const edition = catalogue.in(locale);
  const titled = <Row extends { activityId: number }>(rows: Row[]) =>
    rows.map((row) => ({ ...row, title: edition.activity(row.activityId, 'free')?.title }));

  async function historyOf(childId: string) {
    const plans = await db
      .selectFrom('dailyPlans')
      .select(['id', 'date', 'generatedAt'])
      .where('childId', '=', childId)
      .orderBy('date')
      .execute();
    const items = await db
      .selectFrom('planItems')
      .select(['id', 'date', 'position', 'activityId', 'skillId', 'status', 'rating', 'doneAt'])
      .where('childId', '=', childId)
      .orderBy('position')
      .execute();
    const plays = await db
      .selectFrom('plays')
      .select(['date', 'activityId', 'rating', 'writtenAt as doneAt'])
      .where((where) => where.and({ childId, done: true }))
      .orderBy('date')
      .execute();
    const ticks = await db
      .selectFrom('skillTicks')
      .select(['skillId', 'tickedAt'])
      .where('childId', '=', childId)
      .where('tickedAt', 'is not', null)
      .orderBy('tickedAt')
      .execute();
    const favourites = await db
      .selectFrom('favourites')
      .select('activityId')
      .where((where) => where.and({ childId, favourite: true }))
      .execute();
    const itemsByDate = groupBy(titled(items), (item) => item.date);
    return {
      plans: plans.map((plan) => ({ ...plan, items: itemsByDate.get(plan.date) ?? [] })),
      plays: titled(plays),
      skillTicks: ticks.map((tick) => ({ ...tick, label: edition.skills.get(tick.skillId)?.label })),
      favourites: titled(favourites),
    };
  }

  const children = [];
  for (const child of await childrenOf(db, userId).select('createdAt').execute()) {
    children.push({ ...child, ...(await historyOf(child.id)) });
  }
  const { user, entitlement, family, missingMaterials } = await describeAccount(db, account);
  const identity = await db
    .selectFrom('users')
    .select(['authSubject', 'createdAt', 'joinedAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
  const purchases = await db
    .selectFrom('purchases')
    .select([
      'environment',
      'transactionId',
      'originalTransactionId',
      'productId',
      'expiresAt',
      'graceUntil',
      'refunded',
    ])
    .where('userId', '=', userId)
    .execute();
  return { user: { ...user, ...identity }, entitlement, purchases, family, missingMaterials, children };
}
