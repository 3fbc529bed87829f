import { subDays, subHours } from 'date-fns';

import { deleteOrphanedConversations } from '../chat/conversations';
import type { JobHandler } from '../jobs/job';
import { deleteEndedLiveSessions } from '../live/queries';
import { pruneEvents } from './event-log';

const EVENT_RETENTION_HOURS = 1;
const LIVE_SESSION_RETENTION_DAYS = 7;

export const realtimePruneHandler: JobHandler = {
  job: { name: 'prune-realtime', expireInSeconds: 300, retryLimit: 0 },
  cron: '*/10 * * * *',
  async handleJob({ database, getNow }) {
    await pruneEvents(database, subHours(getNow(), EVENT_RETENTION_HOURS));
    await deleteEndedLiveSessions(database, subDays(getNow(), LIVE_SESSION_RETENTION_DAYS));
    await deleteOrphanedConversations(database);
  },
};
