import * as client from '../../src/api/client';

/**
 * Replaces HTTP with `responses`, keyed as 'GET /profile'. A value is a body, an ApiError to reject
 * with, or a function of the request. Any other request stays pending. Returns the Jest spy.
 */
export const mockApi = responses =>
  jest
    .spyOn(client, 'sendRequest')
    .mockClear()
    .mockImplementation(async request => {
      const key = `${request.method ?? 'GET'} ${request.url}`;
      const response =
        key in responses ? responses[key] : new Promise(() => {});
      if (response instanceof Error) {
        throw response;
      }
      return typeof response === 'function' ? response(request) : response;
    });

export const buildPage = items => ({ items, nextCursor: null });
