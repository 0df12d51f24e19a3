import { io } from 'socket.io-client';

// React Native's URL class is incomplete.
const API_URL_PATTERN = /^(https?:\/\/[^/]+)(.*)$/;
const REFUSAL_RETRY_DELAY_MS = 5000;

/**
 * Opens a socket that reconnects until the returned function closes it.
 *
 * @param {object} options
 * @param {string} options.apiUrl Can have a path.
 * @param {string} options.token
 * @param {() => void} options.onConnect Also called after each reconnection.
 * @param {(eventName: string, payload: { id: string }) => void} options.onEvent
 * @param {() => void} options.onRefusal The server refused or closed the connection, as it does
 *   when the session has ended.
 */
export const openSocket = ({
  apiUrl,
  token,
  onConnect,
  onEvent,
  onRefusal,
}) => {
  const [, origin, basePath] = apiUrl.match(API_URL_PATTERN);
  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let reconnectTimeoutId;

  // Socket.IO stays active and retries after a network failure, but not after a refusal.
  const handleConnectionLoss = () => {
    if (!socket.active) {
      onRefusal();
      reconnectTimeoutId = setTimeout(
        () => socket.connect(),
        REFUSAL_RETRY_DELAY_MS,
      );
    }
  };

  socket.on('connect', onConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.onAny(onEvent);

  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.off();
    socket.disconnect();
  };
};
