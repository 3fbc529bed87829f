import { getErrorMessage } from '@/i18n/error-message';
import { ApiError } from '@/lib/api-error';

/** Refusals that concern one field, and so are shown beside it instead of above the button. */
const FIELD_ERROR_CODES = ['email_taken', 'incorrect_password', 'invalid_reset_code'];

export function isFieldError(error: Error | null): boolean {
  return error instanceof ApiError && FIELD_ERROR_CODES.includes(error.code ?? '');
}

export function getFieldError(error: Error | null): string | null {
  return isFieldError(error) ? getErrorMessage(error) : null;
}
