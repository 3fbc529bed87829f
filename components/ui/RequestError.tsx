import type { ReactElement } from 'react';

import { getErrorMessage } from '@/i18n/error-message';

import { FieldError } from './FieldError';

/** Shows why a form's request failed, if it did. */
export function RequestError({ error }: { error: Error | null }): ReactElement {
  return <FieldError message={error && getErrorMessage(error)} />;
}
