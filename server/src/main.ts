import { createAdapters } from './adapters';
import { parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { warmUpGenerator } from './generation/warm-up';
import { startServer } from './server';
import { stopOnSignals } from './shutdown';

const config = parseConfig(process.env);
const adapters = createAdapters(config);
await Promise.all([
  migrateDatabase(config.DATABASE_URL),
  warmUpGenerator(config, adapters.contentProcessor.generateCards),
]);
stopOnSignals(await startServer(config, adapters));
