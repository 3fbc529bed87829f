import { expiredSessionHandler } from '../auth/expired-sessions';
import type { JobHandler } from './job';

export const jobHandlers: JobHandler[] = [expiredSessionHandler];
