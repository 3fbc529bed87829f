import { lte } from 'drizzle-orm';

import type { JobHandler } from '../jobs/job';
import { rateLimitCounters } from '../rate-limits/tables';
import { authorizationCodes, authorizationRequests, passwordResetCodes, sessions } from './tables';

const EXPIRING_TABLES = [sessions, passwordResetCodes, authorizationRequests, authorizationCodes];

export const expiredCredentialHandler: JobHandler = {
  job: { name: 'delete-expired-credentials', expireInSeconds: 300, retryLimit: 0 },
  cron: '17 * * * *',
  async handleJob({ database, getNow }) {
    const now = getNow();
    for (const table of EXPIRING_TABLES) {
      await database.delete(table).where(lte(table.expiresAt, now));
    }
    await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expire, now.getTime()));
  },
};
