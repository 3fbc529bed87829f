import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, RequestError } from '@/components/ui';
import type { CardForm } from '@/hooks/library/useCardForm';

interface Props {
  form: CardForm;
  requestError: Error | null;
}

/** Says beside the Save button why nothing was saved, since an invalid field may be off screen. */
export function CardFormError({ form, requestError }: Props): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length > 0) return <FieldError message={t('library.editor.invalid')} />;
  return <RequestError error={requestError} />;
}
