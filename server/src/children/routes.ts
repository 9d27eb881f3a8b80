import { birthDateProblem, isDueDateTooLate, type Birth } from '@daily-play/domain/age';
import { ApiError } from '@daily-play/domain/api/errors';
import type { LocalDate } from '@daily-play/domain/dates';
import { CHILD_LIMIT, mustChooseChild } from '@daily-play/domain/family';
import { getAccount, lockUsers, requireOwner, type Account } from '../account/queries';
import type { Db } from '../db/connection';
import { invalid } from '../http/errors';
import { OK, type Caller, type Router } from '../http/router';
import type { Services } from '../services';
import {
  archiveOthers,
  childAddedBy,
  childrenOf,
  deleteChild,
  getChild,
  insertChild,
  updateChild,
} from './queries';

const BIRTH_DATE_CAUSES = { future: "can't be in the future", tooOld: "can't be more than 6 years ago" };

function checkBirth(birth: Birth, today: LocalDate, before?: Birth) {
  const problem = birth.birthDate === before?.birthDate ? null : birthDateProblem(birth.birthDate, today);
  if (problem) throw invalid('birthDate', BIRTH_DATE_CAUSES[problem]);
  if (isDueDateTooLate(birth)) throw invalid('dueDate', "can't be more than 18 weeks after the birth");
}

function checkRoomForOneMore({ tier, activeChildIds }: Account) {
  if (activeChildIds.length < CHILD_LIMIT[tier]) return;
  throw tier === 'free'
    ? new ApiError('premium_required', 'More than one child needs Premium.')
    : new ApiError('child_limit', `A family can have ${CHILD_LIMIT.premium} children at most.`);
}

export function childRoutes(router: Router, { db }: Services) {
  /** One change to a family at a time, each on a fresh count, so that the limits hold under concurrent requests. */
  const inTurn = <T>(caller: Caller, change: (tx: Db, account: Account) => Promise<T>) =>
    db.transaction().execute(async (tx) => {
      await lockUsers(tx, caller.userId);
      const account = await getAccount(tx, caller);
      requireOwner(account);
      return change(tx, account);
    });

  router.signedIn('GET /children', async ({ userId }) => ({
    children: await childrenOf(db, userId).execute(),
  }));

  router.signedIn('POST /children', (call) => {
    const child = { ...call.body, dueDate: call.body.dueDate ?? null };
    checkBirth(child, call.today);
    return inTurn(call, async (tx, account) => {
      const added = child.requestKey && (await childAddedBy(tx, call.userId, child.requestKey));
      if (added) return updateChild(tx, added.id, child);
      checkRoomForOneMore(account);
      return insertChild(tx, { ...child, userId: call.userId, createdAt: call.now });
    });
  });

  router.signedIn('PATCH /children/:id', (call) =>
    inTurn(call, async (tx) => {
      const { id, ...before } = await getChild(tx, call.userId, call.params.id);
      const after = { ...before, ...call.body };
      checkBirth(after, call.today, before);
      return updateChild(tx, id, after);
    }),
  );

  router.signedIn('DELETE /children/:id', async ({ userId, params }) => {
    const { id } = await getChild(db, userId, params.id);
    await deleteChild(db, id);
    return OK;
  });

  router.signedIn('POST /children/:id/keep', (call) =>
    inTurn(call, async (tx, account) => {
      const { id } = await getChild(tx, call.userId, call.params.id);
      if (!mustChooseChild(account.tier, account.activeChildIds.length)) {
        throw new ApiError('nothing_to_choose', 'Every active child can stay.');
      }
      await archiveOthers(tx, call.userId, id);
      return { children: await childrenOf(tx, call.userId).execute() };
    }),
  );

  router.signedIn('POST /children/:id/restore', (call) =>
    inTurn(call, async (tx, account) => {
      const child = await getChild(tx, call.userId, call.params.id);
      if (!child.archived) return child;
      checkRoomForOneMore(account);
      return updateChild(tx, child.id, { archived: false });
    }),
  );
}
