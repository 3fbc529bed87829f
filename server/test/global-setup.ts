import type { TestProject } from 'vitest/node';

import { dropDatabase } from '../dev/databases';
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
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
