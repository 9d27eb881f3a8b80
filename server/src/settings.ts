import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';

const required = z.string('is missing');

function privateKeysIn(pem: string) {
  const blocks = pem.replaceAll('\\n', '\n').match(/-----BEGIN[^-]+-----[^-]+-----END[^-]+-----/g) ?? [];
  try {
    return blocks.map((block) => createPrivateKey(block));
  } catch {
    return [];
  }
}

const Settings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  TRUSTED_PROXIES: z.string().optional(),
  ACCESS_TOKEN_KEYS: required
    .transform(privateKeysIn)
    .refine(
      (keys) =>
        keys.length > 0 && keys.every((key) => (key.asymmetricKeyDetails?.modulusLength ?? 0) >= 2048),
      'must hold one or more RSA private keys of 2048 bits or more, as PEM',
    ),
  ENCRYPTION_KEY: required
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32, 'must be 32 bytes, as base64'),
  APPLE_BUNDLE_ID: required,
  APPLE_APP_ID: required.regex(/^\d+$/, "must be the app's numeric Apple ID").transform(Number),
  APPLE_TEAM_ID: required,
  APPLE_KEY_ID: required,
  APPLE_PRIVATE_KEY: required.transform((pem, context) => {
    const [key] = privateKeysIn(pem);
    if (key?.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
    context.addIssue('must be the text of the .p8 key for Sign in with Apple');
    return z.NEVER;
  }),
});

/** Throws one error that names every missing or wrong setting. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = Settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}
