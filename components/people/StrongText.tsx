import type { ReactElement } from 'react';

import { Strong } from '@/components/ui';

/** A `Trans` component for a user's own text. As a prop, the text is never parsed as markup. */
export function StrongText({ text }: { text: string }): ReactElement {
  return <Strong>{text}</Strong>;
}
