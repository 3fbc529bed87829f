import type { ReactNode } from 'react';

import type { CardPage, CardResponse } from '@/services/feed/feed-page';

/** The props of the component of each card type. */
export interface StudyCardProps {
  page: CardPage;
  color: string;
  isCurrent: boolean;
  header: ReactNode;
  /** Null until the card is answered. */
  feedback: ReactNode;
  onRespond: (response: CardResponse) => void;
}
