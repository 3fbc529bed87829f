import type { ReactElement } from 'react';

import { FieldError } from '@/components/ui';
import { getErrorMessage } from '@/i18n/error-message';

/** Shows why a form's request failed, if it did. */
export function RequestError({ error }: { error: Error | null }): ReactElement {
  return <FieldError message={error && getErrorMessage(error)} />;
}
