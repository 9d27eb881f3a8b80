import { randomUUID } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import * as z from 'zod';
import { instant } from '@daily-play/domain/api/fields';
import type { Clock } from '@daily-play/server/ports';
import { createCertificateChain } from './certificate-chain';

export const TransactionFacts = z.object({
  productId: z.string(),
  expiresAt: instant,
  transactionId: z.string().optional(),
  originalTransactionId: z.string().optional(),
  signedAt: instant.nullish(),
  revokedAt: instant.nullish(),
  appAccountToken: z.string().optional(),
  environment: z.string().optional(),
  bundleId: z.string().optional(),
});

export const NotificationFacts = z.object({
  type: z.string(),
  transaction: TransactionFacts.optional(),
  graceUntil: instant.optional(),
});

export type StandInAppStore = Awaited<ReturnType<typeof createStandInAppStore>>;

const ms = (text: string | null | undefined) => (text ? Date.parse(text) : undefined);

/** Signs whatever it is given as the App Store does, with a certificate chain of its own. */
export async function createStandInAppStore(app: { bundleId: string; appId: number }, clock: Clock) {
  const { root, signingKey, x5c } = await createCertificateChain();
  const sign = (payload: JWTPayload, signedAt?: string | null) =>
    new SignJWT({ ...payload, signedDate: ms(signedAt) ?? clock.now().getTime() })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signingKey);

  function signTransaction(facts: z.infer<typeof TransactionFacts>) {
    const {
      transactionId = randomUUID(),
      originalTransactionId = transactionId,
      environment = 'Sandbox',
      bundleId = app.bundleId,
    } = facts;
    const { productId, appAccountToken } = facts;
    const dates = { expiresDate: ms(facts.expiresAt), revocationDate: ms(facts.revokedAt) };
    return sign(
      { transactionId, originalTransactionId, environment, bundleId, productId, appAccountToken, ...dates },
      facts.signedAt,
    );
  }

  async function signNotification({ type, transaction, graceUntil }: z.infer<typeof NotificationFacts>) {
    const environment = transaction?.environment ?? 'Sandbox';
    const data = {
      environment,
      bundleId: app.bundleId,
      appAppleId: environment === 'Production' ? app.appId : undefined,
      signedTransactionInfo: transaction && (await signTransaction(transaction)),
      signedRenewalInfo:
        transaction &&
        (await sign({ environment, gracePeriodExpiresDate: ms(graceUntil) }, transaction.signedAt)),
    };
    return sign({ notificationType: type, notificationUUID: randomUUID(), version: '2.0', data });
  }

  return { root, signTransaction, signNotification };
}
