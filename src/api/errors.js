import { AxiosError, isAxiosError } from 'axios';
import i18next from '../i18n';

/** A reverse proxy answers with these for an API that is down or slow. */
const ERROR_KINDS_BY_PROXY_STATUS = {
  502: 'offline',
  503: 'offline',
  504: 'timeout',
};

/**
 * A failed request. `message` is text for the user. `kind` is 'offline', 'timeout', 'server', or
 * 'rejected' for a 4xx response, which also sets `status`, `code` and `fields`.
 * With `isOutcomeUnknown`, the server may have committed the request.
 */
export class ApiError extends Error {
  constructor(kind, { message, status, code, fields, wasSent = true } = {}) {
    super(message ?? i18next.t(`errors.${kind}`));
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
    this.isOutcomeUnknown = wasSent && kind !== 'rejected';
  }
}

/** Someone else changed the edited fields. Each conflict is `{ name, savedValue, description }`. */
export class EditConflictError extends ApiError {
  constructor(conflicts) {
    super('rejected', {
      message: i18next.t('editConflict.toast'),
      status: 409,
    });
    this.name = 'EditConflictError';
    this.conflicts = conflicts;
  }
}

/** @returns {Promise<import('./schema').ErrorResponse | null>} */
const readErrorBody = async ({ data, config }) =>
  config.responseType === 'blob'
    ? new Response(data).json().catch(() => null)
    : data;

const convertErrorResponse = async response => {
  const { status } = response;
  const body = await readErrorBody(response);
  // A proxy's error page has no `message`.
  if (!body?.message) {
    return new ApiError(ERROR_KINDS_BY_PROXY_STATUS[status] ?? 'server');
  }
  return status < 500
    ? new ApiError('rejected', { ...body, status })
    : new ApiError('server');
};

/** `deadline` is the timestamp at which the request was due to time out. */
export const convertAxiosError = async (error, deadline) => {
  if (error.response) {
    return convertErrorResponse(error.response);
  }
  if (!isAxiosError(error)) {
    return new ApiError('server');
  }
  // React Native on Android reports OkHttp's call timeout as an ordinary network error.
  const isTimeout =
    error.code === AxiosError.ETIMEDOUT || Date.now() >= deadline;
  return new ApiError(isTimeout ? 'timeout' : 'offline');
};
