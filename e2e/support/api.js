import { API_URL } from './ports';

/** A client for arranging and checking server state. It throws on any error response. */
export const createApiClient = token => {
  const sendRequest = async (method, path, body) => {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned status=${response.status}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : null;
  };

  return {
    get: path => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: path => sendRequest('DELETE', path),
  };
};
