import { millisecondsInHour } from 'date-fns/constants';

export const PRODUCT_IDS = ['premium.monthly', 'premium.yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];
export type Tier = 'free' | 'premium';

const OFFLINE_TRUST_MS = 72 * millisecondsInHour;

export const isProductId = (id: string): id is ProductId => PRODUCT_IDS.some((known) => known === id);

/** One paid period of a subscription. Instants are milliseconds. */
export interface PaidPeriod {
  subscription: string;
  productId: ProductId;
  expiresAt: number;
  refunded: boolean;
  /** The end of the subscription's billing grace. It extends the latest period only. */
  graceUntil: number | null;
}

/** The period that keeps a user premium for longest, or null if none was paid for. */
export function longestAccess(periods: readonly PaidPeriod[]) {
  const extended = new Set<string>();
  let best: { productId: ProductId; until: number } | null = null;
  for (const period of [...periods].sort((a, b) => b.expiresAt - a.expiresAt)) {
    const grace = extended.has(period.subscription) ? null : period.graceUntil;
    extended.add(period.subscription);
    const until = Math.max(period.expiresAt, grace ?? 0);
    if (!period.refunded && until > (best?.until ?? 0)) best = { productId: period.productId, until };
  }
  return best;
}

export const tierAt = (premiumUntil: Date | null, now: Date): Tier =>
  premiumUntil !== null && premiumUntil > now ? 'premium' : 'free';

/** The device keeps the server's last answer for 72 hours, then falls back to free. */
export const tierOnDevice = (known: { tier: Tier; lastVerifiedAt: string }, now: Date): Tier =>
  now.getTime() - Date.parse(known.lastVerifiedAt) <= OFFLINE_TRUST_MS ? known.tier : 'free';
