import { AxiosError } from 'axios';
import i18next from '../i18n';

/**
 * A failed request. `message` is text for the user. `kind` is 'offline', 'timeout', 'server', or
 * 'rejected' for a 4xx response, which also sets `status`, `code` and `fields`.
 */
export class ApiError extends Error {
  constructor(kind, { message, status, code, fields } = {}) {
    super(message ?? i18next.t(`errors.${kind}`));
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
  }
}

/** @returns {Promise<import('./schema').ErrorResponse | null>} */
const readErrorBody = async ({ data, config }) =>
  config.responseType === 'blob'
    ? new Response(data).json().catch(() => null)
    : data;

export const convertAxiosError = async ({ code, response }) => {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
  const body = await readErrorBody(response);
  // A proxy's error page has no `message`.
  return response.status < 500 && body?.message
    ? new ApiError('rejected', { ...body, status: response.status })
    : new ApiError('server');
};
