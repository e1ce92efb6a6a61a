import type { AxiosError } from 'axios';

import { i18n } from '@/locales/i18n';

import type { components } from './schema.gen';

type ErrorBody = components['schemas']['Error'];

interface ApiErrorDetails extends ErrorBody {
  status?: number;
  retryAfterSeconds?: number;
}

/** A failed request. `message` is text for the user; `status` is absent if no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status?: number;
  readonly fields?: ErrorBody['fields'];
  /** On an idempotency conflict, the resource that the key already created. */
  readonly resourceId?: string;
  readonly retryAfterSeconds?: number;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.status = details.status;
    this.fields = details.fields;
    this.resourceId = details.resourceId;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createNetworkError(): ApiError {
  return new ApiError({ code: 'network_error', message: i18n.t('app:errors.network') });
}

export function convertAxiosError({ response, code }: AxiosError): ApiError {
  if (!response) {
    return code === 'ECONNABORTED' || code === 'ETIMEDOUT'
      ? new ApiError({ code: 'timeout', message: i18n.t('app:errors.timeout') })
      : createNetworkError();
  }
  const { status, data, headers } = response;
  // A proxy in front of the server answers with its own body.
  const body = isErrorBody(data)
    ? data
    : { code: 'unexpected_response', message: i18n.t('app:errors.server') };
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError({ ...body, status, retryAfterSeconds });
}

/** Returns text for the user; the technical message of any other error is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('app:errors.unknown');
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
