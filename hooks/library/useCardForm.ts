import { zodResolver } from '@hookform/resolvers/zod';
import { cardContentSchema, type CardContent } from '@riffle/domain';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';

import { clearHiddenFields } from '@/lib/card-draft';

export type CardForm = UseFormReturn<CardContent>;

const resolveCardContent = zodResolver(cardContentSchema) as Resolver<CardContent>;

/** A form that validates with the schema that the server uses. */
export function useCardForm(initialDraft: CardContent): CardForm {
  return useForm<CardContent>({
    defaultValues: initialDraft,
    resolver: (draft, context, options) =>
      resolveCardContent(clearHiddenFields(draft), context, options),
  });
}
