import { expiredSessionHandler } from '../auth/expired-sessions';
import { realtimePruneHandler } from '../realtime/prune-job';
import type { JobHandler } from './job';

export const jobHandlers: JobHandler[] = [expiredSessionHandler, realtimePruneHandler];
