import express, { type Express, type RequestHandler } from 'express';
import { attachRouting } from 'express-zod-api';
import helmet from 'helmet';

import { CALLBACK_PATH } from '../auth/oauth/authorization';
import { authenticateRequest } from '../auth/sessions';
import type { ServerContext } from '../context';
import { createMediaRouter } from '../media/routes';
import { routing } from '../routing';
import { handleExpressError, handleUnknownRoute } from './error-response';
import { getServerContext } from './request-context';
import { createRequestLogger } from './request-logger';
import { ROUTING_CONFIG } from './routing-config';

/** Paths whose JSON bodies hold a whole document or card file. */
const LARGE_BODY_PATHS = [
  '/sources',
  '/sources/:id/regenerate',
  '/card-files',
  '/card-files/preview',
];

/** Runs before a large body is parsed, so that only a signed-in caller can cause that work. */
const requireSession: RequestHandler = async (request, _response, next) => {
  await authenticateRequest(getServerContext(request), request);
  next();
};

/**
 * Without this header a phone's HTTP stack may store a response and reuse it by URL, also for the
 * next account. Routes that serve immutable files override it.
 */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(context: ServerContext, middleware: RequestHandler[]): Express {
  const app = express();
  app.locals.context = context;
  app.set('etag', false);
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);

  app.use(createRequestLogger(context.logger), ...middleware, helmet(), disableCaching);
  app.post(LARGE_BODY_PATHS, requireSession, express.json({ limit: '16mb' }));
  app.use(express.json({ limit: '1mb' }));
  app.use(CALLBACK_PATH, express.urlencoded());
  attachRouting({ ...ROUTING_CONFIG, app, logger: context.logger }, routing);
  app.use(createMediaRouter(context));
  app.use(handleUnknownRoute, handleExpressError);
  return app;
}
