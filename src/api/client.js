import axios from 'axios';
import { useConnectionStore } from '../store/connectionStore';
import {
  expireSession,
  getSession,
  markAccountDeleted,
} from '../store/sessionStore';
import { ApiError, convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 15000;
/** A photo can be slow to upload, and a long PDF slow to render. */
export const FILE_TRANSFER_TIMEOUT_MS = 60000;

const httpClient = axios.create({
  // A body that is not JSON, such as a proxy's page, must fail instead of replacing cached data.
  responseType: 'json',
  transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
});

export const setApiUrl = apiUrl => {
  httpClient.defaults.baseURL = apiUrl;
};

const handleSessionEnd = ({ code }) =>
  code === 'account_deleted' ? markAccountDeleted() : expireSession();

/**
 * Sends an axios request `config` with `token`, which defaults to the session's. Resolves to the
 * response body, or rejects with an ApiError.
 */
export const sendRequest = async ({
  method = 'GET',
  token = getSession()?.token,
  timeout = REQUEST_TIMEOUT_MS,
  headers,
  ...config
}) => {
  if (method !== 'GET' && !useConnectionStore.getState().isDeviceOnline) {
    throw new ApiError('offline', { wasSent: false });
  }
  const deadline = Date.now() + timeout;
  try {
    const response = await httpClient.request({
      ...config,
      method,
      timeout,
      headers: { Authorization: token && `Bearer ${token}`, ...headers },
    });
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  } catch (axiosError) {
    const error = await convertAxiosError(axiosError, deadline);
    // A timeout does not show whether the server is reachable.
    if (error.kind !== 'timeout') {
      useConnectionStore.setState({
        isServerReachable: error.kind !== 'offline',
      });
    }
    // A late 401 for an earlier session must not end the current one.
    if (error.status === 401 && token && token === getSession()?.token) {
      handleSessionEnd(error);
    }
    throw error;
  }
};
