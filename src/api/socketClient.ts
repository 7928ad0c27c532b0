import { io } from 'socket.io-client';

import { RequestError, toApiError } from './errors';
import type { SocketProtocol } from './socketProtocol';
import type { ErrorResponse, Schemas } from './types';

const DEFAULT_ACK_TIMEOUT_MS = 5000;
const CONNECT_TIMEOUT_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 3000;

type Acknowledgement<Result> = { ok: true; result: Result } | { ok: false; error: ErrorResponse };

export interface SocketClientOptions {
  url: string;
  onConnectionChange: (isConnected: boolean) => void;
  /** Called when the server refuses the token. The client then stays disconnected. */
  onUnauthorized: () => void;
}

export interface SocketClient<Protocol extends SocketProtocol> {
  /** Replaces the connection, if any, and keeps reconnecting until `disconnect` is called. */
  connect(handshake: Schemas['SocketHandshake']): void;
  disconnect(): void;
  /** Returns a function that removes `listener`. Listeners outlive reconnections. */
  on<Name extends keyof Protocol['events'] & string>(
    name: Name,
    listener: (payload: Protocol['events'][Name]) => void,
  ): () => void;
  /** Resolves with the acknowledged result, or rejects with `RequestError`. Never buffers. */
  request<Name extends keyof Protocol['requests'] & string>(
    name: Name,
    payload: Protocol['requests'][Name]['payload'],
    timeoutMs?: number,
  ): Promise<Protocol['requests'][Name]['result']>;
}

export function createSocketClient<Protocol extends SocketProtocol>({
  url,
  onConnectionChange,
  onUnauthorized,
}: SocketClientOptions): SocketClient<Protocol> {
  const socket = io(url, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself, except after the server has closed or refused the socket.
  const scheduleReconnect = (delayMs: number): void => {
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  };

  const disconnect = (): void => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };

  socket.on('connect', () => onConnectionChange(true));
  socket.on('disconnect', (reason) => {
    // A request made just after a missed ping is buffered, and would be replayed out of date.
    socket.sendBuffer = [];
    if (reason === 'io server disconnect') scheduleReconnect(MIN_RECONNECT_DELAY_MS);
    onConnectionChange(false);
  });
  socket.on('connect_error', (error: Error & { data?: unknown }) => {
    if (toApiError(error.data).code === 'unauthorized') onUnauthorized();
    else if (!socket.active) scheduleReconnect(MAX_RECONNECT_DELAY_MS);
  });

  return {
    connect(handshake) {
      disconnect();
      socket.auth = handshake;
      socket.connect();
    },
    disconnect,
    on(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    async request(name, payload, timeoutMs = DEFAULT_ACK_TIMEOUT_MS) {
      if (!socket.connected) {
        throw new RequestError({
          code: 'no_connection',
          message: `${name}: socket is disconnected`,
        });
      }
      const acknowledgement: Acknowledgement<unknown> = await socket
        .timeout(timeoutMs)
        .emitWithAck<string>(name, payload)
        .catch((error: Error) => {
          throw new RequestError({ code: 'no_connection', message: `${name}: ${error.message}` });
        });
      if (!acknowledgement.ok) throw new RequestError(acknowledgement.error);
      return acknowledgement.result;
    },
  };
}
