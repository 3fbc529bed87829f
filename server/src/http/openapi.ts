import { Documentation } from 'express-zod-api';

import { routing } from '../routing';
import { ROUTING_CONFIG } from './routing-config';

export function createOpenApiDocument(): Documentation {
  return new Documentation({
    routing,
    config: ROUTING_CONFIG,
    title: 'Riffle API',
    version: '1.0.0',
    serverUrl: '/',
    hasHeadMethod: false,
  });
}
