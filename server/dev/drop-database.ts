import { dropDatabase } from './databases';
import { loadDevConfig } from './environment';

await dropDatabase(loadDevConfig().DATABASE_URL);
