import type { ReactElement } from 'react';

import { Button, RequestError } from '@/components/ui';

import { isFieldError } from './field-errors';

interface Props {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  onPress: () => void;
  variant?: 'primary' | 'danger';
}

/** A form's submit button, under the error of its last request. */
export function SubmitFooter({ mutation, ...buttonProps }: Props): ReactElement {
  return (
    <>
      <RequestError error={isFieldError(mutation.error) ? null : mutation.error} />
      <Button {...buttonProps} isBusy={mutation.isPending} />
    </>
  );
}
