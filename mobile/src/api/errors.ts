import { AxiosError } from 'axios';

import type { ErrorResponse, FieldProblem, LimitName } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `message` is written for the user; `status` is null without a response. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly fields: FieldProblem[];
  readonly limit: LimitName | null;

  constructor(
    body: Pick<ErrorResponse, 'code' | 'message'> & Partial<ErrorResponse>,
    status: number | null = null,
    options?: ErrorOptions,
  ) {
    super(body.message, options);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fields = body.fields ?? [];
    this.limit = body.limit ?? null;
  }

  /** Whether the same request may succeed when repeated. */
  get isTransient(): boolean {
    return isUnreachableError(this) || (this.status !== null && this.status >= 500);
  }
}

export function toApiError({ code, response }: AxiosError): ApiError {
  const body = zErrorResponse.safeParse(response?.data);
  if (body.success) return new ApiError(body.data, response?.status);
  if (code === AxiosError.ETIMEDOUT) {
    return new ApiError({
      code: 'timeout',
      message: 'Wickline took too long to answer. Try again.',
    });
  }
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    const message = "Can't reach Wickline. Check your connection and try again.";
    return new ApiError({ code: 'network', message });
  }
  return new ApiError({ code: 'unknown', message: UNKNOWN_ERROR_MESSAGE }, response.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, 'network') || hasErrorCode(error, 'timeout');
}

export function isLimitError(error: unknown): boolean {
  return hasErrorCode(error, 'limit_reached');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNKNOWN_ERROR_MESSAGE;
}

export function getFieldError(error: unknown, field: string): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return error.fields.find((problem) => problem.field === field)?.message;
}
