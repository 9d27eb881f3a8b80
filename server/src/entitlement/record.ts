import { ApiError } from '@daily-play/domain/api/errors';
import { isProductId } from '@daily-play/domain/entitlement';
import { lockUsers } from '../account/queries';
import type { Db } from '../db/connection';
import { invalid } from '../http/errors';
import type { StoreRenewal, StoreTransaction } from '../ports';
import {
  claimSubscription,
  ownerOf,
  recomputeEntitlement,
  saveRefund,
  saveRenewal,
  saveTransaction,
} from './queries';

interface Purchase {
  transaction: StoreTransaction;
  renewal?: StoreRenewal | null;
}

/** Stores what the App Store signed as this user's. Copies may come in any order, any number of times. */
export async function recordPurchase(db: Db, userId: string, { transaction, renewal }: Purchase, now: Date) {
  const { productId } = transaction;
  if (!isProductId(productId))
    throw invalid('signedTransaction', 'is for a product that this app does not sell');

  await db.transaction().execute(async (tx) => {
    await lockUsers(tx, userId);
    await claimSubscription(tx, transaction, (await ownerOf(tx, transaction)) ?? userId);
    // Read again, since a simultaneous claim may have won.
    if ((await ownerOf(tx, transaction)) !== userId)
      throw new ApiError('purchase_in_use', 'This subscription belongs to another account.');
    if (transaction.revokedAt) await saveRefund(tx, transaction);
    await saveTransaction(tx, transaction, productId);
    if (renewal) await saveRenewal(tx, transaction, renewal);
    await recomputeEntitlement(tx, userId, now);
  });
}

/** Every kind of notification carries the transaction as it now stands, so its type decides nothing. */
export async function recordNotification(db: Db, purchase: Purchase, now: Date) {
  const { transaction } = purchase;
  if (!isProductId(transaction.productId)) return;
  const owner = await ownerOf(db, transaction);
  if (owner) await recordPurchase(db, owner, purchase, now);
  else if (transaction.revokedAt) await saveRefund(db, transaction);
}
