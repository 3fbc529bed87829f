import type { Request } from 'express';

import type { ServerContext } from '../context';

export function getServerContext(request: Request): ServerContext {
  return request.app.locals.context as ServerContext;
}
