import { expiredCredentialHandler } from '../auth/expired-credentials';
import { tokenRevocationHandler } from '../auth/oauth/identities';
import { resetCodeMailHandler } from '../auth/password-reset';
import { mediaCleanupHandler } from '../media/cleanup';
import { realtimePruneHandler } from '../realtime/prune-job';
import { sourceTaskHandlers } from '../sources/tasks/job-handlers';
import type { JobHandler } from './job';

export const jobHandlers: JobHandler[] = [
  expiredCredentialHandler,
  resetCodeMailHandler,
  tokenRevocationHandler,
  realtimePruneHandler,
  mediaCleanupHandler,
  ...sourceTaskHandlers,
];
