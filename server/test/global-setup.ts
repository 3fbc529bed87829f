import type { TestProject } from 'vitest/node';

import { dropDatabase } from '../dev/databases';
import { jobHandlers } from '../src/jobs/job-handlers';
import { startJobQueue } from '../src/jobs/job-queue';
import { createLogger } from '../src/logger';
import { createTemporaryDatabase } from './temporary-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const databaseUrl = await createTemporaryDatabase();
  // Starting the queue creates its tables, which each test server would otherwise do again.
  const jobs = await startJobQueue(databaseUrl, jobHandlers, createLogger('error'));
  await jobs.stop();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
