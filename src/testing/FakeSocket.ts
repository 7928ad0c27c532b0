import { RequestError } from '@/api/errors';
import type { SocketClient, SocketClientOptions } from '@/api/socketClient';
import type { PhoneProtocol } from '@/api/socketProtocol';
import type { Schemas } from '@/api/types';

type Events = PhoneProtocol['events'];
type Requests = PhoneProtocol['requests'];
type RequestHandlers = {
  [Name in keyof Requests]?: (
    payload: Requests[Name]['payload'],
  ) => Requests[Name]['result'] | Promise<Requests[Name]['result']>;
};

/** Both ends of a phone's socket. A request without a handler is acknowledged with null. */
export class FakeSocket implements SocketClient<PhoneProtocol> {
  readonly handlers: RequestHandlers = {};
  readonly requests: { name: keyof Requests; payload: object }[] = [];
  isConnected = false;
  private isReachable = true;
  private handshake: Schemas['SocketHandshake'] | null = null;
  private options?: SocketClientOptions;
  private readonly listeners = new Set<{ name: string; listener: (payload: never) => void }>();

  attach(options: SocketClientOptions): this {
    this.options = options;
    return this;
  }

  /** Delivers an event from the server, unless the socket is disconnected. */
  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void {
    if (!this.isConnected) return;
    for (const entry of [...this.listeners]) {
      if (entry.name === name) entry.listener(payload as never);
    }
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.updateConnection();
  }

  connect(handshake: Schemas['SocketHandshake']): void {
    this.disconnect();
    this.handshake = handshake;
    void Promise.resolve().then(() => this.updateConnection());
  }

  disconnect(): void {
    this.handshake = null;
    this.updateConnection();
  }

  on<Name extends keyof Events>(name: Name, listener: (payload: Events[Name]) => void): () => void {
    const entry = { name, listener };
    this.listeners.add(entry);
    return () => void this.listeners.delete(entry);
  }

  request<Name extends keyof Requests>(
    name: Name,
    payload: Requests[Name]['payload'],
    timeoutMs = 5000,
  ): Promise<Requests[Name]['result']> {
    const error = new RequestError({
      code: 'no_connection',
      message: `${name}: no acknowledgement`,
    });
    if (!this.isConnected) return Promise.reject(error);
    this.requests.push({ name, payload });
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(error), timeoutMs);
      Promise.resolve()
        .then(() => this.handlers[name]?.(payload) ?? null)
        .then((result) => resolve(result as Requests[Name]['result']), reject)
        .finally(() => clearTimeout(timer));
    });
  }

  private updateConnection(): void {
    const isConnected = this.isReachable && this.handshake !== null;
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.options?.onConnectionChange(isConnected);
  }
}
