import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';

import { dropDatabase } from '../dev/databases';
import { createAdapters, type Adapters } from '../src/adapters';
import { parseConfig } from '../src/config';
import type { ServerContext } from '../src/context';
import { startServer } from '../src/server';
import { createTemporaryDatabase } from './temporary-database';

export type ApiAgent = ReturnType<typeof supertest.agent>;

export interface TestServer {
  context: ServerContext;
  url: string;
  /** Sends requests without a token. */
  api: ApiAgent;
  /** Fixes the server's clock until the current test ends; outside a test, for the whole file. */
  setNow: (now: Date | string) => void;
}

interface TestServerOptions {
  /** Settings. `SERVER_ROLE` defaults to `api`; pass `all` to run jobs. */
  environment?: NodeJS.ProcessEnv;
  adapters?: Partial<Adapters>;
  /** The database to clone. Defaults to a migrated one without rows. */
  templateUrl?: string;
}

/** Starts a server on a database of its own. Await it at the top level of a test file. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTemporaryDatabase(
    options.templateUrl ?? inject('templateDatabaseUrl'),
  );
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'riffle-media-'));
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    SERVER_ROLE: 'api',
    LOG_LEVEL: 'error',
    ...options.environment,
  });

  let fixedNow: Date | undefined;
  const server = await startServer(config, {
    ...createAdapters(config),
    getNow: () => fixedNow ?? new Date(),
    ...options.adapters,
  });

  beforeEach(({ onTestFinished }) => {
    const previousNow = fixedNow;
    onTestFinished(() => {
      fixedNow = previousNow;
    });
  });
  afterAll(async () => {
    // express-zod-api adds one listener per app and never removes it; test files share a process.
    process.removeAllListeners('deprecation');
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });

  const url = `http://127.0.0.1:${server.port}`;
  return {
    context: server.context,
    url,
    api: supertest.agent(url),
    setNow: (now) => {
      fixedNow = new Date(now);
    },
  };
}
