import { lte } from 'drizzle-orm';

import type { JobHandler } from '../jobs/job';
import { sessions } from './tables';

export const expiredSessionHandler: JobHandler = {
  job: { name: 'delete-expired-sessions', expireInSeconds: 300, retryLimit: 0 },
  cron: '0 3 * * *',
  async handleJob({ database, getNow }) {
    await database.delete(sessions).where(lte(sessions.expiresAt, getNow()));
  },
};
