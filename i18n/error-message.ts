import { ApiError } from '@/lib/api-error';

import { i18n } from '.';

const SECONDS_PER_MINUTE = 60;

function getRetryMessage(retryAfterSeconds: number): string {
  return retryAfterSeconds < SECONDS_PER_MINUTE
    ? i18n.t('app.retryInSeconds', { count: retryAfterSeconds })
    : i18n.t('app.retryInMinutes', { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
}

/** Returns the user's wording for `error`: that of its `code` if there is one, else of its `kind`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('app.failures.unknown');
  if (error.retryAfterSeconds) return getRetryMessage(error.retryAfterSeconds);

  const kindMessage = i18n.t(`app.failures.${error.kind}`);
  return error.code ? i18n.t(error.code, { ns: 'errors', defaultValue: kindMessage }) : kindMessage;
}
