import type { CommonConfig } from 'express-zod-api';

export const ROUTING_CONFIG: CommonConfig = {
  cors: false,
  startupLogo: false,
  accessLogger: null,
  methodLikeRouteBehavior: 'path',
  wrongMethodBehavior: 404,
  inputSources: { delete: ['body', 'params'] },
};
