import type { Routing } from 'express-zod-api';

import { accountRoutes } from './accounts/routes';
import { activityRoutes } from './activities/routes';
import { aboutRoutes } from './about/routes';
import { authRoutes } from './auth/routes';
import { cardFileRoutes } from './card-files/routes';
import { cardRoutes } from './cards/routes';
import { chatRoutes } from './chat/routes';
import { deckRoutes } from './decks/routes';
import { groupRoutes } from './groups/routes';
import { healthRoutes } from './http/health';
import { liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { peopleRoutes } from './people/routes';
import { reviewRoutes } from './reviews/routes';
import { sourceRoutes } from './sources/routes';
import { userRoutes } from './users/routes';

export const routing: Routing = {
  // Express tries the routes in order, and syncing is the most frequent request.
  ...reviewRoutes,
  ...healthRoutes,
  ...aboutRoutes,
  ...authRoutes,
  ...userRoutes,
  ...accountRoutes,
  ...deckRoutes,
  ...cardRoutes,
  ...mediaRoutes,
  ...sourceRoutes,
  ...peopleRoutes,
  ...moderationRoutes,
  ...activityRoutes,
  ...cardFileRoutes,
  ...groupRoutes,
  ...chatRoutes,
  ...liveRoutes,
};
