import { io } from 'socket.io-client';

/**
 * The Socket.IO connection on which the site announces changes. The library reconnects by itself
 * after a network failure. When the site refuses or ends the connection, as it does for an expired
 * token, `onRefusal` is called and the socket stays closed until the next `connect`.
 */
export const createLiveUpdates = (
  session,
  { onConnect, onChange, onRefusal },
) => {
  const socket = io(session.getSiteUrl(), {
    // Long polling would need every request to reach the same server process.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 60000,
    auth: sendAuth => sendAuth({ token: session.getAccessToken() }),
  });
  const reportRefusal = () => {
    if (!socket.active) {
      onRefusal();
    }
  };

  // Changes made while the socket was closed were not announced.
  socket.on('connect', onConnect);
  socket.on('changed', onChange);
  socket.on('connect_error', reportRefusal);
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      onRefusal();
    }
  });

  return {
    connect: () => {
      if (!socket.active) {
        socket.connect();
      }
    },
    disconnect: () => {
      socket.disconnect();
    },
  };
};
