import { parseConfig } from './config';
import { migrateDatabase } from './database/migrate';

await migrateDatabase(parseConfig(process.env).DATABASE_URL);
console.log('The database is up to date.');
