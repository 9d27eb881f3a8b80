import type { Tier } from './entitlement';

export const CHILD_LIMIT: Record<Tier, number> = { free: 1, premium: 6 };
export const OTHER_ADULT_LIMIT = 3;
export const INVITE_HOURS = 48;
export const NAME_LIMIT = 30;

export const AVATAR_COLORS = {
  rose: '#FCE0E4',
  peach: '#FDE7D3',
  yellow: '#FBEFC6',
  green: '#DDF1DC',
  blue: '#DCEBFB',
  violet: '#E8E2FA',
} as const;

export const mustChooseChild = (tier: Tier, activeChildren: number) => activeChildren > CHILD_LIMIT[tier];

export function nameProblem(name: string) {
  const trimmed = name.trim();
  if (trimmed === '') return 'empty';
  if ([...trimmed].length > NAME_LIMIT) return 'tooLong';
  return /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u.test(trimmed) ? 'control' : null;
}
