import type { NextFunction, Request, Response } from 'express';
import { InputValidationError } from 'express-zod-api';
import createHttpError from 'http-errors';
import type { ZodError } from 'zod';

import { isDataException, isForeignKeyViolation } from '../database/errors';
import { ApiError, RateLimitError, STATUS_BY_ERROR_CODE, type ErrorBody } from './api-error';
import { getServerContext } from './request-context';

const MAX_REPORTED_ISSUE_COUNT = 20;

function describeInvalidInput(error: ZodError): ErrorBody {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  return {
    code: 'invalid_input',
    message: issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
    fields: issues.map((issue) => issue.path.join('.')),
  };
}

function describeError(error: unknown): ErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, fields: error.fields };
  }
  if (error instanceof InputValidationError) return describeInvalidInput(error.cause);
  if (createHttpError.isHttpError(error) && error.status < 500) {
    return { code: error.status === 413 ? 'too_large' : 'invalid_input', message: error.message };
  }
  if (error instanceof URIError) return { code: 'invalid_input', message: error.message };
  if (isDataException(error)) {
    const message = 'A value cannot be stored: it is out of range or holds a NUL character';
    return { code: 'invalid_input', message };
  }
  if (isForeignKeyViolation(error)) {
    return { code: 'not_found', message: 'A referenced resource does not exist' };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

export function sendError(error: unknown, request: Request, response: Response): void {
  const body = describeError(error);
  if (body.code === 'internal_error') {
    getServerContext(request).logger.error({ err: error, path: request.path }, 'Request failed');
  }
  if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
  response.status(STATUS_BY_ERROR_CODE[body.code]).json(body);
}

/** For an error that follows the first bytes of a response. */
export function abortResponse(error: unknown, request: Request, response: Response): void {
  getServerContext(request).logger.warn({ err: error, path: request.path }, 'Response failed');
  if (!response.writableEnded) response.destroy();
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleExpressError(
  error: unknown,
  request: Request,
  response: Response,
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires 4 parameters
  _next: NextFunction,
): void {
  // Express's own handler would print the whole error, with a failed query's parameters.
  if (response.headersSent) abortResponse(error, request, response);
  else sendError(error, request, response);
}
