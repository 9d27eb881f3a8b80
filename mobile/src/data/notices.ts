import { ApiError, type ErrorCode } from '@daily-play/domain/api/errors';
import type english from '../i18n/catalogues/en.json';
import { OfflineError } from './client';

export type Problem = keyof (typeof english)['problem'];
export type Notify = (problem: Problem) => void;

const PROBLEMS: Partial<Record<ErrorCode, Problem>> = {
  wrong_date: 'wrongDate',
  unauthorized: 'signedOut',
  premium_required: 'premiumRequired',
  owner_only: 'ownerOnly',
  child_limit: 'childLimit',
  swap_limit: 'swapLimit',
  no_alternative: 'noAlternative',
  not_pending: 'planChanged',
  day_closed: 'planChanged',
  purchase_in_use: 'purchaseInUse',
  has_children: 'hasChildren',
  in_family: 'inFamily',
  family_full: 'familyFull',
  rate_limited: 'tooOften',
  unavailable: 'busy',
};

/** What to tell the parent about a failure. */
export function problemOf(error: unknown): Problem {
  if (error instanceof OfflineError) return 'offline';
  return (error instanceof ApiError && PROBLEMS[error.code]) || 'unknown';
}
