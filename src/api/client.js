import axios from 'axios';
import { useConnectionStore } from '../store/connectionStore';
import { expireSession, getSession } from '../store/sessionStore';
import { ApiError, convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 15000;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export const setApiUrl = apiUrl => {
  httpClient.defaults.baseURL = apiUrl;
};

/**
 * Sends an axios request `config` with `token`, which defaults to the session's. Resolves to the
 * response body, or rejects with an ApiError.
 */
export const sendRequest = async ({
  method = 'GET',
  token = getSession()?.token,
  headers,
  ...config
}) => {
  if (method !== 'GET' && !useConnectionStore.getState().isDeviceOnline) {
    throw new ApiError('offline');
  }
  try {
    const response = await httpClient.request({
      ...config,
      method,
      headers: { Authorization: token && `Bearer ${token}`, ...headers },
    });
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  } catch (axiosError) {
    const error = await convertAxiosError(axiosError);
    useConnectionStore.setState({
      isServerReachable: error.kind !== 'offline',
    });
    // A late 401 for an earlier session must not end the current one.
    if (error.status === 401 && token && token === getSession()?.token) {
      expireSession();
    }
    throw error;
  }
};
