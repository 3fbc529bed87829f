import type { RequestHandler } from 'express';

import type { Adapters } from './adapters';
import type { Config } from './config';
import type { ServerContext } from './context';
import { connectDatabase } from './database/client';
import { stopThreadPools } from './extraction/threads/thread-pools';
import { createApp } from './http/app';
import { startHttpServer, type RunningHttpServer } from './http/http-server';
import { createMessageClasses } from './http/message-classes';
import { jobHandlers } from './jobs/job-handlers';
import { startJobQueue } from './jobs/job-queue';
import { startRealtimeServer } from './realtime/realtime-server';

export interface RunningServer {
  context: ServerContext;
  /** Undefined when `SERVER_ROLE` is `worker`. */
  port: number | undefined;
  stop: () => Promise<void>;
}

function startApi(
  context: ServerContext,
  middleware: RequestHandler[],
): Promise<RunningHttpServer> {
  const { PORT, HOST } = context.config;
  const app = createApp(context, middleware);
  return startHttpServer(app, PORT, { host: HOST, ...createMessageClasses(app) });
}

/** Starts the API, the worker or both. `middleware` runs before the API's own. */
export async function startServer(
  config: Config,
  adapters: Adapters,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const database = connectDatabase(config.DATABASE_URL, adapters.logger);
  const jobs = await startJobQueue(config.DATABASE_URL, jobHandlers, adapters.logger);
  const context: ServerContext = { ...adapters, config, database, jobs };

  if (config.SERVER_ROLE !== 'api') await jobs.startWorkers(context);
  const api = config.SERVER_ROLE === 'worker' ? undefined : await startApi(context, middleware);
  const realtime = api && (await startRealtimeServer(context, api.httpServer));
  context.logger.info({ role: config.SERVER_ROLE, port: api?.port }, 'Started');

  async function stopServer(): Promise<void> {
    await realtime?.stop();
    await api?.stop();
    await jobs.stop();
    await stopThreadPools(adapters.threadPools);
    await database.$client.end();
  }

  return { context, port: api?.port, stop: stopServer };
}
