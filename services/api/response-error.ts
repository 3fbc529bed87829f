import { z } from 'zod';

import { ApiError, getApiErrorKind } from '@/lib/api-error';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.string()).optional(),
});

/** Returns `undefined` for a body that is not the API's, such as a proxy's HTML error page. */
function parseErrorBody(bodyText: string): z.infer<typeof errorBodySchema> | undefined {
  try {
    return errorBodySchema.parse(JSON.parse(bodyText));
  } catch {
    return undefined;
  }
}

/** Builds the error for a response whose `status` is not 2xx. */
export function createResponseError(
  status: number,
  bodyText: string,
  retryAfterHeader?: string | null,
): ApiError {
  const body = parseErrorBody(bodyText);
  return new ApiError(getApiErrorKind(status), body?.message ?? `HTTP status ${status}`, {
    code: body?.code,
    fields: body?.fields,
    retryAfterSeconds: Number(retryAfterHeader) || undefined,
  });
}
