import { longestAccess, tierAt, type ProductId } from '@daily-play/domain/entitlement';
import type { Db } from '../db/connection';
import type { StoreRenewal, StoreTransaction } from '../ports';

const subscriptionKey = ({ environment, originalTransactionId }: StoreTransaction) => ({
  environment,
  originalTransactionId,
});

/** Who holds the subscription; or else who bought it, as long as that account exists. */
export async function ownerOf(db: Db, transaction: StoreTransaction) {
  const held = await db
    .selectFrom('subscriptions')
    .select('userId')
    .where((where) => where.and(subscriptionKey(transaction)))
    .executeTakeFirst();
  if (held || !transaction.buyerId) return held?.userId;
  return (await db.selectFrom('users').select('id').where('id', '=', transaction.buyerId).executeTakeFirst())
    ?.id;
}

export const claimSubscription = (db: Db, transaction: StoreTransaction, userId: string) =>
  db
    .insertInto('subscriptions')
    .values({ ...subscriptionKey(transaction), userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const saveRefund = (db: Db, { environment, transactionId, signedAt }: StoreTransaction) =>
  db
    .insertInto('refunds')
    .values({ environment, transactionId, signedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['environment', 'transactionId'])
        .doUpdateSet({ signedAt })
        .where('refunds.signedAt', '<', signedAt),
    )
    .execute();

/** Of several copies of one transaction, the one that was signed last stands. */
export function saveTransaction(db: Db, transaction: StoreTransaction, productId: ProductId) {
  const { transactionId, expiresAt, signedAt } = transaction;
  return db
    .insertInto('storeTransactions')
    .values({ ...subscriptionKey(transaction), transactionId, productId, expiresAt, signedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['environment', 'transactionId'])
        .doUpdateSet({ productId, expiresAt, signedAt })
        .where('storeTransactions.signedAt', '<=', signedAt),
    )
    .execute();
}

export const saveRenewal = (db: Db, transaction: StoreTransaction, { graceUntil, signedAt }: StoreRenewal) =>
  db
    .updateTable('subscriptions')
    .set({ graceUntil, renewalSignedAt: signedAt })
    .where((where) => where.and(subscriptionKey(transaction)))
    .where((where) => where('renewalSignedAt', 'is', null).or('renewalSignedAt', '<=', signedAt))
    .execute();

export async function recomputeEntitlement(db: Db, userId: string, now: Date) {
  const purchases = await db.selectFrom('purchases').selectAll().where('userId', '=', userId).execute();
  const access = longestAccess(
    purchases.map(({ environment, originalTransactionId, productId, expiresAt, refunded, graceUntil }) => ({
      subscription: `${environment} ${originalTransactionId}`,
      productId,
      expiresAt: expiresAt.getTime(),
      refunded,
      graceUntil: graceUntil?.getTime() ?? null,
    })),
  );
  const expiresAt = access && new Date(access.until);
  const entitlement = {
    tier: tierAt(expiresAt, now),
    productId: access?.productId ?? null,
    expiresAt,
    lastVerifiedAt: now,
  };
  await db
    .insertInto('entitlements')
    .values({ userId, ...entitlement })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(entitlement))
    .execute();
}
