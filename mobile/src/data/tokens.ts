import type { Tokens } from '@daily-play/domain/api/shapes';
import type { Ports } from '../ports';

/** Leaves time for a request to reach the server over a poor signal. */
const MARGIN_SECONDS = 60;

export interface HeldTokens extends Tokens {
  /** By the device's own clock, so that one which is set wrong still counts the minutes right. */
  renewAt: number;
}

export async function saveTokens({ keychain, clock }: Ports, tokens: Tokens): Promise<HeldTokens> {
  const held = { ...tokens, renewAt: clock.now().getTime() + (tokens.expiresIn - MARGIN_SECONDS) * 1000 };
  await keychain.set(JSON.stringify(held));
  return held;
}

export const readTokens = async ({ keychain }: Ports): Promise<HeldTokens | null> =>
  JSON.parse((await keychain.get()) ?? 'null');
