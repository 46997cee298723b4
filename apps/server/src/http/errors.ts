import type { ErrorBody } from '@habit/contract/operation';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function invalid({ message, fields }: Omit<ErrorBody, 'code'>): ApiError {
  return new ApiError(422, { code: 'invalid', message, fields });
}

/** Worded like a field that failed its schema. */
export function invalidField(field: string, why: string): ApiError {
  return invalid({ message: `${field}: ${why}`, fields: { [field]: why } });
}

/** A refusal with a code of its own, which a form shows beside `field`. */
export function fieldRefusal(code: string, field: string, message: string): ApiError {
  return new ApiError(422, { code, message, fields: { [field]: message } });
}

export function notSignedIn(): ApiError {
  return new ApiError(401, { code: 'not_signed_in', message: 'Sign in first' });
}

export function needsPro(message: string): ApiError {
  return new ApiError(403, { code: 'needs_pro', message });
}

/** Also the answer for what belongs to someone else. */
export function notFound(message = 'Not found'): ApiError {
  return new ApiError(404, { code: 'not_found', message });
}

/** Express and its body parser mark the faults of a request with a 4xx `status`. */
function requestFault(error: unknown): ApiError | undefined {
  const {
    status = 500,
    type,
    message,
    limit,
  } = error as Error & { status?: number; type?: string; limit?: number };
  if (status >= 500) return undefined;
  if (status === 413)
    return new ApiError(413, {
      code: 'too_large',
      message: `The body is over the limit of ${limit} bytes`,
    });
  return new ApiError(status, {
    code: 'malformed',
    message: type === 'entity.parse.failed' ? 'The body is not a valid JSON object' : message,
  });
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = error instanceof ApiError ? error : requestFault(error);
    // The route's pattern, never the address or the body, which hold what users sent.
    const where = {
      method: request.method,
      route: (request.route as { path?: string } | undefined)?.path,
    };
    if (refusal) log.info({ ...where, status: refusal.status, code: refusal.body.code }, 'Refused');
    else log.error({ ...where, err: error }, 'Failed');
    if (response.headersSent) response.destroy();
    else
      response
        .status(refusal?.status ?? 500)
        .json(
          refusal?.body ?? { code: 'server_error', message: 'Something went wrong on the server' },
        );
  };
}
