import { Documentation } from 'express-zod-api';

import { addMediaPaths } from '../media/openapi-paths';
import { addRealtimeSchemas } from '../realtime/openapi';
import { routing } from '../routing';
import { ROUTING_CONFIG } from './routing-config';

export function createOpenApiDocument(): Documentation {
  const document = new Documentation({
    routing,
    config: ROUTING_CONFIG,
    title: 'Riffle API',
    version: '1.2.0',
    serverUrl: '/',
    hasHeadMethod: false,
  });
  addRealtimeSchemas(document);
  addMediaPaths(document);
  return document;
}
