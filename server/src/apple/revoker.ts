import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { TokenRevoker } from '../ports';
import { APPLE_ISSUER } from './identity';

interface AppleClient {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const TIMEOUT_MS = 4000;

export function appleTokenRevoker({ bundleId, teamId, keyId, privateKey }: AppleClient): TokenRevoker {
  async function post(path: string, fields: Record<string, string>) {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(APPLE_ISSUER + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok)
      throw Object.assign(new Error(`Apple refused ${path}`), { code: `HTTP_${response.status}` });
    return response;
  }

  return {
    async exchange(code) {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code });
      return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
