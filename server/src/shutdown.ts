import type { RunningServer } from './server';

/** Finishes in-flight requests and jobs on SIGINT or SIGTERM, then exits. */
export function stopOnSignals(server: RunningServer): void {
  const { logger } = server.context;
  let stopping: Promise<void> | undefined;

  function handleSignal(signal: NodeJS.Signals): void {
    logger.info({ signal }, 'Stopping');
    stopping ??= server.stop().then(() => process.exit(0));
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
  // pg-boss does not await the query that completes a job, which rejects while PostgreSQL is down.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
}
