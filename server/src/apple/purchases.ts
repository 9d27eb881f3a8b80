import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import * as z from 'zod';
import { ApiError } from '@daily-play/domain/api/errors';
import { token, uuid } from '@daily-play/domain/api/fields';
import { invalid } from '../http/errors';
import { parse } from '../http/input';
import type { PurchaseVerifier } from '../ports';

interface Trust {
  roots: Buffer[];
  /** Whether to ask Apple if a certificate was revoked. */
  onlineChecks: boolean;
  bundleId: string;
  appId: number;
}

const instant = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((ms) => new Date(ms));

// The library types every field as optional and checks none of these.
const Transaction = z
  .object({
    environment: z.string(),
    transactionId: token(200),
    originalTransactionId: token(200),
    productId: z.string(),
    expiresDate: instant,
    revocationDate: instant.optional(),
    signedDate: instant,
    appAccountToken: uuid.nullable().catch(null),
  })
  .transform(({ expiresDate, revocationDate, signedDate, appAccountToken, ...ids }) => ({
    ...ids,
    expiresAt: expiresDate,
    revokedAt: revocationDate ?? null,
    signedAt: signedDate,
    buyerId: appAccountToken,
  }));

const Renewal = z
  .object({ gracePeriodExpiresDate: instant.optional(), signedDate: instant })
  .transform((renewal) => ({
    graceUntil: renewal.gracePeriodExpiresDate ?? null,
    signedAt: renewal.signedDate,
  }));

const OTHER_ENVIRONMENT = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

export function applePurchaseVerifier({ roots, onlineChecks, bundleId, appId }: Trust): PurchaseVerifier {
  // Only these two: a verifier for Xcode or LocalTesting accepts unsigned data.
  const production = new SignedDataVerifier(roots, onlineChecks, Environment.PRODUCTION, bundleId, appId);
  const sandbox = new SignedDataVerifier(roots, onlineChecks, Environment.SANDBOX, bundleId, appId);

  /** App Review buys in the Sandbox against the live server. */
  const inEitherEnvironment = <T>(field: string, verify: (verifier: SignedDataVerifier) => Promise<T>) =>
    verify(production)
      .catch((error: unknown) => {
        if (error instanceof VerificationException && OTHER_ENVIRONMENT.includes(error.status))
          return verify(sandbox);
        throw error;
      })
      .catch((error: unknown) => {
        if (!(error instanceof VerificationException)) throw error;
        throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
          ? new ApiError('unavailable', 'Apple cannot be reached. Try again shortly.', { cause: error })
          : invalid(
              field,
              `was not signed by the App Store for this app (${VerificationStatus[error.status]})`,
            );
      });

  const readTransaction = async (verifier: SignedDataVerifier, signed: string) =>
    parse(Transaction, await verifier.verifyAndDecodeTransaction(signed), 'transaction');

  return {
    transaction: (signed) =>
      inEitherEnvironment('signedTransaction', (verifier) => readTransaction(verifier, signed)),

    notification: (signed) =>
      inEitherEnvironment('signedPayload', async (verifier) => {
        // The outer signature does not vouch for the two inner ones.
        const { signedTransactionInfo, signedRenewalInfo } =
          (await verifier.verifyAndDecodeNotification(signed)).data ?? {};
        if (!signedTransactionInfo) return null;
        return {
          transaction: await readTransaction(verifier, signedTransactionInfo),
          renewal: signedRenewalInfo
            ? parse(Renewal, await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo), 'renewal')
            : null,
        };
      }),
  };
}
