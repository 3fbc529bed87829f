import { parseConfig } from './config';
import { connectDatabase } from './database/client';
import { jobHandlers } from './jobs/job-handlers';
import { startJobQueue } from './jobs/job-queue';
import { createLogger } from './logger';
import { runModerationCommand } from './moderation/commands';

const { DATABASE_URL } = parseConfig(process.env);
const logger = createLogger('error');
const database = connectDatabase(DATABASE_URL, logger);
// This process only enqueues jobs; the running server's worker executes them.
const jobs = await startJobQueue(DATABASE_URL, jobHandlers, logger);

try {
  console.log(await runModerationCommand({ database, jobs }, process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await jobs.stop();
  await database.$client.end();
}
