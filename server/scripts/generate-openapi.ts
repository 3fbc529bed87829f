import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/http/openapi';

await writeFile('openapi.json', `${createOpenApiDocument().getSpecAsJson(undefined, 2)}\n`);
