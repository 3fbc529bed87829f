import { createAdapters } from './adapters';
import { parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { startServer } from './server';
import { stopOnSignals } from './shutdown';

const config = parseConfig(process.env);
await migrateDatabase(config.DATABASE_URL);
stopOnSignals(await startServer(config, createAdapters(config)));
