import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no headers, query string or body: they hold tokens, codes and search terms. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
