export interface Clock {
  now(): Date;
}

/** Rejects with `unauthorized` for a bad token, and with `unavailable` if the issuer's keys cannot be had. */
export type IdentityVerifier = (
  identityToken: string,
  now: Date,
) => Promise<{ subject: string; email: string | null; nonce: string }>;

export interface StoreTransaction {
  environment: string;
  transactionId: string;
  originalTransactionId: string;
  productId: string;
  expiresAt: Date;
  revokedAt: Date | null;
  signedAt: Date;
  /** The id of the user who was signed in at the purchase. */
  buyerId: string | null;
}

export interface StoreRenewal {
  graceUntil: Date | null;
  signedAt: Date;
}

/** Rejects with `invalid` for anything that the App Store did not sign for this app. */
export interface PurchaseVerifier {
  transaction(signed: string): Promise<StoreTransaction>;
  /** Null for a notification that is about no transaction, such as a test. */
  notification(
    signed: string,
  ): Promise<{ transaction: StoreTransaction; renewal: StoreRenewal | null } | null>;
}

export interface TokenRevoker {
  /** Trades a sign-in's one-time code for the token that deletion later revokes. */
  exchange(authorizationCode: string): Promise<string>;
  revoke(token: string): Promise<void>;
}

export interface Ports {
  clock: Clock;
  verifyIdentity: IdentityVerifier;
  purchases: PurchaseVerifier;
  revoker: TokenRevoker;
}
