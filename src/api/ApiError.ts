import { isAxiosError } from 'axios';
import { z } from 'zod';
import { DomainError, type ErrorValues } from '../domain/errors';

const errorBodySchema = z.object({
  code: z.string(),
  retryAfterSeconds: z.number().nullish(),
});

/** A failed request. `code` is the server's code in camelCase; `status` is null with no response. */
export class ApiError extends DomainError {
  constructor(
    code: string,
    readonly status: number | null,
    values: ErrorValues = {},
  ) {
    super(code, values);
    this.name = 'ApiError';
  }
}

/** True after a timeout, a network failure or a 5xx response, when a later retry may succeed. */
export function isServerUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'serverUnreachable';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function convertErrorCode(serverCode: string): string {
  return serverCode.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Converts an axios error, which holds the tokens and the request body, to one that holds neither. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const status = error.response?.status ?? null;
  if (status === null || status >= 500) return new ApiError('serverUnreachable', status);

  const body = errorBodySchema.safeParse(error.response?.data);
  if (!body.success) return new ApiError('requestRefused', status);
  const { code, retryAfterSeconds } = body.data;
  return new ApiError(
    convertErrorCode(code),
    status,
    retryAfterSeconds ? { retryAfterSeconds } : {},
  );
}
