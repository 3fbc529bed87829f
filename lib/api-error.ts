export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'invalid'
  | 'tooLarge'
  | 'rateLimited'
  | 'server';

interface ApiErrorDetails {
  /** The `code` field of the server's error body. */
  code?: string;
  /** Paths of the invalid fields of the request, such as `logs.3.result`. */
  fields?: string[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** Every failure of a request to the server, whether or not a response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly code?: string;
  readonly fields: string[];
  readonly retryAfterSeconds?: number;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.code = details.code;
    this.fields = details.fields ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

const ERROR_KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  429: 'rateLimited',
};

export function getApiErrorKind(status: number): ApiErrorKind {
  return ERROR_KINDS_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'invalid');
}

/** Returns whether `error` is an `ApiError` of one of `kinds`. */
export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && kinds.includes(error.kind);
}

/** Returns whether the server denied access to a resource or no longer has it. */
export function isRefusal(error: unknown): boolean {
  return isApiError(error, 'forbidden', 'notFound');
}
