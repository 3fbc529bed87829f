import cors from 'cors';

import { createAdapters } from '../src/adapters';
import { migrateDatabase } from '../src/database/migrate';
import { warmUpGenerator } from '../src/generation/warm-up';
import { startServer } from '../src/server';
import { stopOnSignals } from '../src/shutdown';
import { startAccountStandIns } from './account-stand-ins';
import { selectContentProcessor, serveSamples, trustSamplePages } from './content';
import { createDatabase } from './databases';
import { describeDemoLogins, loadDemoData } from './demo/load-demo-data';
import { loadDevConfig } from './environment';

const config = trustSamplePages(loadDevConfig({ LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' }));

await createDatabase(config.DATABASE_URL).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await migrateDatabase(config.DATABASE_URL);
await loadDemoData(config.DATABASE_URL, new Date());

// The browser preview has its own origin; a phone sends none.
const allowPreviewOrigin = cors({ exposedHeaders: '*', maxAge: 3600 });
const adapters = createAdapters(config);
const accounts = await startAccountStandIns(adapters);
const contentProcessor = selectContentProcessor(config, adapters.contentProcessor);
await warmUpGenerator(config, contentProcessor.generateCards);
const server = await startServer(config, { ...adapters, ...accounts.adapters, contentProcessor }, [
  allowPreviewOrigin,
  accounts.router,
  serveSamples,
]);
stopOnSignals(server);

console.log(`API: http://localhost:${server.port}`);
console.log(`Sample video: http://localhost:${server.port}/samples/video-with-captions.html`);
console.log(describeDemoLogins());
