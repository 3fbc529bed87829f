import type { Documentation } from 'express-zod-api';
import { z } from 'zod';

import { clientFrameSchema, serverFrameSchema } from './schemas';

type ComponentSchema = Parameters<Documentation['addSchema']>[1];

/** Adds the WebSocket frames to `document` as components, from which the app's types derive. */
export function addRealtimeSchemas(document: Documentation): void {
  const { $defs = {} } = z.toJSONSchema(z.tuple([clientFrameSchema, serverFrameSchema]));
  const components = JSON.parse(
    JSON.stringify($defs).replaceAll('#/$defs/', '#/components/schemas/'),
  ) as Record<string, ComponentSchema>;
  for (const [name, schema] of Object.entries(components)) {
    if (!document.rootDoc.components?.schemas?.[name]) document.addSchema(name, schema);
  }
}
