import type { Adapters } from './adapters';
import type { Config } from './config';
import type { Database } from './database/client';
import type { JobQueue } from './jobs/job-queue';

/** What route handlers and job handlers receive. */
export interface ServerContext extends Adapters {
  config: Config;
  database: Database;
  jobs: JobQueue;
}
