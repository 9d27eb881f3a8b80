import type { Insertable, Updateable } from 'kysely';
import type { Db } from '../db/connection';
import type { Tables } from '../db/tables';
import { notFound } from '../http/errors';

const CHILD = ['id', 'name', 'birthDate', 'dueDate', 'avatarColor', 'archived'] as const;

export const childrenOf = (db: Db, adultId: string) =>
  db.selectFrom('reachableChildren').select(CHILD).where('adultId', '=', adultId).orderBy('addedOrder');

/** Another family's child is the same as one that does not exist. */
export const getChild = (db: Db, adultId: string, id: string) =>
  childrenOf(db, adultId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('child'));

export const childAddedBy = (db: Db, userId: string, requestKey: string) =>
  db
    .selectFrom('children')
    .select('id')
    .where((where) => where.and({ userId, requestKey }))
    .executeTakeFirst();

export const insertChild = (db: Db, child: Insertable<Tables['children']>) =>
  db.insertInto('children').values(child).returning(CHILD).executeTakeFirstOrThrow();

export const updateChild = (db: Db, id: string, changes: Updateable<Tables['children']>) =>
  db
    .updateTable('children')
    .set(changes)
    .where('id', '=', id)
    .returning(CHILD)
    .executeTakeFirstOrThrow(() => notFound('child'));

export const deleteChild = (db: Db, id: string) => db.deleteFrom('children').where('id', '=', id).execute();

export const archiveOthers = (db: Db, ownerId: string, keptId: string) =>
  db
    .updateTable('children')
    .set((child) => ({ archived: child('id', '<>', keptId).$castTo<boolean>() }))
    .where('userId', '=', ownerId)
    .execute();
