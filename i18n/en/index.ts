import { achievementsMessages } from './achievements';
import { appMessages } from './app';
import { authMessages } from './auth';
import { chatMessages } from './chat';
import { commonMessages } from './common';
import { feedMessages } from './feed';
import { groupsMessages } from './groups';
import { importMessages } from './import';
import { libraryMessages } from './library';
import { liveMessages } from './live';
import { peopleMessages } from './people';
import { profileMessages } from './profile';
import { progressMessages } from './progress';
import { settingsMessages } from './settings';

export const en = {
  achievements: achievementsMessages,
  app: appMessages,
  auth: authMessages,
  chat: chatMessages,
  common: commonMessages,
  feed: feedMessages,
  groups: groupsMessages,
  import: importMessages,
  library: libraryMessages,
  live: liveMessages,
  people: peopleMessages,
  profile: profileMessages,
  progress: progressMessages,
  settings: settingsMessages,
} as const;

/** The user's wording for the API's error codes, collected from the `errors` blocks of the areas. */
export const errorMessagesByCode = {
  ...authMessages.errors,
  ...chatMessages.errors,
  ...groupsMessages.errors,
  ...importMessages.errors,
  ...libraryMessages.errors,
  ...liveMessages.errors,
  ...peopleMessages.errors,
  ...settingsMessages.errors,
} as const;
