export const ERROR_STATUS = {
  invalid: 400,
  wrong_date: 400,
  unauthorized: 401,
  premium_required: 402,
  owner_only: 403,
  not_found: 404,
  child_limit: 409,
  choose_child: 409,
  nothing_to_choose: 409,
  archived: 409,
  day_closed: 409,
  not_pending: 409,
  swap_limit: 409,
  no_alternative: 409,
  purchase_in_use: 409,
  has_children: 409,
  in_family: 409,
  family_full: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** An answer of our own server. It is thrown there, and again by the app's client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    details: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.code = code;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const isApiError = (error: unknown, ...codes: ErrorCode[]) =>
  error instanceof ApiError && codes.includes(error.code);
