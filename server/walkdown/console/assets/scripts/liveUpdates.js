import { io } from 'socket.io-client';

const MIN_REFRESH_INTERVAL_MS = 1000;
// Keeps "2 min ago" true, and retries a refresh that failed.
const IDLE_REFRESH_INTERVAL_MS = 60_000;

const waitForTimeout = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Calls `refresh` after the site changes. Events during a refresh cause one more. */
export const watchChanges = ({ refresh, onStatusChange }) => {
  const socket = io({ transports: ['websocket'] });
  let isRefreshing = false;
  let isStale = false;

  const requestRefresh = async () => {
    isStale = true;
    // The client does not reconnect by itself after the server ends or refuses a connection.
    if (!socket.active) {
      socket.connect();
    }
    if (isRefreshing) {
      return;
    }
    isRefreshing = true;
    while (isStale && !document.hidden) {
      isStale = false;
      await refresh().then(
        () => onStatusChange(socket.connected),
        () => onStatusChange(false),
      );
      await waitForTimeout(MIN_REFRESH_INTERVAL_MS);
    }
    isRefreshing = false;
  };

  // Changes made before a connection opens send no event.
  socket.on('connect', requestRefresh);
  socket.on('changed', requestRefresh);
  socket.on('disconnect', () => onStatusChange(false));
  document.addEventListener('visibilitychange', requestRefresh);
  setInterval(requestRefresh, IDLE_REFRESH_INTERVAL_MS);
};
