import { io } from 'socket.io-client';

export interface LiveUpdates {
  /**
   * Calls onChange with the account's sync version after each change on the server, and with null
   * when the version is unknown: on every connection, and when the server closes or refuses one.
   * Reconnects until the returned function is called.
   */
  connect(token: string, onChange: (version: number | null) => void): () => void;
}

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAXIMUM_RECONNECT_DELAY_MS = 30_000;

export function createLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    connect(token, onChange) {
      const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
      let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO reconnects after a transport failure, but not after the server closes or
      // refuses the connection; socket.active is false in those cases.
      function handleConnectionLoss(): void {
        if (socket.active) {
          return;
        }
        reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAXIMUM_RECONNECT_DELAY_MS);
        onChange(null);
      }

      socket.on('connect', () => {
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
        onChange(null);
      });
      socket.on('changed', ({ version }: { version: number }) => {
        onChange(version);
      });
      socket.on('disconnect', handleConnectionLoss);
      socket.on('connect_error', handleConnectionLoss);

      return () => {
        clearTimeout(reconnectTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
