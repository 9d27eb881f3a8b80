import { ApiError } from '@daily-play/domain/api/errors';
import type { Locale } from '@daily-play/domain/locales';
import { pickSwap, SWAP_LIMIT } from '@daily-play/domain/plan';
import type { Catalogue } from '../catalogue/catalogue';
import type { Db } from '../db/connection';
import { notFound } from '../http/errors';
import type { Caller } from '../http/router';
import { activityIdsOf, changeDay, newItem, planningFor, presentItem, swapsLeft, type Day } from './day';
import { getItem, insertItem, retireItem } from './queries';

export async function swapItem(
  db: Db,
  catalogue: Catalogue,
  caller: Caller,
  itemId: string,
  locale?: Locale,
) {
  const { childId, date } = await getItem(db, caller.userId, itemId);
  if (date !== caller.today) throw new ApiError('day_closed', "Only today's games can be swapped.");

  return changeDay(db, caller, childId, async (tx, day) => {
    const replacement = await replacementOf(tx, catalogue, day, itemId);
    const presented = replacement && presentItem(replacement, catalogue.in(locale ?? day.locale), day);
    if (!presented) throw new ApiError('no_alternative', 'There is no other game of this area for this age.');
    return presented;
  });
}

async function replacementOf(tx: Db, catalogue: Catalogue, day: Day, itemId: string) {
  const item = day.items.find(({ id }) => id === itemId);
  if (!item) throw notFound('plan item');
  if (item.status === 'done') throw new ApiError('not_pending', 'A game that is done cannot be swapped.');
  // A retry after a lost reply costs nothing.
  if (item.status !== 'pending') return day.items.find(({ id }) => id === item.replacedBy);
  if (swapsLeft(day.items) === 0) throw new ApiError('swap_limit', `A plan allows ${SWAP_LIMIT} swaps.`);

  const area = catalogue.in('en').activity(item.activityId, day.tier)?.area;
  const pick = area && pickSwap(planningFor(day, catalogue), area, activityIdsOf(day.items));
  if (!pick) return undefined;
  const replacement = newItem(pick, item.position);
  await retireItem(tx, item.id, 'swapped', replacement.id);
  await insertItem(tx, day, replacement);
  return replacement;
}
